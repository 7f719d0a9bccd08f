import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';

export function MarkerGlow({ size, color = colors.accent }: { size: number; color?: string }) {
  const gradientId = useId();
  return (
    <Svg width={size} height={size}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.6} />
          <Stop offset={0.5} stopColor={color} stopOpacity={0.24} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
