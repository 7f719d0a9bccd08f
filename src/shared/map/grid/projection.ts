import type { SharedValue } from 'react-native-reanimated';

import type { ScreenPoint, WorldCamera } from '../geometry/mercator';

/** What a layer needs to follow the camera on the UI thread. */
export type LiveProjection = { live: SharedValue<WorldCamera>; center: ScreenPoint };
