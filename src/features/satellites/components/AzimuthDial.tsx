import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { computeTurnDeg } from '../../../core/sensors/turn';
import { Glow } from '../../../shared/components/Glow';
import { Icon } from '../../../shared/components/Icon';
import { colors, fonts } from '../../../shared/constants/theme';
import { clamp } from '../../../shared/utils/clamp';
import { describeDirection } from '../../../shared/utils/describe';
import {
  buildArcPath,
  buildTicksPath,
  getDialPoint,
  listSteps,
} from '../../../shared/utils/dialGeometry';
import { normalizeBearingDeg } from '../../../shared/utils/geodesy';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const LABEL_STEP_DEG = 10;

const WIDTH = 324;
const HEIGHT = 124;
const RADIUS = 160;
const CENTER = { x: WIDTH / 2, y: RADIUS + 34 };
/** Degrees on the dial per degree of heading. */
const MAGNIFICATION = 2;
const MAX_TURN_DEG = 27;
const MARK_SIZE = 72;

const SCALE_CENTER = { x: RADIUS, y: RADIUS };
const MINOR_TICKS = buildTicksPath(SCALE_CENTER, RADIUS, 8, listSteps(-80, 100, MAGNIFICATION));
const MAJOR_TICKS = buildTicksPath(
  SCALE_CENTER,
  RADIUS,
  15,
  listSteps(-80, 100, LABEL_STEP_DEG * MAGNIFICATION),
);
const INDEX = buildTicksPath(CENTER, RADIUS + 11, 36, [0]);

function computeMarkTransform(radius: number, turnDeg: number) {
  'worklet';
  const { x, y } = getDialPoint(CENTER, radius, turnDeg * MAGNIFICATION);
  return [{ translateX: x }, { translateY: y }];
}

function ScaleLabel({
  bearingDeg,
  headingDeg,
}: {
  bearingDeg: number;
  headingDeg: SharedValue<number>;
}) {
  const positionStyle = useAnimatedStyle(() => {
    const turnDeg = computeTurnDeg(headingDeg.get(), bearingDeg);
    return {
      opacity: interpolate(Math.abs(turnDeg), [25, 28], [1, 0], 'clamp'),
      transform: computeMarkTransform(RADIUS + 21, turnDeg),
    };
  });
  const isCardinal = bearingDeg % 90 === 0;
  return (
    <Animated.View style={[styles.mark, positionStyle]}>
      <Text allowFontScaling={false} style={isCardinal ? styles.cardinal : styles.label}>
        {isCardinal ? describeDirection(bearingDeg) : bearingDeg}
      </Text>
    </Animated.View>
  );
}

type Props = {
  azimuthDeg: number;
  /** The true heading under the index. */
  headingDeg: SharedValue<number>;
  /** The multiple of `LABEL_STEP_DEG` nearest to the heading. Only the labels around it are mounted. */
  centerLabelDeg: number;
  color: string;
};

/** A magnified arc of the compass that moves under a fixed index. A satellite beyond the arc is clamped to its nearer end. */
export const AzimuthDial = memo(function AzimuthDialContent({
  azimuthDeg,
  headingDeg,
  centerLabelDeg,
  color,
}: Props) {
  const turnDeg = useDerivedValue(() =>
    clamp(computeTurnDeg(headingDeg.get(), azimuthDeg), -MAX_TURN_DEG, MAX_TURN_DEG),
  );
  // The ticks repeat at every label, so the scale turns by less than one step.
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-(headingDeg.get() % LABEL_STEP_DEG) * MAGNIFICATION}deg` }],
  }));
  const turnArcProps = useAnimatedProps(() => ({
    d: buildArcPath(CENTER, RADIUS, 0, turnDeg.get() * MAGNIFICATION),
  }));
  const targetStyle = useAnimatedStyle(() => ({
    transform: computeMarkTransform(RADIUS - 4, turnDeg.get()),
  }));
  const labelsDeg = listSteps(centerLabelDeg - 50, centerLabelDeg + 50, LABEL_STEP_DEG).map(
    normalizeBearingDeg,
  );

  return (
    <View aria-hidden style={styles.dial}>
      <View style={styles.scaleWindow}>
        <Animated.View style={[styles.scale, scaleStyle]}>
          <Svg width={2 * RADIUS} height={2 * RADIUS}>
            <Path d={MINOR_TICKS} stroke={colors.tick} />
            <Path d={MAJOR_TICKS} stroke={colors.text} strokeWidth={2} />
          </Svg>
        </Animated.View>
      </View>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <AnimatedPath animatedProps={turnArcProps} fill="none" stroke={color} strokeWidth={4} />
        <Path d={INDEX} stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      {labelsDeg.map(bearingDeg => (
        <ScaleLabel key={bearingDeg} bearingDeg={bearingDeg} headingDeg={headingDeg} />
      ))}
      <Animated.View style={[styles.mark, targetStyle]}>
        <Svg width={MARK_SIZE} height={MARK_SIZE} style={StyleSheet.absoluteFill}>
          <Glow
            cx={MARK_SIZE / 2}
            cy={MARK_SIZE / 2}
            radius={MARK_SIZE / 2}
            color={color}
            opacity={0.7}
          />
          <Circle
            cx={MARK_SIZE / 2}
            cy={MARK_SIZE / 2}
            r={12}
            fill={color}
            stroke={colors.background}
            strokeWidth={2}
          />
        </Svg>
        <Icon name="satellite-variant" size={14} color={colors.onAccent} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { width: WIDTH, height: HEIGHT, alignSelf: 'center', pointerEvents: 'none' },
  scaleWindow: { height: HEIGHT, overflow: 'hidden' },
  scale: { position: 'absolute', left: CENTER.x - RADIUS, top: CENTER.y - RADIUS },
  mark: {
    position: 'absolute',
    left: -MARK_SIZE / 2,
    top: -MARK_SIZE / 2,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontFamily: fonts.readoutUnit, fontSize: 15, color: colors.textSecondary },
  cardinal: { fontFamily: fonts.readout, fontSize: 16, color: colors.text },
});
