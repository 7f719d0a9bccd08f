import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Glow } from '../../../shared/components/Glow';
import { colors, durationsMillis, fonts } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { listSteps } from '../../../shared/utils/dialGeometry';

export const TAPE_WIDTH = 96;
const TICK_END_X = 80;
/** Points between two labels. Ten ticks divide it. */
const LABEL_PITCH = 55;
const LABEL_HEIGHT = 22;
const LABEL_STEPS = { metric: 10, imperial: 50 };

function buildTapeTicks(height: number, pitch: number, length: number): string {
  return listSteps(0, height, pitch)
    .map(y => `M${TICK_END_X} ${y}h${-length}`)
    .join('');
}

type LabelProps = {
  text: string;
  index: number;
  position: SharedValue<number>;
  edgeOffsetY: number;
};

/** `index` and `position` count label steps from sea level. The label fades under the pointer and at the card's edge. */
function TapeLabel({ text, index, position, edgeOffsetY }: LabelProps) {
  const slideStyle = useAnimatedStyle(() => {
    const offsetY = (position.get() - index) * LABEL_PITCH;
    const distance = Math.abs(offsetY);
    const pointerOpacity = interpolate(distance, [14, 22], [0, 1], 'clamp');
    const edgeOpacity = interpolate(edgeOffsetY - distance, [6, 16], [0, 1], 'clamp');
    return {
      opacity: pointerOpacity * edgeOpacity,
      transform: [{ translateY: offsetY }],
    };
  });
  return (
    <Animated.View style={[styles.label, slideStyle]}>
      <AppText color={colors.textSecondary} maxFontSizeMultiplier={1} style={styles.labelText}>
        {text}
      </AppText>
    </Animated.View>
  );
}

/** A scale that slides behind a fixed pointer. The bar beside the pointer spans the accuracy. */
export function AltitudeTape({
  altitudeM,
  accuracyM,
}: {
  altitudeM: number;
  accuracyM: number | null;
}) {
  const { units, displayUnits, formatNumber } = useFormatter();
  const [{ height }, handleLayout] = useElementSize();
  const labelStep = LABEL_STEPS[units];
  const convertToSteps = (lengthM: number): number =>
    displayUnits.length.fromStored(lengthM) / labelStep;
  const targetPosition = convertToSteps(altitudeM);
  const position = useSharedValue(targetPosition);
  useEffect(() => {
    position.set(withTiming(targetPosition, { duration: durationsMillis.gauge }));
  }, [position, targetPosition]);
  // The ticks repeat, so they need to move by less than one pitch.
  const ticksStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (position.get() % 1) * LABEL_PITCH }],
  }));

  const halfLabelCount = Math.ceil(height / 2 / LABEL_PITCH) + 1;
  const ticksHeight = 2 * halfLabelCount * LABEL_PITCH;
  const centerIndex = Math.round(targetPosition);
  const centerY = height / 2;
  const barHeight = Math.min(height, 2 * convertToSteps(accuracyM ?? 0) * LABEL_PITCH);

  return (
    <View aria-hidden style={styles.tape} onLayout={handleLayout}>
      <Animated.View style={[styles.layer, { top: centerY - ticksHeight / 2 }, ticksStyle]}>
        <Svg width={TAPE_WIDTH} height={ticksHeight}>
          <Path d={buildTapeTicks(ticksHeight, LABEL_PITCH / 10, 8)} stroke={colors.tick} />
          <Path d={buildTapeTicks(ticksHeight, LABEL_PITCH / 2, 14)} stroke={colors.textMuted} />
          <Path
            d={buildTapeTicks(ticksHeight, LABEL_PITCH, 22)}
            stroke={colors.textSecondary}
            strokeWidth={2}
          />
        </Svg>
      </Animated.View>
      {listSteps(centerIndex - halfLabelCount, centerIndex + halfLabelCount, 1).map(index => (
        <TapeLabel
          key={index}
          text={formatNumber(index * labelStep)}
          index={index}
          position={position}
          edgeOffsetY={centerY}
        />
      ))}
      <Svg width={TAPE_WIDTH} height={height} style={styles.layer}>
        <Glow cx={64} cy={centerY} radius={40} opacity={0.4} />
        <Rect
          x={TICK_END_X + 4}
          y={centerY - barHeight / 2}
          width={4}
          height={barHeight}
          rx={2}
          fill={colors.accent}
          fillOpacity={0.6}
        />
        <Path d={`M22 ${centerY - 8}l14 8l-14 8Z`} fill={colors.accent} />
        <Path
          d={`M32 ${centerY}H88`}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tape: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TAPE_WIDTH,
    justifyContent: 'center',
  },
  layer: { position: 'absolute' },
  label: { position: 'absolute', right: 46, height: LABEL_HEIGHT },
  labelText: { fontFamily: fonts.readoutUnit, fontSize: 16, lineHeight: LABEL_HEIGHT },
});
