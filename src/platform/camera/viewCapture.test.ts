import RNFS from 'react-native-fs';
import { captureRef } from 'react-native-view-shot';

import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

const VIEW = { current: null };

it.each([
  ['file:///external/cache/capture.jpg', '/external/cache/capture.jpg'],
  ['/tmp/ReactNative/capture.jpg', '/tmp/ReactNative/capture.jpg'],
])('moves the capture %s to the shareable cache directory', async (captureUri, sourcePath) => {
  captureRef.mockResolvedValue(captureUri);

  const path = await viewCapture.captureView(VIEW);

  expect(path).toMatch(/^\/cache\/.+\/Trigpoint\.jpg$/);
  expect(RNFS.moveFile).toHaveBeenLastCalledWith(sourcePath, path);
});

it('rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('No view found'));

  await expect(viewCapture.captureView(VIEW)).rejects.toThrow('No view found');
});
