import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { colors, spacing } from '../../../shared/constants/theme';
import { describeAge } from '../../../shared/utils/describe';
import { type ActiveAlerts, useAlerts } from '../hooks/useAlerts';
import { isOlderThan, MINUTE_MILLIS } from '../utils/durations';

/** Three missed polls. */
const MAX_CHECK_AGE_MILLIS = 15 * MINUTE_MILLIS;

type Status = ActiveAlerts['alertStatus'] | 'unchecked' | 'outdated';

function getStatus(report: ActiveAlerts | null): Status {
  if (!report?.checkedAt || report.isElsewhere) {
    return 'unchecked';
  }
  const isOutdated = isOlderThan(report.checkedAt, MAX_CHECK_AGE_MILLIS, report.nowMillis);
  return report.alertStatus === 'ok' && isOutdated ? 'outdated' : report.alertStatus;
}

/** Says when the absence of a banner does not mean that there is no warning. */
export function AlertStatusNote() {
  const { t } = useTranslation();
  const report = useAlerts();
  const status = getStatus(report);
  if (status === 'ok') {
    return null;
  }
  const isCovered = status !== 'notCovered';
  const age = report?.checkedAt && describeAge(report.nowMillis - Date.parse(report.checkedAt));
  return (
    <View style={styles.note}>
      <Icon
        name={isCovered ? 'shield-alert-outline' : 'shield-off-outline'}
        size={18}
        color={isCovered ? colors.warning : colors.textSecondary}
      />
      <AppText variant="detail" color={colors.textSecondary} style={styles.text}>
        {t(`weather.alerts.status.${status}`, { age })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
