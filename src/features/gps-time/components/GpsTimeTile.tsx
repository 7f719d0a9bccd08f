import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { useSetting } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { TILE_GRAPHIC_SIZE, TileContent } from '../../../shared/components/TileContent';
import { colors } from '../../../shared/constants/theme';
import { buildTicksPath, listSteps } from '../../../shared/utils/dialGeometry';
import { useClocks } from '../hooks/useClocks';

const TICK_MILLIS = 60_000;
const CENTER = { x: 22, y: 22 };
const HOUR_TICKS = buildTicksPath(CENTER, 17, 2.5, listSteps(0, 330, 30));

/** Local time, and the clock that it comes from. That label sits beside the face, where it is never truncated. */
export function GpsTimeTile() {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  // Satellite time keeps the receiver on, which the balanced battery mode avoids.
  const usesReceiver = useSetting('batteryMode') === 'high';
  const { deviceMillis, satellite } = useClocks({ tickMillis: TICK_MILLIS, usesReceiver });
  const time = new Date(satellite?.utcMillis ?? deviceMillis);
  const minuteDeg = time.getMinutes() * 6;
  const hourDeg = time.getHours() * 30 + minuteDeg / 12;
  const hands =
    buildTicksPath(CENTER, 9, 9, [hourDeg]) + buildTicksPath(CENTER, 13, 13, [minuteDeg]);
  return (
    <View>
      <TileContent value={formatTime(time.getTime())}>
        <Circle
          cx={CENTER.x}
          cy={CENTER.y}
          r={20}
          fill="none"
          stroke={satellite ? colors.tintSky : colors.tick}
          strokeWidth={2}
        />
        <Path d={HOUR_TICKS} stroke={colors.textMuted} strokeWidth={1.2} />
        <Path d={hands} stroke={colors.text} strokeWidth={2.2} strokeLinecap="round" />
        <Circle cx={CENTER.x} cy={CENTER.y} r={2.5} fill={colors.tintSky} />
      </TileContent>
      <AppText
        variant="small"
        color={satellite ? colors.tintSky : colors.textSecondary}
        allowFontScaling={false}
        style={styles.source}
      >
        {t(satellite ? 'gpsTime.tile.satellite' : 'gpsTime.tile.phone')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  source: { position: 'absolute', top: 14, left: TILE_GRAPHIC_SIZE + 3 },
});
