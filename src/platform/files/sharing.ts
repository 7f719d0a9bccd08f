import NativeClipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import type { Clipboard, Sharing } from '../../shared/services/sharing';
import { convertToFileUri } from './filePaths';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile({ path, mimeType, message }) {
    await Share.open({ url: convertToFileUri(path), type: mimeType, message, failOnCancel: false });
  },
};

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};
