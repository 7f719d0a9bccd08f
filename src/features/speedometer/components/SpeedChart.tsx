import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Text as SvgText } from 'react-native-svg';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { type ChartScales, LineChart } from '../../../shared/components/LineChart';
import { fonts } from '../../../shared/constants/theme';
import type { SpeedProfile } from '../utils/speedProfile';
import type { Palette } from './palette';

const HEIGHT = 62;
const LIMIT_LABEL_WIDTH = 28;
const MIN_SPEED_RANGE = 10;

type Props = { profile: SpeedProfile; palette: Palette; limit?: number | null; isLive?: boolean };

/** A trip's speed over time. `limit` is in display units. */
export function SpeedChart({ profile, palette, limit = null, isLive }: Props) {
  const { t } = useTranslation();
  const { fromStored } = useFormatter().displayUnits.speed;
  const points = useMemo(
    () => profile.samples.map(([elapsedS, speedMs]) => ({ x: elapsedS, y: fromStored(speedMs) })),
    [fromStored, profile],
  );

  function renderLimitLine({ scaleY, plotWidth }: ChartScales) {
    return (
      limit !== null && (
        <>
          <Line
            x1={0}
            x2={plotWidth}
            y1={scaleY(limit)}
            y2={scaleY(limit)}
            stroke={palette.limit}
            strokeOpacity={0.7}
            strokeDasharray="3 4"
          />
          <SvgText
            x={plotWidth + LIMIT_LABEL_WIDTH}
            y={scaleY(limit) + 5}
            textAnchor="end"
            fontFamily={fonts.readout}
            fontSize={14}
            fill={palette.limit}
          >
            {limit}
          </SvgText>
        </>
      )
    );
  }

  return (
    <LineChart
      points={points}
      height={HEIGHT}
      color={palette.speed}
      accessibilityLabel={t('speedometer.trip.chart')}
      includedValues={[0, limit ?? 0]}
      minRange={MIN_SPEED_RANGE}
      rightMargin={limit === null ? undefined : LIMIT_LABEL_WIDTH}
      hasEndDot={isLive}
      renderOverlay={renderLimitLine}
    />
  );
}
