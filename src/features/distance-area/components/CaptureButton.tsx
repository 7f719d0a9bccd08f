import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import type { PositionCapture } from '../hooks/usePositionCapture';

export function CaptureButton({ capture }: { capture: PositionCapture }) {
  const { t } = useTranslation();
  return capture.fixCount === null ? (
    <Button
      variant="secondary"
      icon="crosshairs-gps"
      label={t('distanceArea.position.add')}
      onPress={capture.start}
    />
  ) : (
    <Button
      variant="secondary"
      icon="close"
      label={t('distanceArea.position.cancel')}
      onPress={capture.cancel}
    />
  );
}
