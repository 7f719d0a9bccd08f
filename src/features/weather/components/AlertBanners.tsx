import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { describeAge } from '../../../shared/utils/describe';
import { useAlerts } from '../hooks/useAlerts';
import { getAlertIcon, getAlertTitle, getAlertTone } from '../utils/alerts';
import { isOlderThan, MINUTE_MILLIS } from '../utils/durations';

/** Three missed polls. */
const MAX_CHECK_AGE_MILLIS = 15 * MINUTE_MILLIS;

export function AlertBanners() {
  const navigation = useAppNavigation();
  const report = useAlerts();
  return report?.alerts.map(alert => (
    <View key={alert.id} style={styles.bannerBackground}>
      <Banner
        tone={getAlertTone(alert)}
        icon={getAlertIcon(alert)}
        title={getAlertTitle(alert)}
        message={report.format.summarizeAlert(alert)}
        onPress={() => navigation.navigate('WeatherAlert', { alertId: alert.id })}
      />
    </View>
  ));
}

/** Says when the absence of a banner does not mean that there is no warning. */
export function AlertStatusNote() {
  const { t } = useTranslation();
  const report = useAlerts();
  if (!report?.checkedAt) {
    return null;
  }
  const { alertStatus, checkedAt, nowMillis } = report;
  if (alertStatus === 'ok' && !isOlderThan(checkedAt, MAX_CHECK_AGE_MILLIS, nowMillis)) {
    return null;
  }
  const isCovered = alertStatus !== 'notCovered';
  return (
    <View style={styles.note}>
      <Icon
        name={isCovered ? 'shield-alert-outline' : 'shield-off-outline'}
        size={18}
        color={isCovered ? colors.warning : colors.textSecondary}
      />
      <AppText variant="detail" color={colors.textSecondary} style={styles.text}>
        {alertStatus === 'ok'
          ? t('weather.alerts.status.unchecked', {
              age: describeAge(nowMillis - Date.parse(checkedAt)),
            })
          : t(`weather.alerts.status.${alertStatus}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The banner is translucent, and the sky behind it would turn its tint grey.
  bannerBackground: { borderRadius: radii.inset, backgroundColor: colors.background },
  note: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
