import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../../shared/constants/theme';
import { buildArcPath, buildTicksPath } from '../../../shared/utils/dialGeometry';
import type { Tilt } from '../utils/tilt';
import { CENTER, DIAL_RADIUS, DIAL_SIZE, DialFace } from './DialFace';
import { Vial } from './Vial';

const VIAL_HEIGHT = 56;
const GROUND = buildArcPath(CENTER, DIAL_RADIUS, 90, 270);
const HORIZON = buildTicksPath(CENTER, DIAL_RADIUS, DIAL_RADIUS, [90, 270]);
const ZERO_MARKS = buildTicksPath(CENTER, DIAL_RADIUS, 24, [90, 270]);

type Props = {
  tilt: SharedValue<Tilt>;
  /** Turns the dial upright for the edge that the phone rests on. */
  rotationDeg: number;
  color: string;
  /** The readout above the tube. */
  children: ReactNode;
};

/** A tube level in front of a line that stays horizontal. */
export function EdgeDial({ tilt, rotationDeg, color, children }: Props) {
  const horizonStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${tilt.get().xDeg}deg` }],
  }));
  return (
    <View style={[styles.dial, { transform: [{ rotate: `${rotationDeg}deg` }] }]}>
      <DialFace>
        <Path d={ZERO_MARKS} stroke={colors.success} strokeWidth={3} />
      </DialFace>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, horizonStyle]}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <Path d={GROUND} fill={color} fillOpacity={0.12} />
          <Path d={HORIZON} stroke={color} strokeWidth={2} />
        </Svg>
      </Animated.View>
      <View style={styles.readout}>{children}</View>
      <View style={styles.vial}>
        <Vial tilt={tilt} axis="xDeg" height={VIAL_HEIGHT} bubbleColor={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  readout: { position: 'absolute', bottom: CENTER.y + VIAL_HEIGHT / 2 + 6 },
  vial: { width: 236 },
});
