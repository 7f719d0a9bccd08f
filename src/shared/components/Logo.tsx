import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../constants/theme';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M32 9.5 58 54.5H6Z"
        fill="none"
        stroke={colors.accent}
        strokeWidth={5.5}
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={39.5} r={6} fill={colors.accent} />
    </Svg>
  );
}
