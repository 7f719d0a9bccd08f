import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { TileContent } from '../../../shared/components/TileContent';
import { applyOpacity, colors } from '../../../shared/constants/theme';
import { selectLocationStatus } from '../../../store/locationStore';
import { useAlarms } from '../hooks/useAlarms';

const BELL_PATH =
  'M22 12.5a1.6 1.6 0 0 1 1.6 1.6v.3a6 6 0 0 1 4.4 5.8v5l2 2v1H14v-1l2-2v-5a6 6 0 0 1 4.4-5.8v-.3a1.6 1.6 0 0 1 1.6-1.6ZM19.9 29.3h4.2a2.1 2.1 0 0 1-4.2 0Z';

function useTileState(): { value: string; unit?: string; color: string } {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const armedCount = useAlarms('armed').length;
  const isRinging = useAlarms('triggered').length > 0;
  const isLost = useLocation(state => !['live', 'waiting'].includes(selectLocationStatus(state)));
  if (isRinging) {
    return { value: t('gpsAlarm.tile.ringing'), color: colors.danger };
  }
  if (armedCount === 0) {
    return { value: t('gpsAlarm.tile.idle'), color: colors.tintSafety };
  }
  return isLost
    ? { value: t('gpsAlarm.tile.lost'), color: colors.warning }
    : { value: formatNumber(armedCount), unit: t('gpsAlarm.tile.armed'), color: colors.tintSafety };
}

export function GpsAlarmTile() {
  const { color, ...readout } = useTileState();
  return (
    <TileContent {...readout}>
      <Circle
        cx={22}
        cy={22}
        r={19}
        fill={applyOpacity(color, 0.14)}
        stroke={color}
        strokeWidth={1.5}
        strokeDasharray="3.5 3.13"
      />
      <Path d={BELL_PATH} fill={color} />
    </TileContent>
  );
}
