import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { DialFrame } from '../../../shared/components/DialFrame';
import { Glow } from '../../../shared/components/Glow';
import { Icon } from '../../../shared/components/Icon';
import { Readout } from '../../../shared/components/Readout';
import { colors, fonts, spacing } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import {
  buildArcPath,
  buildTicksPath,
  getDialPoint,
  listSteps,
} from '../../../shared/utils/dialGeometry';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { formatUtcTime } from '../utils/formatClock';

const SIZE = 358;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const TRACK_RADIUS = 156;
const TICK_RADIUS = 144;
const DEG_PER_SECOND = 6;
const MINOR_TICKS = buildTicksPath(CENTER, TICK_RADIUS, 6, listSteps(0, 354, DEG_PER_SECOND));
const MAJOR_TICKS = buildTicksPath(CENTER, TICK_RADIUS, 12, listSteps(0, 330, 30));
const LABELLED_SECONDS = [5, 10, 20, 25, 30, 35, 40, 50, 55, 60];
const MISSING_TIME = Array(3).fill(MISSING_VALUE.repeat(2)).join(':');

function SecondsArc({ seconds, color }: { seconds: number; color: string }) {
  const angleDeg = seconds * DEG_PER_SECOND;
  const end = getDialPoint(CENTER, TRACK_RADIUS, angleDeg);
  return (
    <>
      <Path
        d={buildTicksPath(CENTER, TICK_RADIUS, 6, listSteps(0, angleDeg, DEG_PER_SECOND))}
        stroke={colors.text}
        strokeWidth={1.3}
      />
      <Path
        d={buildTicksPath(CENTER, TICK_RADIUS, 12, listSteps(0, angleDeg, 30))}
        stroke={colors.text}
        strokeWidth={2}
      />
      <Path
        d={buildArcPath(CENTER, TRACK_RADIUS, 0, angleDeg)}
        fill="none"
        stroke={color}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Glow cx={end.x} cy={end.y} radius={SIZE / 2 - TRACK_RADIUS} color={color} opacity={0.9} />
      <Circle
        cx={end.x}
        cy={end.y}
        r={8}
        fill={colors.text}
        stroke={colors.background}
        strokeWidth={2.5}
      />
    </>
  );
}

type Props = {
  /** Null shows an empty face. */
  utcMillis: number | null;
  /** Names the clock that the time comes from. */
  label: string;
  icon: IconName;
  color: string;
};

/** UTC in figures, inside a ring that fills once a minute. */
export function ClockFace({ utcMillis, label, icon, color }: Props) {
  const { formatDateTime } = useFormatter();
  const hasTime = utcMillis !== null;
  return (
    <DialFrame size={SIZE} minSize={240}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle
          cx={CENTER.x}
          cy={CENTER.y}
          r={TRACK_RADIUS}
          fill={colors.surface}
          stroke={colors.surfaceRaised}
          strokeWidth={8}
        />
        <Path d={MINOR_TICKS} stroke={colors.tick} strokeWidth={1.3} />
        <Path d={MAJOR_TICKS} stroke={colors.textMuted} strokeWidth={2} />
        {LABELLED_SECONDS.map(seconds => {
          const { x, y } = getDialPoint(CENTER, TICK_RADIUS - 26, seconds * DEG_PER_SECOND);
          return (
            <SvgText
              key={seconds}
              x={x}
              y={y + 5}
              textAnchor="middle"
              fontFamily={fonts.readoutUnit}
              fontSize={15}
              fill={colors.textMuted}
            >
              {seconds}
            </SvgText>
          );
        })}
        {hasTime && <SecondsArc seconds={new Date(utcMillis).getUTCSeconds()} color={color} />}
      </Svg>
      <View accessible style={styles.center}>
        <Icon name={icon} size={24} color={color} />
        <AppText variant="overline" color={color} allowFontScaling={false}>
          {label}
        </AppText>
        <Readout
          value={hasTime ? formatUtcTime(utcMillis) : MISSING_TIME}
          size={60}
          color={hasTime ? colors.text : colors.textMuted}
        />
        <AppText color={colors.textSecondary} allowFontScaling={false} style={styles.date}>
          {hasTime &&
            formatDateTime(utcMillis, {
              weekday: 'short',
              day: 'numeric',
              month: 'short',
              year: 'numeric',
              timeZone: 'UTC',
            })}
        </AppText>
      </View>
    </DialFrame>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', gap: 2, marginBottom: spacing.xl },
  date: { height: 22 },
});
