import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import { describeAge } from '../../../shared/utils/describe';
import type { Forecast } from '../hooks/useForecast';
import { hasRecentConditions } from '../utils/forecast';
import { AQI_BANDS, classifyIndex, type IndexBand, UV_BANDS } from '../utils/indexes';
import { CardHeading } from './CardHeading';
import { GradientBar } from './GradientBar';

type CardProps = {
  title: string;
  value: number | null;
  bands: readonly IndexBand<string>[];
  /** Null without a value. */
  reading: { label: string; fraction: number; note: string } | null;
};

function IndexCard({ title, value, bands, reading }: CardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card accessible style={styles.card}>
      <CardHeading title={title} />
      <View style={styles.reading}>
        <Readout
          value={formatter.formatNumber(value === null ? null : Math.round(value))}
          size={32}
        />
        {reading && <AppText variant="label">{reading.label}</AppText>}
      </View>
      <GradientBar
        stopColors={reading ? bands.map(band => band.color) : []}
        markerFraction={reading?.fraction}
      />
      <AppText variant="small" color={colors.textMuted} style={styles.note}>
        {reading?.note ?? t('weather.noReading')}
      </AppText>
    </Card>
  );
}

export function IndexCards({ forecast: { cache, nowMillis } }: { forecast: Forecast }) {
  const { t } = useTranslation();
  const { aqi, aqiScale, uv } = cache;
  // Last night's UV index must not read as today's advice.
  const ageNote = hasRecentConditions(cache, nowMillis)
    ? null
    : t('weather.readingAge', { age: describeAge(nowMillis - Date.parse(cache.fetchedAt)) });

  const aqiBand = aqi === null ? null : classifyIndex(aqi, AQI_BANDS[aqiScale]);
  const uvBand = uv === null ? null : classifyIndex(uv, UV_BANDS);
  const uvAdvice = t(
    uvBand?.name === 'low' ? 'weather.uv.protectionNotNeeded' : 'weather.uv.protectionNeeded',
  );
  return (
    <View style={styles.row}>
      <IndexCard
        title={t('weather.airQuality.title')}
        value={aqi}
        bands={AQI_BANDS[aqiScale]}
        reading={
          aqiBand && {
            label: t(`weather.airQuality.bands.${aqiBand.name}`),
            fraction: aqiBand.fraction,
            note: [t(`weather.airQuality.scales.${aqiScale}`), ageNote].filter(Boolean).join('\n'),
          }
        }
      />
      <IndexCard
        title={t('weather.uv.title')}
        value={uv}
        bands={UV_BANDS}
        reading={
          uvBand && {
            label: t(`weather.uv.bands.${uvBand.name}`),
            fraction: uvBand.fraction,
            note: ageNote === null ? uvAdvice : `${t('weather.uv.scale')}\n${ageNote}`,
          }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: spacing.xs, paddingBottom: spacing.md },
  reading: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  note: { marginTop: spacing.xs + 2 },
});
