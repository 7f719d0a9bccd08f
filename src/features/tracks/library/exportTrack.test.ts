import { startRuntime } from '../../../../test/startRuntime';
import { createClimb, createDocument, createPoint } from '../../../../test/trackFixtures';
import { exportTrack } from './exportTrack';
import { addTrack } from './trackLibrary';

const SMALL_DOCUMENT = createDocument(createClimb(10));
/** About 1 KB a point, because each ampersand is written as five bytes. */
const LARGE_DOCUMENT = createDocument(
  Array(21_000).fill(createPoint(46, { name: '&'.repeat(200) })),
);

async function setUp(gpx) {
  const { phone, runtime } = await startRuntime();
  const track = await addTrack(runtime, gpx, { name: 'Walk', source: 'gpx' });
  return { phone, runtime, track };
}

it('shares a file within the import limit without a question', async () => {
  const { phone, runtime, track } = await setUp(SMALL_DOCUMENT);

  await exportTrack(runtime, track);

  expect(phone.dialogs.shown).toEqual([]);
  expect(phone.sharing.files).toHaveLength(1);
});

it('shares a file over the import limit only when the user agrees', async () => {
  const { phone, runtime, track } = await setUp(LARGE_DOCUMENT);
  phone.dialogs.isConfirmed = false;

  await exportTrack(runtime, track);

  expect(phone.dialogs.shown).toMatchObject([{ title: 'This file will be over 20 MB' }]);
  expect(phone.sharing.files).toEqual([]);
}, 30_000);

it('reports a file that cannot be written', async () => {
  const { phone, runtime, track } = await setUp(SMALL_DOCUMENT);
  phone.files.writeCacheFile = () => Promise.reject(new Error('Storage is full'));

  await exportTrack(runtime, track);

  expect(JSON.stringify(runtime.stores.toasts.getState())).toContain('Could not create the GPX');
});
