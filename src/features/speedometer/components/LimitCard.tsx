import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { Readout } from '../../../shared/components/Readout';
import { Touchable } from '../../../shared/components/Touchable';
import { radii, sizes, spacing } from '../../../shared/constants/theme';
import { joinQuantity } from '../../../shared/utils/formatter';
import { stepLimitMs } from '../utils/speedLimit';
import type { Palette } from './palette';
import { PaletteCard } from './PaletteCard';

export function LimitCard({ palette, onEdit }: { palette: Palette; onEdit(): void }) {
  const { t } = useTranslation();
  const { speedSettings } = useRuntime().stores;
  const { units, formatQuantity } = useFormatter();
  const { limitMs, soundOn } = useStore(speedSettings);
  const limit =
    limitMs === null
      ? { value: t('speedometer.limit.off'), unit: '' }
      : formatQuantity('speed', limitMs);
  const stepperStyle = [styles.stepper, { backgroundColor: palette.control }];
  const stepLimit = (direction: 1 | -1): Promise<boolean> =>
    speedSettings.update(state => ({ limitMs: stepLimitMs(state.limitMs, direction, units) }));

  return (
    <PaletteCard palette={palette} style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label">{t('speedometer.limit.title')}</AppText>
        <AppText variant="detail" color={palette.textSecondary}>
          {t(soundOn ? 'speedometer.sound.on' : 'speedometer.sound.off')}
        </AppText>
      </View>
      <View style={stepperStyle}>
        <IconButton
          icon="minus"
          label={t('speedometer.limit.lower')}
          isDisabled={limitMs === null}
          onPress={() => stepLimit(-1)}
        />
      </View>
      <Touchable
        aria-label={t('speedometer.limit.current', { limit: joinQuantity(limit) })}
        onPress={onEdit}
        style={styles.value}
      >
        <Readout {...limit} unitColor={palette.textSecondary} />
      </Touchable>
      <View style={stepperStyle}>
        <IconButton icon="plus" label={t('speedometer.limit.raise')} onPress={() => stepLimit(1)} />
      </View>
    </PaletteCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md - 1,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
  stepper: { borderRadius: radii.full },
  value: {
    minWidth: 92,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
