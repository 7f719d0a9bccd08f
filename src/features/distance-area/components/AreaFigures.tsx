import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Readout } from '../../../shared/components/Readout';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors } from '../../../shared/constants/theme';
import { formatArea, formatBoundaryLength, formatLandArea } from '../utils/formatArea';
import type { ShapeMeasurement } from '../utils/measureShape';
import { HEADLINE_READOUT_SIZE, SheetHeadline } from './SheetHeadline';

type Props = {
  label: string;
  status: string | null;
  measurement: ShapeMeasurement;
  pointCount: number;
};

export function AreaFigures({ label, status, measurement, pointCount }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const landArea = formatLandArea(formatter, measurement.areaM2);
  const isLandAreaLong = landArea.value.length + landArea.unit.length > 9;
  return (
    <>
      <SheetHeadline label={label} status={status}>
        {measurement.status === 'valid' && (
          <Readout size={HEADLINE_READOUT_SIZE} {...formatArea(formatter, measurement.areaM2)} />
        )}
        {measurement.status === 'incomplete' && (
          <AppText variant="display" color={colors.textSecondary}>
            {t('distanceArea.area.needsPoints')}
          </AppText>
        )}
        {measurement.status === 'crossing' && (
          <Banner
            tone="warning"
            icon="alert"
            title={t('distanceArea.area.crossingTitle')}
            message={t('distanceArea.area.crossingMessage')}
          />
        )}
      </SheetHeadline>
      <StatRow weights={isLandAreaLong ? [2.4, 1.9, 1] : [1, 1.1, 0.9]}>
        <Stat label={t(`distanceArea.area.landArea.${formatter.units}`)} {...landArea} />
        <Stat
          label={t('distanceArea.area.perimeter')}
          {...formatBoundaryLength(formatter, measurement.perimeterM)}
        />
        <Stat label={t('distanceArea.area.points')} value={formatter.formatNumber(pointCount)} />
      </StatRow>
    </>
  );
}
