import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BALANCED_RATE } from '../../../core/location/locationPlan';
import { useRuntime, useSetting } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { confirmDestructiveAction } from '../../../core/runtime/userActions';
import { useToolLayout } from '../../../core/tools/useToolLayout';
import { AppText } from '../../../shared/components/AppText';
import { ListRow } from '../../../shared/components/ListRow';
import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { colors, spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinQuantity } from '../../../shared/utils/formatter';
import { ChoiceRow } from '../components/ChoiceRow';
import { MeasurementSettings } from '../components/MeasurementSettings';
import { Section } from '../components/Section';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatDistance } = useFormatter();
  const batteryMode = useSetting('batteryMode');
  const { shown, hidden, unavailable } = useToolLayout();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAllData(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: t('settings.deleteAll.confirmTitle'),
      message: t('settings.deleteAll.confirmMessage'),
      confirmLabel: t('settings.deleteAll.confirm'),
    });
    if (isConfirmed) {
      setIsDeleting(true);
      await runtime.deleteAllData();
      setIsDeleting(false);
    }
  }

  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.section.measurement')}>
        <MeasurementSettings />
      </Section>
      <Section title={t('settings.section.battery')}>
        <ChoiceRow
          icon="battery-high"
          tint={colors.tintOutdoor}
          title={t('settings.battery.title')}
          subtitle={t(`settings.battery.detail.${batteryMode}`, {
            distance: joinQuantity(formatDistance(BALANCED_RATE.distanceFilterM)),
          })}
          values={['high', 'balanced']}
          getLabel={value => t(`settings.battery.${value}`)}
          value={batteryMode}
          onChange={value => runtime.stores.settings.update({ batteryMode: value })}
        />
      </Section>
      <Section title={t('settings.section.data')}>
        <ListRow
          icon="view-grid-outline"
          title={t('settings.tools.title')}
          subtitle={t('settings.tools.detail', {
            shown: shown.length,
            hidden: hidden.length + unavailable.length,
          })}
          hasChevron
          onPress={() => navigation.navigate('EditTools')}
        />
        <ListRow
          icon="scale-balance"
          title={t('settings.licenses.title')}
          subtitle={t('settings.licenses.detail')}
          hasChevron
          hasDivider
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow
          icon="trash-can-outline"
          tint={colors.danger}
          titleColor={colors.danger}
          title={t('settings.deleteAll.title')}
          subtitle={t(isDeleting ? 'settings.deleteAll.deleting' : 'settings.deleteAll.detail')}
          trailing={isDeleting && <ActivityIndicator color={colors.danger} />}
          hasDivider
          onPress={isDeleting ? undefined : deleteAllData}
        />
      </Section>
      <View style={styles.version}>
        <Logo size={22} />
        <AppText variant="detail" color={colors.textSecondary}>
          {t('settings.version', { version: runtime.services.deviceInfo.appVersion })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
