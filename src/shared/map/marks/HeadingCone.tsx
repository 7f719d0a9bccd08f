import { useId } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { MarkBox } from './markerLayout';

const LENGTH = 60;
const HALF_WIDTH = 26;

export const HEADING_CONE_BOX: MarkBox = {
  width: 2 * HALF_WIDTH,
  height: LENGTH,
  anchorX: HALF_WIDTH,
  anchorY: LENGTH,
};

/** Points north from its anchor. The map rotates it. */
export function HeadingCone() {
  const gradientId = useId();
  const { width, height } = HEADING_CONE_BOX;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={HALF_WIDTH}
          cy={LENGTH}
          r={LENGTH}
        >
          <Stop offset={0.1} stopColor={colors.accent} stopOpacity={0.75} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={`M${HALF_WIDTH} ${LENGTH}L0 0H${width}Z`} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
