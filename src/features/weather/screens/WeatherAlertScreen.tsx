import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Fade } from '../../../shared/components/Fade';
import { FullState } from '../../../shared/components/FullState';
import { IconCircle } from '../../../shared/components/IconCircle';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, spacing, toneColors } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { AlertStatusNote } from '../components/AlertStatusNote';
import { CardHeading } from '../components/CardHeading';
import { useAlerts } from '../hooks/useAlerts';
import { useWeatherUpdates } from '../hooks/useWeatherUpdates';
import { getAlertIcon, getAlertTitle, getAlertTone, unwrapLines } from '../utils/alerts';
import type { ForecastFormatter } from '../utils/forecastFormatter';

function TimeStat({
  label,
  time,
  format,
}: {
  label: string;
  time: string | null;
  format: ForecastFormatter;
}) {
  const { t } = useTranslation();
  return (
    <>
      <Stat label={label} value={time === null ? MISSING_VALUE : format.formatTime(time)} />
      <AppText variant="detail" color={colors.textSecondary}>
        {time === null
          ? t('weather.alerts.noEnd')
          : format.formatLocalDate(time, { weekday: 'short', day: 'numeric', month: 'short' })}
      </AppText>
    </>
  );
}

function TextCard({ title, text }: { title: string; text: string }) {
  return text === '' ? null : (
    <Card style={styles.textCard}>
      <CardHeading title={title} />
      <AppText selectable>{unwrapLines(text)}</AppText>
    </Card>
  );
}

export function WeatherAlertScreen({ route, navigation }: ScreenProps<'WeatherAlert'>) {
  const { t } = useTranslation();
  useWeatherUpdates({ includesAlerts: true });
  const report = useAlerts();
  const alert = report?.alerts.find(({ id }) => id === route.params.alertId);
  const title = t('weather.alerts.title');

  if (!report || !alert) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('weather.alerts.openForecast')}
            onPress={() => navigation.popTo('Weather')}
          />
        }
      >
        <AlertStatusNote />
        <FullState
          icon="shield-outline"
          color={colors.tintSky}
          title={t('weather.alerts.endedTitle')}
          message={t('weather.alerts.endedMessage')}
        />
      </Screen>
    );
  }
  const tone = getAlertTone(alert);
  const hasStarted = Date.parse(alert.start) <= report.nowMillis;
  return (
    <Screen
      title={title}
      background={<Fade edge="top" color={toneColors[tone]} opacity={0.16} style={styles.tint} />}
    >
      <View style={styles.summary}>
        <IconCircle icon={getAlertIcon(alert)} color={toneColors[tone]} size={56} />
        <AppText role="heading" variant="display">
          {getAlertTitle(alert)}
        </AppText>
        {alert.headline !== '' && <AppText color={colors.textSecondary}>{alert.headline}</AppText>}
        <View style={styles.chips}>
          <Chip tone={tone} label={t(`weather.alerts.severities.${alert.severity}`)} />
          <Chip
            tone="neutral"
            icon="clock-outline"
            label={t(hasStarted ? 'weather.alerts.inEffect' : 'weather.alerts.upcoming')}
          />
        </View>
      </View>
      <AlertStatusNote />
      <Card>
        <StatRow>
          <TimeStat label={t('weather.alerts.starts')} time={alert.start} format={report.format} />
          <TimeStat label={t('weather.alerts.ends')} time={alert.end} format={report.format} />
        </StatRow>
      </Card>
      <TextCard title={t('weather.alerts.instruction')} text={alert.instruction} />
      <TextCard title={t('weather.alerts.details')} text={alert.text} />
      <Card variant="list">
        <ListRow
          icon="map-marker-radius-outline"
          tint={colors.tintSky}
          title={t('weather.alerts.area')}
          subtitle={alert.area || report.format.townName}
          isMultiline
        />
        {alert.sender !== '' && (
          <ListRow
            icon="bullhorn-outline"
            tint={colors.tintSky}
            title={t('weather.alerts.sender')}
            subtitle={alert.sender}
            isMultiline
            hasDivider
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tint: { height: 320 },
  summary: { gap: spacing.sm, padding: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  textCard: { gap: spacing.sm },
});
