import { type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { applyOpacity, colors, radii } from '../constants/theme';
import type { IconName } from '../types/icon';
import { buildTicksPath, listSteps } from '../utils/dialGeometry';
import { Glow } from './Glow';
import { Icon } from './Icon';
import { MapBackdrop } from './MapBackdrop';

const VIEW_SIZE = 330;
const CENTER = { x: VIEW_SIZE / 2, y: VIEW_SIZE / 2 };
const RING_RADIUS = 116;
const MINOR_TICKS = buildTicksPath(CENTER, RING_RADIUS, 6, listSteps(0, 355, 5));
const MAJOR_TICKS = buildTicksPath(CENTER, RING_RADIUS, 13, listSteps(0, 270, 90));

type Props = {
  color?: string;
  icon?: IconName;
  /** Set to false when the screen draws its own backdrop. */
  hasBackdrop?: boolean;
  /** Replaces the icon. */
  children?: ReactNode;
};

/** An icon inside a compass ring over faded streets, sized to the window. */
export function DialIllustration({
  color = colors.accent,
  icon,
  hasBackdrop = true,
  children,
}: Props) {
  const vignetteId = useId();
  const windowSize = useWindowDimensions();
  const size = Math.round(
    Math.min(VIEW_SIZE, windowSize.width - 32, (windowSize.height - 330) * 0.62),
  );
  const discStyle = {
    width: size * 0.32,
    height: size * 0.32,
    borderColor: applyOpacity(color, 0.7),
  };
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {hasBackdrop && (
        <View style={styles.backdrop}>
          <MapBackdrop />
        </View>
      )}
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`} style={styles.dial}>
        <Defs>
          <RadialGradient id={vignetteId}>
            <Stop offset={0.45} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={1} />
          </RadialGradient>
        </Defs>
        {hasBackdrop && <Rect width={VIEW_SIZE} height={VIEW_SIZE} fill={`url(#${vignetteId})`} />}
        <Glow cx={CENTER.x} cy={CENTER.y} radius={RING_RADIUS} color={color} opacity={0.4} />
        <Circle
          cx={CENTER.x}
          cy={CENTER.y}
          r={RING_RADIUS}
          stroke={color}
          strokeOpacity={0.45}
          fill="none"
        />
        <Path d={MINOR_TICKS} stroke={color} strokeOpacity={0.45} />
        <Path d={MAJOR_TICKS} stroke={color} strokeWidth={2} />
      </Svg>
      <View style={[styles.disc, discStyle]}>
        {icon ? <Icon name={icon} size={size * 0.16} color={color} /> : children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  backdrop: { position: 'absolute', top: 2, right: 2, bottom: 2, left: 2 },
  dial: { position: 'absolute' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    backgroundColor: colors.background,
  },
});
