import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Linking } from 'react-native';
import RNFS from 'react-native-fs';

import NativeTrigpoint from '../specs/NativeTrigpoint';
import { createFiles } from './files';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

jest.mock('../specs/NativeTrigpoint', () => ({ takeOpenedFileUris: jest.fn(async () => []) }));

jest.mock('react-native-fs', () => {
  const fs = require('node:fs');
  const root = fs.mkdtempSync(`${require('node:os').tmpdir()}/trigpoint-`);
  return {
    root,
    CachesDirectoryPath: `${root}/Caches`,
    TemporaryDirectoryPath: `${root}/tmp`,
    DocumentDirectoryPath: `${root}/Documents`,
    appendFile: fs.promises.appendFile,
    stat: fs.promises.stat,
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    unlink: path => fs.promises.rm(path, { recursive: true }),
    readDir: async path => fs.readdirSync(path).map(name => ({ path: `${path}/${name}` })),
    read: async (path, length, offset, encoding) =>
      fs.readFileSync(path).toString(encoding, offset, offset + length),
  };
});

const FILE = { uri: 'content://downloads/12', name: 'walk.gpx', sizeBytes: null };
const subscribeToLifecycle = jest.fn(() => () => {});
const files = createFiles({ subscribe: subscribeToLifecycle });

function writeFile(directory, name, contents = '') {
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${directory}/${name}`, contents);
  return `${directory}/${name}`;
}

async function enterForeground() {
  subscribeToLifecycle.mock.lastCall[0](true);
  await jest.advanceTimersByTimeAsync(0);
}

afterEach(() => rmSync(RNFS.root, { recursive: true, force: true }));

describe('importing', () => {
  it('lets the user pick a GPX file that is reported as application/octet-stream', async () => {
    pick.mockResolvedValue([
      { uri: FILE.uri, name: 'walk.gpx', size: null, type: 'application/octet-stream' },
    ]);

    expect(await files.pickFile()).toEqual(FILE);
    expect(pick).toHaveBeenCalledWith({ type: ['*/*'] });
  });

  it('resolves to null when the picker is cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await files.pickFile()).toBeNull();
  });

  it('measures a copy whose provider reported no size', async () => {
    const path = writeFile(`${RNFS.CachesDirectoryPath}/a b`, 'import', '12345');
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: encodeURI(`file://${path}`) }]);

    expect(await files.copyToCache(FILE)).toEqual({ path, sizeBytes: 5 });
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

    await expect(files.copyToCache(FILE)).rejects.toThrow('No space left');
  });

  it('reads a range of bytes', async () => {
    const path = writeFile(RNFS.CachesDirectoryPath, 'import', Uint8Array.of(1, 255, 0, 128, 5));

    expect([...(await files.readBytes(path, { offset: 1, length: 3 }))]).toEqual([255, 0, 128]);
  });
});

describe('opened files', () => {
  it('reports the file that launched the app once', async () => {
    const uri = 'content://storage/document/primary%3ADownload%2FPyh%C3%A4.gpx';
    NativeTrigpoint.takeOpenedFileUris.mockResolvedValueOnce([uri]);
    const listener = jest.fn();
    files.subscribeToOpenedFiles(listener);

    await enterForeground();
    await enterForeground();

    expect(listener.mock.calls).toEqual([[{ uri, name: 'Pyhä.gpx', sizeBytes: null }]]);
  });

  it('reports a file again when it is opened again', async () => {
    const listener = jest.fn();
    files.subscribeToOpenedFiles(listener);

    NativeTrigpoint.takeOpenedFileUris.mockResolvedValueOnce([FILE.uri]);
    await enterForeground();
    NativeTrigpoint.takeOpenedFileUris.mockResolvedValueOnce([FILE.uri]);
    await enterForeground();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['file:///Inbox/My%20walk.gpx', ['My walk.gpx']],
    ['content://mail/100%.gpx?id=1', ['100%.gpx']],
    ['https://example.org/walk.gpx', []],
  ])('reports %s, opened while the app runs, as %j', async (url, expectedNames) => {
    NativeTrigpoint.takeOpenedFileUris.mockResolvedValueOnce([url]);
    const listener = jest.fn();
    files.subscribeToOpenedFiles(listener);

    Linking.addEventListener.mock.lastCall[1]({ url });
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls.map(([{ name }]) => name)).toEqual(expectedNames);
  });
});

describe('exporting', () => {
  it('writes every part in order as UTF-8', async () => {
    const parts = Array.from({ length: 30_000 }, (_, index) => `<é🗻 ${index}>`);

    const path = await files.writeCacheFile('walk.gpx', parts);

    expect(readFileSync(path, 'utf8')).toBe(parts.join(''));
  });

  it('does not overwrite an earlier export with the same name', async () => {
    const firstPath = await files.writeCacheFile('walk.gpx', ['first']);

    await files.writeCacheFile('walk.gpx', ['second']);

    expect(readFileSync(firstPath, 'utf8')).toBe('first');
  });

  it('leaves no partial file when producing a part fails', async () => {
    function* generateParts() {
      yield 'x'.repeat(200_000);
      throw new Error('Unreadable chunk');
    }

    await expect(files.writeCacheFile('walk.gpx', generateParts())).rejects.toThrow(
      'Unreadable chunk',
    );
    expect(readdirSync(RNFS.root, { recursive: true }).join()).not.toContain('walk.gpx');
  });
});

it('deletes exports, photos and opened files, and no other documents', async () => {
  const paths = [
    await files.writeCacheFile('walk.gpx', ['track']),
    writeFile(RNFS.TemporaryDirectoryPath, 'photo.jpg'),
    writeFile(`${RNFS.DocumentDirectoryPath}/Inbox`, 'opened.gpx'),
  ];
  const databasePath = writeFile(RNFS.DocumentDirectoryPath, 'tracker.db');

  await files.deleteAllFiles();

  expect([...paths, databasePath].filter(existsSync)).toEqual([databasePath]);
});
