import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '../../../shared/constants/theme';
import { clamp } from '../../../shared/utils/clamp';
import { buildArcPath, buildTicksPath, listSteps } from '../../../shared/utils/dialGeometry';
import type { Range } from '../utils/chartScale';
import type { Sample } from '../utils/sensorRecorder';
import { AXES } from './sensorAppearance';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const GAUGE_SIZE = 128;

const CENTER = { x: GAUGE_SIZE / 2, y: GAUGE_SIZE / 2 };
const HALF_SWEEP_DEG = 135;
const OUTER_RADIUS = 52;
const RING_SPACING = 8;
const TICKS_DEG = listSteps(-HALF_SWEEP_DEG, HALF_SWEEP_DEG, 9);
const MINOR_TICKS = buildTicksPath(CENTER, 63, 3, TICKS_DEG);
const MAJOR_TICKS = buildTicksPath(CENTER, 63.5, 5.5, [-HALF_SWEEP_DEG, 0, HALF_SWEEP_DEG]);

type RingProps = Range & {
  history: SharedValue<Sample[]>;
  channel: number;
  color: string;
  /** Where the arc begins. */
  originDeg: number;
  isLogarithmic?: boolean;
};

function Ring({ history, channel, color, min, max, originDeg, isLogarithmic }: RingProps) {
  const radius = OUTER_RADIUS - channel * RING_SPACING;
  const arcProps = useAnimatedProps(() => {
    const samples = history.get();
    const value = samples[samples.length - 1]?.[channel];
    const boundedValue = clamp(value ?? min, min, max);
    const fraction = isLogarithmic
      ? Math.log(boundedValue / min) / Math.log(max / min)
      : (boundedValue - min) / (max - min);
    return {
      // An arc between equal angles is not drawn, and zero should show as a dot.
      d: buildArcPath(CENTER, radius, originDeg - 0.1, (2 * fraction - 1) * HALF_SWEEP_DEG),
      strokeOpacity: value === undefined ? 0 : 1,
    };
  });
  return (
    <G fill="none" strokeWidth={5} strokeLinecap="round">
      <Path
        d={buildArcPath(CENTER, radius, -HALF_SWEEP_DEG, HALF_SWEEP_DEG)}
        stroke={colors.surfaceRaised}
      />
      <AnimatedPath animatedProps={arcProps} stroke={color} />
    </G>
  );
}

function Gauge({ rings }: { rings: RingProps[] }) {
  return (
    <Svg width={GAUGE_SIZE} height={GAUGE_SIZE} style={StyleSheet.absoluteFill} aria-hidden>
      <Path d={MINOR_TICKS} stroke={colors.tick} />
      <Path d={MAJOR_TICKS} stroke={colors.textSecondary} strokeWidth={1.5} />
      {rings.map(ring => (
        <Ring key={ring.channel} {...ring} />
      ))}
    </Svg>
  );
}

type VectorProps = { history: SharedValue<Sample[]>; fullScale: number };

/** A ring per axis, with zero at the top and positive values clockwise. */
export const VectorGauge = memo(function VectorGaugeContent({ history, fullScale }: VectorProps) {
  const range = { min: -fullScale, max: fullScale };
  return (
    <Gauge
      rings={AXES.map(({ color }, channel) => ({
        history,
        channel,
        color,
        originDeg: 0,
        ...range,
      }))}
    />
  );
});

export const ScalarGauge = memo(function ScalarGaugeContent(
  props: Omit<RingProps, 'channel' | 'originDeg'>,
) {
  return <Gauge rings={[{ ...props, channel: 0, originDeg: -HALF_SWEEP_DEG }]} />;
});
