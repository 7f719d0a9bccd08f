import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../shared/components/Chip';
import type { Tone } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import { useDeviceLog, useUploadStatus } from '../hooks/useDeviceLog';
import { useTimeOrDateFormat } from '../hooks/useTimeOrDateFormat';
import type { UploadStatus } from '../utils/logRules';

const APPEARANCES: Record<UploadStatus, { tone: Tone; icon?: IconName }> = {
  off: { tone: 'neutral' },
  unknownCode: { tone: 'danger', icon: 'cloud-alert-outline' },
  waiting: { tone: 'warning', icon: 'cloud-off-outline' },
  uploading: { tone: 'accent', icon: 'cloud-upload-outline' },
  locating: { tone: 'neutral', icon: 'crosshairs' },
  uploaded: { tone: 'success', icon: 'cloud-check-outline' },
};

export function UploadChip({ style }: Pick<ComponentProps<typeof Chip>, 'style'>) {
  const { t } = useTranslation();
  const status = useUploadStatus();
  const uploadMillis = useDeviceLog(log => log.uploadMillis);
  const formatTimeOrDate = useTimeOrDateFormat();
  const time = uploadMillis === null ? '' : formatTimeOrDate(uploadMillis);
  return (
    <Chip
      label={t(`findDevice.status.${status}`, { time })}
      style={style}
      {...APPEARANCES[status]}
    />
  );
}
