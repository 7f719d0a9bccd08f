import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { AppText } from '../../../shared/components/AppText';
import { Card, Divider } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Toggle } from '../../../shared/components/Toggle';
import { colors, spacing } from '../../../shared/constants/theme';
import { getDeviceLogger } from '../controllers/DeviceLogger';
import type { CodeActions } from '../hooks/useCodeActions';
import { useDeviceLog } from '../hooks/useDeviceLog';
import { getDeviceLogStore } from '../store';
import { PairingCode } from './PairingCode';

const INTERVALS_MIN = [5, 15, 30, 60];

export function LoggingCard({ actions }: { actions: CodeActions }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isEnabled, intervalMin, code } = useDeviceLog(log => log);
  return (
    <Card variant="list">
      <ListRow
        icon="cellphone-marker"
        tint={colors.tintSafety}
        title={t('findDevice.logging.title')}
        subtitle={t('findDevice.logging.detail')}
        isMultiline
        action={
          <Toggle
            label={t('findDevice.logging.title')}
            isOn={isEnabled}
            onChange={isOn => (isOn ? actions.switchOn() : getDeviceLogger(runtime).switchOff())}
          />
        }
      />
      <View style={styles.interval}>
        <View style={styles.intervalRow}>
          <AppText variant="detail" color={colors.textSecondary}>
            {t('findDevice.logging.every')}
          </AppText>
          <View style={styles.options}>
            <SegmentedControl
              label={t('findDevice.logging.interval')}
              options={INTERVALS_MIN.map(count => ({
                value: count,
                label: t('findDevice.minutes', { count }),
              }))}
              value={intervalMin}
              onChange={value => getDeviceLogStore(runtime).update({ intervalMin: value })}
            />
          </View>
        </View>
        {runtime.services.deviceInfo.platform === 'ios' && (
          <AppText variant="detail" color={colors.textMuted}>
            {t('findDevice.logging.iosNote')}
          </AppText>
        )}
      </View>
      {(isEnabled || code !== null) && (
        <>
          <Divider />
          <PairingCode actions={actions} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  interval: {
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  intervalRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  options: { flex: 1 },
});
