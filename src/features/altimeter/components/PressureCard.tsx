import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card, Divider } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import type { Quantity } from '../../../shared/types/units';
import { joinQuantity } from '../../../shared/utils/formatter';
import { getAltimeterStore } from '../store';
import { computeSeaLevelHpa } from '../utils/atmosphere';
import { selectReferenceAltitude } from '../utils/gpsAltitude';
import { computePressureTrend } from '../utils/pressureHistory';
import { PressureChart } from './PressureChart';

const HOUR_MILLIS = 3_600_000;

const TREND_CHIPS = {
  rising: { tone: 'success', icon: 'trending-up' },
  falling: { tone: 'warning', icon: 'trending-down' },
  steady: { tone: 'neutral', icon: 'trending-neutral' },
  uncertain: { tone: 'neutral', icon: 'approximately-equal' },
  heightChanged: { tone: 'neutral', icon: 'stairs' },
  collecting: { tone: 'neutral', icon: 'timer-sand' },
} as const;

type Props = { pressureHpa: number | null; nowMillis: number };

export function PressureCard({ pressureHpa, nowMillis }: Props) {
  const { t } = useTranslation();
  const { units, formatQuantity } = useFormatter();
  const samples = useStore(getAltimeterStore(useRuntime()), state => state.samples);
  const altitudeM = useLocation(state => selectReferenceAltitude(state)?.altitudeM ?? null);
  const trend = useMemo(() => computePressureTrend(samples, nowMillis), [nowMillis, samples]);
  const formatPressure = (valueHpa: number | null): Quantity =>
    formatQuantity('pressure', valueHpa, units === 'metric' ? 1 : 2);
  const seaLevelHpa =
    pressureHpa === null || altitudeM === null ? null : computeSeaLevelHpa(pressureHpa, altitudeM);
  const trendLabel =
    'changeHpa' in trend
      ? t(`altimeter.trend.${trend.state}`, {
          change: joinQuantity(formatPressure(Math.abs(trend.changeHpa))),
          hours: Math.round(trend.spanMillis / HOUR_MILLIS),
        })
      : t(`altimeter.trend.${trend.state}`);

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText variant="overline" color={colors.textMuted}>
            {t('altimeter.pressure.title')}
          </AppText>
          <Chip {...TREND_CHIPS[trend.state]} label={trendLabel} />
        </View>
        <Readout {...formatPressure(pressureHpa)} size={36} style={styles.pressure} />
      </View>
      <PressureChart samples={samples} nowMillis={nowMillis} />
      <Divider />
      <View accessible style={styles.seaLevel}>
        <AppText variant="detail" color={colors.textSecondary}>
          {t('altimeter.pressure.seaLevel')}
        </AppText>
        <Readout {...formatPressure(seaLevelHpa)} size={20} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pressure: { marginTop: -spacing.xs, marginBottom: -spacing.xs },
  seaLevel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
