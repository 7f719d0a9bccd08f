import { useId } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';

const LENGTH = 60;
const HALF_WIDTH = 26;

export const HEADING_CONE_SIZE = 2 * LENGTH;

/** The rotation is part of the graphic, because react-native-maps cannot rotate a marker on Android. */
export function HeadingCone({ headingDeg }: { headingDeg: number }) {
  const gradientId = useId();
  return (
    <Svg width={HEADING_CONE_SIZE} height={HEADING_CONE_SIZE}>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={LENGTH}>
          <Stop offset={0.1} stopColor={colors.accent} stopOpacity={0.75} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path
        d={`M0 0L${-HALF_WIDTH} ${-LENGTH}H${HALF_WIDTH}Z`}
        fill={`url(#${gradientId})`}
        transform={`translate(${LENGTH} ${LENGTH}) rotate(${headingDeg})`}
      />
    </Svg>
  );
}
