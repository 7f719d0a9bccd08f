import RNFS from 'react-native-fs';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../../shared/services/camera';
import { createCachePath } from '../files/cacheDirectory';
import { convertToPath } from '../files/filePaths';

export const viewCapture: ViewCapture = {
  async captureView(view) {
    const captureUri = await captureRef(view, { format: 'jpg', quality: 0.9 });
    // Android may capture to the external cache, which the share sheet cannot read.
    const path = await createCachePath('Trigpoint.jpg');
    await RNFS.moveFile(convertToPath(captureUri), path);
    return path;
  },
};
