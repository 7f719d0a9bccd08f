import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useKeepAwake } from '../../../core/runtime/useKeepAwake';
import { computeTurnDeg } from '../../../core/sensors/turn';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii } from '../../../shared/constants/theme';
import { buildArcPath, buildTicksPath } from '../../../shared/utils/dialGeometry';
import { CENTER, DIAL_RADIUS, DialLayer } from './DialLayer';
import { UprightMark } from './UprightMark';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ARROW_PATH = 'M180 113L218 226L180 206L142 226Z';
const ARROW_SHADE_PATH = 'M180 113L218 226L180 206Z';
const SIGHT_LINE_PATH = buildTicksPath(CENTER, DIAL_RADIUS, 74, [0]);

type Props = { bearingDeg: number; headingDeg: SharedValue<number>; color: string };

/** The arrow towards the target, its flag on the rim, and the arc of the remaining turn. */
export function TargetPointer({ bearingDeg, headingDeg, color }: Props) {
  // A user who follows the arrow does not touch the screen.
  useKeepAwake();
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg - headingDeg.get()}deg` }],
  }));
  const turnArcProps = useAnimatedProps(() => ({
    d: buildArcPath(CENTER, DIAL_RADIUS, 0, computeTurnDeg(headingDeg.get(), bearingDeg)),
  }));
  return (
    <>
      <DialLayer>
        <AnimatedPath animatedProps={turnArcProps} fill="none" stroke={color} strokeWidth={3} />
      </DialLayer>
      <Animated.View testID="targetArrow" style={[StyleSheet.absoluteFill, arrowStyle]}>
        <DialLayer>
          <Path d={SIGHT_LINE_PATH} stroke={color} strokeOpacity={0.7} strokeDasharray="2 4" />
          <Path d={ARROW_PATH} fill={color} />
          <Path d={ARROW_SHADE_PATH} fill={colors.black} fillOpacity={0.26} />
          <Path d={ARROW_PATH} fill="none" stroke={color} strokeWidth={3} strokeLinejoin="round" />
        </DialLayer>
      </Animated.View>
      <UprightMark bearingDeg={bearingDeg} radius={DIAL_RADIUS} headingDeg={headingDeg}>
        <View style={[styles.flag, { backgroundColor: color }]}>
          <Icon name="flag-variant" size={14} color={colors.onAccent} />
        </View>
      </UprightMark>
    </>
  );
}

const styles = StyleSheet.create({
  flag: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
