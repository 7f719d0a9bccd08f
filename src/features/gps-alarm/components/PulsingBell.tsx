import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { Glow } from '../../../shared/components/Glow';
import { Icon } from '../../../shared/components/Icon';
import { applyOpacity, colors, radii } from '../../../shared/constants/theme';
import { usePulse } from '../../../shared/hooks/usePulse';

const DISC_FRACTION = 0.38;
const RING_PHASES = [0, 1 / 3, 2 / 3];

function Ring({ pulse, phase }: { pulse: SharedValue<number>; phase: number }) {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = (pulse.value + phase) % 1;
    return {
      opacity: 1 - progress,
      transform: [{ scale: DISC_FRACTION + (1 - DISC_FRACTION) * progress }],
    };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, animatedStyle]} />;
}

/** A bell whose rings travel outwards to a diameter of `size`. */
export function PulsingBell({ size }: { size: number }) {
  const pulse = usePulse(true);
  const discSize = size * DISC_FRACTION;
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Glow cx={size / 2} cy={size / 2} radius={size / 2} opacity={0.9} />
      </Svg>
      {RING_PHASES.map(phase => (
        <Ring key={phase} pulse={pulse} phase={phase} />
      ))}
      <View style={[styles.centered, styles.disc, { width: discSize, height: discSize }]}>
        <Icon name="bell-ring" size={discSize * 0.55} color={colors.onAccent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: applyOpacity(colors.accent, 0.6),
    backgroundColor: applyOpacity(colors.accent, 0.12),
  },
  disc: { borderRadius: radii.full, backgroundColor: colors.accent },
});
