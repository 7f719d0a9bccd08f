import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Chip } from '../../shared/components/Chip';
import { joinQuantity } from '../../shared/utils/formatter';
import { selectLocationStatus } from '../../store/locationStore';
import { useFormatter } from '../runtime/useFormatter';
import { useLocation } from './useLocation';

const GOOD_ACCURACY_M = 20;

/** The latest fix's accuracy, or why there is none. */
export function AccuracyChip({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatter();
  const status = useLocation(selectLocationStatus);
  const accuracyM = useLocation(state => Math.round(state.fix?.accuracyM ?? 0));

  switch (status) {
    case 'live':
      return (
        <Chip
          style={style}
          icon="crosshairs-gps"
          tone={accuracyM <= GOOD_ACCURACY_M ? 'success' : 'warning'}
          label={joinQuantity(formatAccuracy(accuracyM))}
        />
      );
    case 'waiting':
      return (
        <Chip
          style={style}
          icon="crosshairs"
          tone="neutral"
          label={t('common.location.chip.waiting')}
        />
      );
    case 'stale':
      return (
        <Chip
          style={style}
          icon="clock-alert-outline"
          tone="warning"
          label={t('common.location.chip.stale')}
        />
      );
    default:
      return (
        <Chip
          style={style}
          icon="crosshairs-off"
          tone="warning"
          label={t('common.location.chip.off')}
        />
      );
  }
}
