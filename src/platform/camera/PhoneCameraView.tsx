import { type ReactElement, useImperativeHandle } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import type { CameraViewProps } from '../../shared/services/camera';
import { convertToFileUri } from '../files/filePaths';

export function PhoneCameraView({
  ref,
  isActive,
  onUnavailable,
  style,
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return convertToFileUri(filePath);
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      onError={() => onUnavailable()}
      resizeMode="cover"
      style={style}
    />
  );
}
