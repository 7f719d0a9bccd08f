import { startRuntime, terminateProcess } from '../../../../test/startRuntime';
import { createClimb, createDocument } from '../../../../test/trackFixtures';
import { serializeGpx } from '../gpx/serializeGpx';
import { getTrackImporter } from './trackImporter';
import { getTrackSummaries, removeTrack } from './trackLibrary';

const LONG_FILE = serializeGpx(createDocument(createClimb(2000)));

async function setUp() {
  const { phone, runtime } = await startRuntime();
  const importer = getTrackImporter(runtime);
  const importText = (text, overrides) =>
    importer.importFile({ ...phone.files.addExternalFile('Ridge.GPX', text), ...overrides });
  return { phone, runtime, importer, importText };
}

function listTrackKeys(phone) {
  return [...phone.storage.values.keys()].filter(key => /^(tracks|trackChunks)\//.test(key));
}

/** Runs `action` instead of the write of the second chunk, then lets later writes through. */
function interceptSecondChunk({ storage }, action) {
  const setMany = storage.setMany.bind(storage);
  storage.setMany = entries =>
    Object.keys(entries).some(key => /^trackChunks\/.*\/1$/.test(key))
      ? action()
      : setMany(entries);
}

it('names a track after its file when it has no name', async () => {
  const { runtime, importText } = await setUp();

  await importText('<gpx><wpt lat="1" lon="2"/></gpx>');

  expect(getTrackSummaries(runtime).getState().items).toMatchObject([{ name: 'Ridge' }]);
});

it('refuses a file over 20 MB without copying it', async () => {
  const { phone, importer, importText } = await setUp();
  const copyToCache = jest.spyOn(phone.files, 'copyToCache');

  await importText('', { sizeBytes: 21_000_000 });

  expect(importer.store.getState().failure.reason).toBe('tooLarge');
  expect(copyToCache).not.toHaveBeenCalled();
});

it('refuses a large file of unreported size without reading it', async () => {
  const { phone, importer, importText } = await setUp();
  const readBytes = jest.spyOn(phone.files, 'readBytes');

  await importText(new Uint8Array(21_000_000), { sizeBytes: null });

  expect(importer.store.getState().failure.reason).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

it('refuses a file without points', async () => {
  const { importer, importText } = await setUp();

  await importText('<gpx><trk><trkseg/></trk></gpx>');

  expect(importer.store.getState().failure.reason).toBe('noPoints');
});

it('reports a file that the phone cannot open', async () => {
  const { importer, importText } = await setUp();

  await importText('', { uri: 'content://gone' });

  expect(importer.store.getState().failure.reason).toBe('unreadable');
});

it('deletes its copy of the file', async () => {
  const { phone, importText } = await setUp();

  await importText(LONG_FILE);

  expect(phone.files.cacheFiles.size).toBe(0);
});

it('leaves nothing behind when it is cancelled while saving', async () => {
  const { phone, importer, importText } = await setUp();
  interceptSecondChunk(phone, async () => {
    importer.cancel();
  });

  await importText(LONG_FILE);

  expect(listTrackKeys(phone)).toEqual([]);
  expect(importer.store.getState()).toEqual({ progress: null, failure: null });
});

it('leaves nothing behind when storage fills up', async () => {
  const { phone, importText } = await setUp();
  interceptSecondChunk(phone, () => Promise.reject(new Error('Storage is full')));

  await importText(LONG_FILE);

  expect(listTrackKeys(phone)).toEqual([]);
});

it('removes at launch the chunks of an import that the end of the process interrupted', async () => {
  const { phone, importText } = await setUp();
  interceptSecondChunk(phone, () => new Promise(() => undefined));
  importText(LONG_FILE);
  await jest.advanceTimersByTimeAsync(0);
  expect(listTrackKeys(phone)).toHaveLength(1);

  terminateProcess(phone);
  await startRuntime({ phone });

  expect(listTrackKeys(phone)).toEqual([]);
});

it('removes at launch the copy of a file that was being read', async () => {
  const { phone, importText } = await setUp();
  phone.files.readBytes = () => new Promise(() => undefined);
  importText(LONG_FILE);
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.files.cacheFiles.size).toBe(1);

  terminateProcess(phone);
  await startRuntime({ phone });

  expect(phone.files.cacheFiles.size).toBe(0);
});

it('keeps the points of a track whose summary is damaged', async () => {
  const { phone, importText } = await setUp();
  await importText(LONG_FILE);
  phone.storage.values.set(
    listTrackKeys(phone).find(key => key.startsWith('tracks/')),
    '{',
  );

  terminateProcess(phone);
  await getTrackSummaries((await startRuntime({ phone })).runtime).load();

  expect(listTrackKeys(phone)).toHaveLength(4);
});

it('removes the points together with a track', async () => {
  const { phone, runtime, importText } = await setUp();
  await importText(LONG_FILE);

  await removeTrack(runtime, getTrackSummaries(runtime).getState().items[0].id);

  expect(listTrackKeys(phone)).toEqual([]);
});
