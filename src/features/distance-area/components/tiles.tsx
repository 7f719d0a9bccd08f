import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { TileContent } from '../../../shared/components/TileContent';
import { applyOpacity, colors } from '../../../shared/constants/theme';
import { getMeasureStores } from '../store';
import { listLegs, sumLengthsM } from '../utils/legs';

const AREA_CORNERS = [
  [5, 12],
  [32, 5],
  [40, 31],
  [13, 39],
];
const DISTANCE_POINTS = [
  [5, 36],
  [16, 13],
  [29, 29],
  [40, 7],
];

function Figure({ points, isClosed }: { points: number[][]; isClosed: boolean }) {
  return (
    <>
      <Path
        d={`M${points.join('L')}${isClosed ? 'Z' : ''}`}
        fill={isClosed ? applyOpacity(colors.tintMeasure, 0.2) : 'none'}
        stroke={colors.tintMeasure}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={colors.text} />
      ))}
    </>
  );
}

export function AreaTile() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const shapeCount = useStore(getMeasureStores(useRuntime()).shapes, state => state.items.length);
  const readout =
    shapeCount === 0
      ? { value: t('distanceArea.tile.idle') }
      : { value: formatNumber(shapeCount), unit: t('distanceArea.tile.saved') };
  return (
    <TileContent {...readout}>
      <Figure points={AREA_CORNERS} isClosed />
    </TileContent>
  );
}

export function DistanceTile() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const legs = listLegs(
    useStore(getMeasureStores(useRuntime()).distanceDraft, state => state.points),
  );
  const readout =
    legs.length === 0 ? { value: t('distanceArea.tile.idle') } : formatDistance(sumLengthsM(legs));
  return (
    <TileContent {...readout}>
      <Figure points={DISTANCE_POINTS} isClosed={false} />
    </TileContent>
  );
}
