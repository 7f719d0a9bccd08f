import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { AppText } from '../../../shared/components/AppText';
import { Glow } from '../../../shared/components/Glow';
import { colors, fonts } from '../../../shared/constants/theme';
import { useIsShortWindow } from '../../../shared/hooks/useIsShortWindow';
import { describeDirection } from '../../../shared/utils/describe';
import { buildTicksPath, listSteps } from '../../../shared/utils/dialGeometry';
import { CENTER, DIAL_RADIUS, DialLayer } from './DialLayer';
import { UprightMark } from './UprightMark';

const HUB_RADIUS = 84;
const TICK_RADIUS = DIAL_RADIUS - 4;
const NUMBER_RADIUS = 166;
const CARDINAL_RADIUS = 106;
const NUMBER_BEARINGS_DEG = listSteps(0, 330, 30);
const CARDINAL_BEARINGS_DEG = listSteps(0, 270, 90);
const MINOR_TICKS = buildTicksPath(CENTER, TICK_RADIUS, 7, listSteps(0, 358, 2));
const MEDIUM_TICKS = buildTicksPath(CENTER, TICK_RADIUS, 11, listSteps(0, 350, 10));
const MAJOR_TICKS = buildTicksPath(CENTER, TICK_RADIUS, 16, listSteps(30, 330, 30));
const NORTH_TICK = buildTicksPath(CENTER, TICK_RADIUS, 16, [0]);
const HUB_TICKS = buildTicksPath(CENTER, HUB_RADIUS, 8, listSteps(45, 315, 90));

type Props = { headingDeg: SharedValue<number>; hasNeedle: boolean };

/** The graduated card. It turns on the UI thread, so a new heading does not render it. */
export const CompassRose = memo(function CompassRoseContent({ headingDeg, hasNeedle }: Props) {
  // A short window scales the dial down, so its numbers start larger.
  const numberSize = useIsShortWindow() ? 18 : 15;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  const circleProps = { cx: CENTER.x, cy: CENTER.y, stroke: colors.border };
  return (
    <>
      <Animated.View testID="compassRose" style={[StyleSheet.absoluteFill, rotationStyle]}>
        <DialLayer>
          <Circle {...circleProps} r={DIAL_RADIUS} fill={colors.surface} />
          <Circle {...circleProps} r={HUB_RADIUS} fill={colors.background} />
          <Glow
            cx={CENTER.x}
            cy={CENTER.y}
            radius={HUB_RADIUS + 8}
            opacity={hasNeedle ? 0.2 : 0.45}
          />
          <Path d={MINOR_TICKS} stroke={colors.tick} />
          <Path d={MEDIUM_TICKS} stroke={colors.textMuted} strokeWidth={1.2} />
          <Path d={MAJOR_TICKS} stroke={colors.text} strokeWidth={2.4} strokeLinecap="round" />
          <Path d={NORTH_TICK} stroke={colors.danger} strokeWidth={2.4} strokeLinecap="round" />
          <Path d={HUB_TICKS} stroke={colors.tick} strokeWidth={1.5} />
          {hasNeedle && (
            <>
              <Path d="M180 108L197 180H163Z" fill={colors.danger} />
              <Path d="M180 252L197 180H163Z" fill={colors.text} />
              <Path d="M180 108L197 180L180 252Z" fill={colors.black} fillOpacity={0.2} />
              <Circle cx={CENTER.x} cy={CENTER.y} r={5} fill={colors.background} />
            </>
          )}
        </DialLayer>
      </Animated.View>
      {NUMBER_BEARINGS_DEG.map(bearingDeg => (
        <UprightMark
          key={bearingDeg}
          bearingDeg={bearingDeg}
          radius={NUMBER_RADIUS}
          headingDeg={headingDeg}
        >
          <AppText
            color={colors.textSecondary}
            maxFontSizeMultiplier={1}
            style={[styles.number, { fontSize: numberSize }]}
          >
            {bearingDeg}
          </AppText>
        </UprightMark>
      ))}
      {CARDINAL_BEARINGS_DEG.map(bearingDeg => (
        <UprightMark
          key={bearingDeg}
          bearingDeg={bearingDeg}
          radius={CARDINAL_RADIUS}
          headingDeg={headingDeg}
        >
          <AppText
            variant="title"
            color={bearingDeg === 0 ? colors.danger : colors.text}
            maxFontSizeMultiplier={1}
            style={styles.cardinal}
          >
            {describeDirection(bearingDeg)}
          </AppText>
        </UprightMark>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  number: { fontFamily: fonts.readoutUnit },
  cardinal: { fontFamily: fonts.semiBold, fontSize: 22 },
});
