import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { Card, Divider } from '../../../shared/components/Card';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors } from '../../../shared/constants/theme';
import type { Fix } from '../../../shared/types/geo';
import {
  formatCoordinateParts,
  resolveCoordinateFormat,
} from '../../../shared/utils/coordinates/formatCoordinates';
import { MISSING_VALUE } from '../../../shared/utils/formatter';

const COLUMNS = {
  decimal: { labels: ['latitude', 'longitude'], weights: [1, 1], size: 28 },
  dms: { labels: ['latitude', 'longitude'], weights: [1, 1], size: 24 },
  utm: { labels: ['zone', 'eastingNorthing'], weights: [1, 2], size: 24 },
  mgrs: { labels: ['square', 'eastingNorthing'], weights: [1, 2], size: 28 },
} as const;

export function PositionStats({ fix, isStale }: { fix: Fix | null; isStale: boolean }) {
  const { t } = useTranslation();
  const { coordinateFormat, formatAccuracy, formatQuantity } = useFormatter();
  const format = fix ? resolveCoordinateFormat(fix, coordinateFormat) : coordinateFormat;
  const parts = fix ? formatCoordinateParts(fix, format) : [];
  const { labels, weights, size } = COLUMNS[format];
  const color = isStale ? colors.textMuted : colors.text;
  return (
    <Card variant="inset">
      <StatRow weights={[...weights]}>
        {labels.map((label, index) => (
          <Stat
            key={label}
            label={t(`myLocation.${label}`)}
            value={parts[index] ?? MISSING_VALUE}
            size={size}
            color={color}
          />
        ))}
      </StatRow>
      <Divider />
      <StatRow weights={[...weights]}>
        <Stat
          label={t('myLocation.accuracy')}
          {...formatAccuracy(fix?.accuracyM ?? null)}
          color={color}
        />
        <Stat
          label={t('myLocation.altitude')}
          {...formatQuantity('length', fix?.altitudeM ?? null)}
          color={color}
        />
      </StatRow>
    </Card>
  );
}
