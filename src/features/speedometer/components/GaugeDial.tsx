import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Glow } from '../../../shared/components/Glow';
import { colors, durationsMillis } from '../../../shared/constants/theme';
import { buildArcPath, buildTicksPath } from '../../../shared/utils/dialGeometry';
import { computeGaugeAngleDeg, GAUGE_END_DEG, GAUGE_START_DEG } from '../utils/gaugeRange';
import { ARC_RADIUS, ARC_WIDTH, CENTER, GaugeScale, VIEW_SIZE } from './GaugeScale';
import type { Palette } from './palette';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX = `0 0 ${VIEW_SIZE} ${VIEW_SIZE}`;
const KNOB_Y = CENTER.y - ARC_RADIUS;
const GLOW_RADIUS = 28;
const LABEL_SIZE = 18;
const MIN_LABEL_SIZE = 13;

type Props = {
  /** `speed`, `limit` and `fullScale` are in display units. */
  speed: number | null;
  limit: number | null;
  fullScale: number;
  /** Points per view box unit. */
  scale: number;
  palette: Palette;
};

export function GaugeDial({ speed, limit, fullScale, scale, palette }: Props) {
  const size = VIEW_SIZE * scale;
  const speedDeg = computeGaugeAngleDeg(speed ?? 0, fullScale);
  const limitDeg = limit === null ? null : computeGaugeAngleDeg(limit, fullScale);
  const animatedDeg = useSharedValue(speedDeg);
  useEffect(() => {
    animatedDeg.set(withTiming(speedDeg, { duration: durationsMillis.gauge }));
  }, [animatedDeg, speedDeg]);
  const arcProps = useAnimatedProps(() => ({
    d: buildArcPath(CENTER, ARC_RADIUS, GAUGE_START_DEG, animatedDeg.get()),
  }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${animatedDeg.get()}deg` }],
  }));

  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <GaugeScale
          speed={speed}
          fullScale={fullScale}
          labelSize={Math.max(LABEL_SIZE, MIN_LABEL_SIZE / scale)}
          palette={palette}
        />
        {limitDeg !== null && (
          <Path
            d={buildArcPath(CENTER, ARC_RADIUS, limitDeg, GAUGE_END_DEG)}
            fill="none"
            stroke={palette.limitZone}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        )}
        <AnimatedPath
          animatedProps={arcProps}
          fill="none"
          stroke={speed === null ? palette.track : palette.speed}
          strokeWidth={ARC_WIDTH}
          strokeLinecap="round"
        />
        {limitDeg !== null && (
          <Path
            d={buildTicksPath(CENTER, ARC_RADIUS + 10, 36, [limitDeg])}
            stroke={palette.limitTick}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, knobStyle]}>
        {speed !== null && (
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Glow
              cx={CENTER.x}
              cy={KNOB_Y}
              radius={GLOW_RADIUS}
              color={palette.speed}
              opacity={0.7}
            />
            <Circle
              cx={CENTER.x}
              cy={KNOB_Y}
              r={9}
              fill={colors.white}
              stroke={palette.background}
              strokeWidth={3}
            />
          </Svg>
        )}
      </Animated.View>
    </View>
  );
}

// The rotated square would otherwise widen the scrollable area.
const styles = StyleSheet.create({ dial: { overflow: 'hidden', pointerEvents: 'none' } });
