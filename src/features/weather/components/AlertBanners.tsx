import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { describeAge } from '../../../shared/utils/describe';
import type { Forecast } from '../hooks/useForecast';
import { getAlertIcon, getAlertTitle, getAlertTone, listActiveAlerts } from '../utils/alerts';
import { isOlderThan, MINUTE_MILLIS } from '../utils/durations';

/** Three missed polls. */
const MAX_CHECK_AGE_MILLIS = 15 * MINUTE_MILLIS;

export function AlertBanners({ forecast: { cache, nowMillis, format } }: { forecast: Forecast }) {
  const navigation = useAppNavigation();
  return listActiveAlerts(cache, nowMillis).map(alert => (
    <View key={alert.id} style={styles.bannerBackground}>
      <Banner
        tone={getAlertTone(alert)}
        icon={getAlertIcon(alert)}
        title={getAlertTitle(alert)}
        message={format.summarizeAlert(alert)}
        onPress={() => navigation.navigate('WeatherAlert', { alertId: alert.id })}
      />
    </View>
  ));
}

/** Says when the absence of a banner does not mean that there is no warning. */
export function AlertStatusNote({ forecast: { cache, nowMillis } }: { forecast: Forecast }) {
  const { t } = useTranslation();
  const checkedAt =
    useStore(useRuntime().stores.weather, state => state.alertsCheckedAt) ?? cache.fetchedAt;
  const { alertStatus } = cache;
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
