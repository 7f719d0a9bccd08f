import { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { TileContent } from '../../../shared/components/TileContent';
import { colors } from '../../../shared/constants/theme';
import { buildArcPath, buildTicksPath } from '../../../shared/utils/dialGeometry';
import { selectSpeedMs } from '../utils/displaySpeed';
import {
  chooseFullScale,
  computeGaugeAngleDeg,
  GAUGE_END_DEG,
  GAUGE_START_DEG,
} from '../utils/gaugeRange';
import { convertLimitToDisplay } from '../utils/speedLimit';

const CENTER = { x: 22, y: 24 };
const RADIUS = 18;
const NEEDLE_LENGTH = 11;
const ARC_STYLE = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round' } as const;
const LINE_STYLE = { strokeWidth: 2.5, strokeLinecap: 'round' } as const;

export function SpeedometerTile() {
  const { units, displayUnits, formatNumber } = useFormatter();
  const limit = useStore(useRuntime().stores.speedSettings, settings =>
    convertLimitToDisplay(settings.limitMs, units),
  );
  const speed = useLocation(state => {
    const speedMs = selectSpeedMs(state);
    return speedMs === null ? null : Math.round(displayUnits.speed.fromStored(speedMs));
  });
  const fullScale = chooseFullScale(units, { speed: speed ?? 0, limit });
  const speedDeg = computeGaugeAngleDeg(speed ?? 0, fullScale);

  return (
    <TileContent value={formatNumber(speed)} unit={displayUnits.speed.symbol}>
      <Path
        d={buildArcPath(CENTER, RADIUS, GAUGE_START_DEG, GAUGE_END_DEG)}
        stroke={colors.borderStrong}
        {...ARC_STYLE}
      />
      <Path
        d={buildArcPath(CENTER, RADIUS, GAUGE_START_DEG, speedDeg)}
        stroke={colors.accent}
        {...ARC_STYLE}
      />
      {limit !== null && (
        <Path
          d={buildTicksPath(CENTER, RADIUS + 3, 6, [computeGaugeAngleDeg(limit, fullScale)])}
          stroke={colors.danger}
          {...LINE_STYLE}
        />
      )}
      <Path
        d={buildTicksPath(CENTER, NEEDLE_LENGTH, NEEDLE_LENGTH, [speedDeg])}
        stroke={colors.text}
        {...LINE_STYLE}
      />
      <Circle cx={CENTER.x} cy={CENTER.y} r={3} fill={colors.text} />
    </TileContent>
  );
}
