import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Divider } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Readout } from '../../../shared/components/Readout';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, fonts, sizes, spacing } from '../../../shared/constants/theme';
import type { DeviceFix } from '../../../shared/services/deviceLogApi';
import { joinQuantity } from '../../../shared/utils/formatter';
import type { LoggedFix } from '../store';
import { describeBattery } from '../utils/describeBattery';
import { getFixMillis, isSameDay } from '../utils/deviceFixes';

const UPLOAD_ICONS = { pending: 'cloud-off-outline', rejected: 'cloud-alert-outline' } as const;

type Props = {
  /** This phone's fixes also have an upload state. */
  fix: DeviceFix & Partial<Pick<LoggedFix, 'upload'>>;
  /** The fix in the row above. */
  previousFix: DeviceFix | undefined;
  /** The day that the first row needs no heading for. Later rows name their day when it changes. */
  impliedDayMillis: number;
  isSelected: boolean;
  onPress(fix: DeviceFix): void;
};

export const FixRow = memo(function FixRowContent({
  fix,
  previousFix,
  impliedDayMillis,
  isSelected,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fixMillis = getFixMillis(fix);
  const isNewDay = !isSameDay(
    fixMillis,
    previousFix ? getFixMillis(previousFix) : impliedDayMillis,
  );
  const time = formatter.formatTime(fixMillis);
  // Signed degrees fit the row on one line, where the form with hemispheres would wrap.
  const position =
    formatter.coordinateFormat === 'decimal'
      ? `${fix.lat.toFixed(5)}, ${fix.lon.toFixed(5)}`
      : formatter.formatPosition(fix);
  const accuracy = joinQuantity(formatter.formatAccuracy(fix.accM));
  const battery = describeBattery(fix.batteryPct);
  const unsentState = fix.upload === 'confirmed' ? undefined : fix.upload;
  const spokenParts = [
    time,
    position,
    accuracy,
    fix.batteryPct !== null && t('findDevice.log.batteryLabel', { level: battery.text }),
    unsentState && t(`findDevice.log.${unsentState}`),
  ];
  return (
    <View>
      {previousFix && <Divider inset={spacing.lg} />}
      {isNewDay && (
        <AppText role="heading" variant="overline" color={colors.textMuted} style={styles.day}>
          {formatter.formatDate(fixMillis)}
        </AppText>
      )}
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onPress(fix)}
        style={styles.row}
      >
        <View style={styles.mark}>
          {unsentState ? (
            <Icon name={UPLOAD_ICONS[unsentState]} size={14} color={colors.warning} />
          ) : (
            <View style={[styles.dot, isSelected && styles.selectedDot]} />
          )}
        </View>
        <Readout value={time} size={17} />
        <AppText maxFontSizeMultiplier={1.2} style={[styles.value, styles.position]}>
          {position}
        </AppText>
        <AppText maxFontSizeMultiplier={1.2} style={styles.value}>
          {accuracy}
        </AppText>
        <View style={styles.battery}>
          <Icon name={battery.icon} size={14} color={battery.warningColor ?? colors.textMuted} />
          <AppText maxFontSizeMultiplier={1.2} style={styles.value}>
            {battery.text}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md + 1,
    paddingRight: spacing.lg,
  },
  mark: { width: 14, alignItems: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.textMuted },
  selectedDot: { backgroundColor: colors.accent },
  value: {
    fontFamily: fonts.readoutUnit,
    fontSize: 15,
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
    color: colors.textSecondary,
  },
  position: { flex: 1, marginLeft: spacing.xs },
  battery: { minWidth: 42, flexDirection: 'row', alignItems: 'center', gap: 1 },
});
