import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, spacing } from '../../../shared/constants/theme';
import { describeDirection } from '../../../shared/utils/describe';
import { describeWeatherCode } from '../../../shared/utils/weatherCondition';
import type { Forecast } from '../hooks/useForecast';
import { ConditionIcon } from './ConditionIcon';

const TEMPERATURE_SIZE = 96;
const ICON_SIZE = 112;
const STAT_SIZE = 24;

export function CurrentConditions({ forecast, caption }: { forecast: Forecast; caption: string }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { format } = forecast;
  const { tempC, feelsC, humidity, pressureHpa, windMs, windDeg, code, isDay } =
    forecast.cache.current;
  const hasWindDirection = windDeg !== null && windMs !== 0;
  return (
    <View style={styles.container}>
      <AppText variant="detail" color={colors.textSecondary}>
        {caption}
      </AppText>
      <View style={styles.mainRow}>
        <Readout
          value={format.formatTemperature(tempC)}
          size={TEMPERATURE_SIZE}
          style={styles.temperature}
        />
        <ConditionIcon code={code} isDay={isDay} size={ICON_SIZE} />
      </View>
      <AppText variant="heading" style={styles.condition}>
        {describeWeatherCode(code)}
        <AppText color={colors.textSecondary}>
          {t('weather.feelsLike', { temperature: format.formatTemperature(feelsC) })}
        </AppText>
      </AppText>
      <StatRow>
        <Stat
          label={
            hasWindDirection
              ? t('weather.windFrom', { direction: describeDirection(windDeg) })
              : t('weather.wind')
          }
          size={STAT_SIZE}
          {...formatter.formatQuantity('speed', windMs)}
        />
        <Stat
          label={t('weather.humidity')}
          size={STAT_SIZE}
          value={formatter.formatNumber(humidity)}
          unit="%"
        />
        <Stat
          label={t('weather.pressure')}
          size={STAT_SIZE}
          {...formatter.formatQuantity(
            'pressure',
            pressureHpa,
            formatter.units === 'imperial' ? 2 : 0,
          )}
        />
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  mainRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
  temperature: { flexShrink: 1 },
  condition: { marginTop: -spacing.sm, marginBottom: spacing.lg },
});
