import { getIsWatchAppInstalled, updateApplicationContext } from 'react-native-watch-connectivity';

import type { Watch } from '../../shared/services/device';

export const watch: Watch = {
  async sendSnapshot(snapshotJson) {
    if (await getIsWatchAppInstalled()) {
      // An application context cannot hold null, so the snapshot travels as one JSON string.
      updateApplicationContext({ snapshot: snapshotJson });
    }
  },
};
