import { useEffect } from 'react';

import type { CameraViewProps } from '../../src/shared/services/camera';

export function UnavailableCameraView({ onUnavailable }: CameraViewProps): null {
  useEffect(onUnavailable, [onUnavailable]);
  return null;
}
