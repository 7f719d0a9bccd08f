import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { confirmDestructiveAction } from '../../../core/runtime/userActions';
import { ActionSheet, type SheetAction } from '../../../shared/components/ActionSheet';
import { Icon } from '../../../shared/components/Icon';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { joinQuantity } from '../../../shared/utils/formatter';
import { getSpeedometer } from '../SpeedometerController';
import { getMeterStore, getSessionStore } from '../store';
import { computeAverageSpeedMs } from '../utils/speedStatistics';
import type { Palette } from './palette';
import { PaletteCard } from './PaletteCard';

/** Below this distance the odometer shows hundredths, so that a walker sees it advance. */
const FINE_ODOMETER_LIMIT_M = 10_000;

/** Maximum, average and odometer. Pressing the card offers to reset them. */
export function StatisticsCard({ palette }: { palette: Palette }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatQuantity } = useFormatter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { odometerM, trip } = useStore(getMeterStore(runtime));
  const sessionStatistics = useStore(getSessionStore(runtime), state => state.statistics);
  const statistics = trip?.statistics ?? sessionStatistics;
  const maximum = formatQuantity('speed', statistics.maxSpeedMs);
  const average = formatQuantity('speed', computeAverageSpeedMs(statistics));
  const odometer = formatQuantity(
    'longDistance',
    odometerM,
    odometerM < FINE_ODOMETER_LIMIT_M ? 2 : 1,
  );
  const isLong = maximum.value.length > 3 || odometer.value.length > 7;
  const statProps = {
    size: isLong ? 20 : 28,
    labelColor: palette.textMuted,
    unitColor: palette.textSecondary,
  };

  async function confirmOdometerReset(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: t('speedometer.reset.confirmTitle'),
      message: t('speedometer.reset.confirmMessage', { distance: joinQuantity(odometer) }),
      confirmLabel: t('speedometer.reset.title'),
    });
    if (isConfirmed) {
      await getSpeedometer(runtime).resetOdometer();
    }
  }

  const resetStatisticsAction: SheetAction = {
    label: t('speedometer.reset.statistics'),
    icon: 'speedometer',
    onPress: () => getSpeedometer(runtime).resetStatistics(),
  };
  const resetOdometerAction: SheetAction = {
    label: t('speedometer.reset.odometer'),
    detail: t('speedometer.reset.odometerDetail'),
    icon: 'counter',
    isDestructive: true,
    onPress: confirmOdometerReset,
  };

  return (
    <>
      <Touchable
        aria-label={t('speedometer.statisticsLabel', {
          maximum: joinQuantity(maximum),
          average: joinQuantity(average),
          odometer: joinQuantity(odometer),
        })}
        onPress={() => setIsMenuOpen(true)}
      >
        <PaletteCard palette={palette}>
          <StatRow weights={[1.08, 1.08, 1.45]} dividerColor={palette.border}>
            <Stat label={t('speedometer.maximum')} {...maximum} {...statProps} />
            <Stat label={t('speedometer.average')} {...average} {...statProps} />
            <Stat label={t('speedometer.odometer')} {...odometer} {...statProps} />
          </StatRow>
          <View style={styles.resetIcon}>
            <Icon name="restore" size={16} color={palette.textMuted} />
          </View>
        </PaletteCard>
      </Touchable>
      {isMenuOpen && (
        <ActionSheet
          title={t('speedometer.reset.title')}
          actions={trip ? [resetOdometerAction] : [resetStatisticsAction, resetOdometerAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  resetIcon: { position: 'absolute', top: spacing.md + 2, right: spacing.md + 2 },
});
