import NativeClipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import { clipboard, sharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: '/cache/Pyhä walk.gpx', mimeType: 'application/gpx+xml' };

it('shares text as the message', async () => {
  await sharing.shareText('60.16952, 24.94545');

  expect(Share.open.mock.lastCall[0].message).toBe('60.16952, 24.94545');
});

it('shares a file as an encoded file URI with its type', async () => {
  await sharing.shareFile(FILE);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/Pyh%C3%A4%20walk.gpx',
    type: 'application/gpx+xml',
  });
});

it.each([
  ['text', () => sharing.shareText('Camp')],
  ['a file', () => sharing.shareFile(FILE)],
])('does not treat a cancelled share of %s as a failure', async (_, share) => {
  await share();

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

it('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(sharing.shareFile(FILE)).rejects.toThrow('not_available');
});

it('copies text to the clipboard unchanged', () => {
  clipboard.copyText('60.16952° N\n24.94545° E');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('60.16952° N\n24.94545° E');
});
