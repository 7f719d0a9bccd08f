import { useTranslation } from 'react-i18next';
import { Circle, Path, Rect } from 'react-native-svg';

import { useLocation } from '../../../core/location/useLocation';
import { TileContent } from '../../../shared/components/TileContent';
import { applyOpacity, colors } from '../../../shared/constants/theme';
import { selectCanTrackInBackground } from '../../../store/locationStore';
import { useDeviceLog } from '../hooks/useDeviceLog';

const STATE_COLORS = {
  on: colors.tintSafety,
  off: colors.tick,
  paused: colors.warning,
  limited: colors.warning,
  noCode: colors.warning,
};

function useLoggingState(): keyof typeof STATE_COLORS {
  const isEnabled = useDeviceLog(log => log.isEnabled);
  const isCodeUnknown = useDeviceLog(log => log.codeStatus === 'unknown');
  const accessState = useLocation(state => {
    if (state.permission !== 'granted' || !state.isLocationEnabled) {
      return 'paused';
    }
    return selectCanTrackInBackground(state) ? 'on' : 'limited';
  });
  if (!isEnabled) {
    return 'off';
  }
  return isCodeUnknown ? 'noCode' : accessState;
}

export function FindDeviceTile() {
  const { t } = useTranslation();
  const state = useLoggingState();
  const intervalMin = useDeviceLog(log => log.intervalMin);
  const signalColor = STATE_COLORS[state];
  return (
    <TileContent
      value={t(`findDevice.tile.${state}`)}
      unit={state === 'on' ? t('findDevice.minutes', { count: intervalMin }) : undefined}
    >
      <Rect
        x={13}
        y={5}
        width={18}
        height={34}
        rx={4}
        fill={applyOpacity(colors.tintSafety, 0.14)}
        stroke={colors.tintSafety}
        strokeWidth={2}
      />
      <Path d="M20 9.5h4" stroke={colors.tintSafety} strokeWidth={1.5} strokeLinecap="round" />
      <Circle cx={22} cy={22} r={3.5} fill={state === 'on' ? colors.text : signalColor} />
      <Path
        d="M8.5 16.5a12 12 0 0 0 0 11M35.5 16.5a12 12 0 0 1 0 11M3.5 13a20 20 0 0 0 0 18M40.5 13a20 20 0 0 1 0 18"
        fill="none"
        stroke={signalColor}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </TileContent>
  );
}
