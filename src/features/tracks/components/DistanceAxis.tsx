import { scaleLinear } from 'd3-scale';
import Svg, { Text as SvgText } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { colors, fonts } from '../../../shared/constants/theme';
import { CHART_AXIS_WIDTH } from './ProfileChart';

const HEIGHT = 16;
const TICK_COUNT = 4;
/** A shorter track is labelled in m or ft. */
const MIN_LONG_DISTANCE_M = 1600;

export function DistanceAxis({ lengthM, width }: { lengthM: number; width: number }) {
  const { displayUnits, formatNumber } = useFormatter();
  const unit = displayUnits[lengthM < MIN_LONG_DISTANCE_M ? 'length' : 'longDistance'];
  const scale = scaleLinear([0, unit.fromStored(lengthM)], [0, width - CHART_AXIS_WIDTH]);
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      {scale.ticks(TICK_COUNT).map(tick => (
        <SvgText
          key={tick}
          x={scale(tick)}
          y={HEIGHT - 3}
          textAnchor={tick === 0 ? 'start' : 'middle'}
          fontFamily={fonts.readoutUnit}
          fontSize={13}
          fill={colors.textMuted}
        >
          {tick === 0
            ? formatNumber(0)
            : `${formatNumber(tick, Number.isInteger(tick) ? 0 : 1)} ${unit.symbol}`}
        </SvgText>
      ))}
    </Svg>
  );
}
