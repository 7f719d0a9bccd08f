import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AddressDescription } from '../../../core/geocoding/useReverseGeocode';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Logo } from '../../../shared/components/Logo';
import { Readout } from '../../../shared/components/Readout';
import { applyOpacity, colors, fonts, radii, spacing } from '../../../shared/constants/theme';
import type { Fix } from '../../../shared/types/geo';
import { joinQuantity } from '../../../shared/utils/formatter';

export type Stamp = { fix: Fix; address: AddressDescription | null };

/** The overlay that becomes part of the shared image. */
export function PhotoStamp({ fix, address }: Stamp) {
  const { t } = useTranslation();
  const { formatPosition, formatAccuracy, formatQuantity, formatDateTime, formatTime } =
    useFormatter();
  const date = formatDateTime(fix.timestampMillis, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const altitude = joinQuantity(formatQuantity('length', fix.altitudeM));
  const details = [
    `${date} ${formatTime(fix.timestampMillis)}`,
    joinQuantity(formatAccuracy(fix.accuracyM)),
    ...(fix.altitudeM === null ? [] : [t('myLocation.photo.altitude', { altitude })]),
  ];
  return (
    <View accessible style={styles.stamp}>
      <View style={styles.coordinates}>
        <Readout value={formatPosition(fix)} size={22} style={styles.fill} />
        <Logo size={22} />
      </View>
      {address && (
        <AppText variant="detailStrong" numberOfLines={2} allowFontScaling={false}>
          {address.streetAddress ?? address.title}
        </AppText>
      )}
      <AppText variant="small" color={colors.textSecondary} allowFontScaling={false}>
        {details.join(' · ')}
      </AppText>
      {address && (
        <AppText
          variant="small"
          color={colors.textSecondary}
          allowFontScaling={false}
          style={styles.credit}
        >
          {address.attribution}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.inset,
    backgroundColor: applyOpacity(colors.background, 0.82),
  },
  coordinates: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  credit: { fontFamily: fonts.regular },
});
