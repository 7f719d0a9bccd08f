import { useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../constants/theme';

type Props = { cx: number; cy: number; radius: number; color?: string; opacity?: number };

/** A radial glow, for use inside an `Svg`. */
export function Glow({ cx, cy, radius, color = colors.accent, opacity = 0.5 }: Props) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={cx} cy={cy} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
