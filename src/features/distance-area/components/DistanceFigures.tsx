import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import type { NamedPosition } from '../../../shared/types/geo';
import { type Leg, sumLengthsM } from '../utils/legs';
import { HEADLINE_READOUT_SIZE, SheetHeadline } from './SheetHeadline';

type Props = { status: string | null; points: NamedPosition[]; legs: Leg[] };

function ElevationChange({ points }: Pick<Props, 'points'>) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const firstAltitudeM = points[0]?.altitudeM ?? null;
  const lastAltitudeM = points[points.length - 1]?.altitudeM ?? null;
  if (firstAltitudeM === null || lastAltitudeM === null) {
    return null;
  }
  return (
    <View accessible style={styles.change}>
      <Readout size={24} {...formatQuantity('length', Math.abs(lastAltitudeM - firstAltitudeM))} />
      <AppText variant="small" color={colors.textSecondary}>
        {t(
          lastAltitudeM < firstAltitudeM
            ? 'distanceArea.distance.lower'
            : 'distanceArea.distance.higher',
        )}
      </AppText>
    </View>
  );
}

export function DistanceFigures({ status, points, legs }: Props) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  return (
    <SheetHeadline label={t('distanceArea.distance.total')} status={status}>
      {legs.length === 0 ? (
        <AppText variant="display" color={colors.textSecondary}>
          {t('distanceArea.distance.needsPoints')}
        </AppText>
      ) : (
        <View style={styles.row}>
          <Readout
            size={HEADLINE_READOUT_SIZE}
            style={styles.total}
            {...formatDistance(sumLengthsM(legs))}
          />
          <ElevationChange points={points} />
        </View>
      )}
    </SheetHeadline>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  total: { flex: 1 },
  change: { alignItems: 'flex-end', paddingTop: spacing.xs },
});
