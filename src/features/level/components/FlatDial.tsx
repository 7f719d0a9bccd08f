import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { Glow } from '../../../shared/components/Glow';
import { colors, fonts } from '../../../shared/constants/theme';
import { buildTicksPath, getDialPoint } from '../../../shared/utils/dialGeometry';
import type { Tilt } from '../utils/tilt';
import { CENTER, DIAL_RADIUS, DIAL_SIZE, DialFace } from './DialFace';

const RADIUS_PER_DEG = 28;
const RINGS_DEG = [2, 3, 4, 5];
const BUBBLE_RADIUS = 24;
const GLOW_RADIUS = 58;
const MAX_TRAVEL_DEG = (DIAL_RADIUS - BUBBLE_RADIUS) / RADIUS_PER_DEG;
const CROSSHAIR = buildTicksPath(CENTER, DIAL_RADIUS - 15, DIAL_RADIUS - 15, [0, 90, 180, 270]);
const BUBBLE_CROSS = buildTicksPath({ x: GLOW_RADIUS, y: GLOW_RADIUS }, 6, 12, [0, 90]);

type Props = { tilt: SharedValue<Tilt>; bubbleColor: string | null };

function Ring({ angleDeg }: { angleDeg: number }) {
  const radius = angleDeg * RADIUS_PER_DEG;
  const label = getDialPoint(CENTER, radius, -45);
  return (
    <G>
      <Circle cx={CENTER.x} cy={CENTER.y} r={radius} fill="none" stroke={colors.border} />
      <Circle cx={label.x} cy={label.y} r={9} fill={colors.surface} />
      <SvgText
        x={label.x}
        y={label.y + 4.5}
        textAnchor="middle"
        fontFamily={fonts.readoutUnit}
        fontSize={14}
        fill={colors.textMuted}
      >
        {`${angleDeg}°`}
      </SvgText>
    </G>
  );
}

/** A bull's-eye level. The bubble moves to the high side, and is hidden while `bubbleColor` is null. */
export const FlatDial = memo(function FlatDialContent({ tilt, bubbleColor }: Props) {
  const bubbleStyle = useAnimatedStyle(() => {
    const { xDeg, yDeg } = tilt.get();
    const scale = RADIUS_PER_DEG / Math.max(1, Math.hypot(xDeg, yDeg) / MAX_TRAVEL_DEG);
    return { transform: [{ translateX: xDeg * scale }, { translateY: -yDeg * scale }] };
  });
  return (
    <View style={styles.dial}>
      <DialFace>
        {RINGS_DEG.map(angleDeg => (
          <Ring key={angleDeg} angleDeg={angleDeg} />
        ))}
        <Path d={CROSSHAIR} stroke={colors.borderStrong} />
        <Circle
          cx={CENTER.x}
          cy={CENTER.y}
          r={RADIUS_PER_DEG}
          fill={colors.success}
          fillOpacity={0.08}
          stroke={colors.success}
          strokeWidth={1.5}
        />
      </DialFace>
      {bubbleColor && (
        <Animated.View testID="bubble" aria-hidden style={bubbleStyle}>
          <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
            <Glow
              cx={GLOW_RADIUS}
              cy={GLOW_RADIUS}
              radius={GLOW_RADIUS}
              color={bubbleColor}
              opacity={0.7}
            />
            <Circle
              cx={GLOW_RADIUS}
              cy={GLOW_RADIUS}
              r={BUBBLE_RADIUS}
              fill={bubbleColor}
              stroke={colors.white}
              strokeOpacity={0.8}
              strokeWidth={2}
            />
            <Path
              d={BUBBLE_CROSS}
              stroke={colors.onAccent}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          </Svg>
        </Animated.View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Round, so that the glow ends at the rim.
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAL_SIZE / 2,
    overflow: 'hidden',
  },
});
