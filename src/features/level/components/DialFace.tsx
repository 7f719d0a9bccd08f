import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../../shared/constants/theme';
import { buildTicksPath, listSteps } from '../../../shared/utils/dialGeometry';

export const DIAL_SIZE = 328;
export const DIAL_RADIUS = 162;
export const CENTER = { x: DIAL_SIZE / 2, y: DIAL_SIZE / 2 };

const MINOR_TICKS = buildTicksPath(CENTER, DIAL_RADIUS - 5, 5, listSteps(0, 355, 5));
const MAJOR_TICKS = buildTicksPath(CENTER, DIAL_RADIUS - 5, 10, listSteps(0, 330, 30));

/** The disc and rim of the level. Its children are SVG elements. */
export function DialFace({ children }: { children?: ReactNode }) {
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill} aria-hidden>
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={DIAL_RADIUS}
        fill={colors.surface}
        stroke={colors.border}
      />
      <Path d={MINOR_TICKS} stroke={colors.tick} />
      <Path d={MAJOR_TICKS} stroke={colors.textMuted} strokeWidth={1.5} strokeLinecap="round" />
      {children}
    </Svg>
  );
}
