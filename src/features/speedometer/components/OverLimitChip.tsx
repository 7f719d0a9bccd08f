import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { colors, fonts, overLimitColors, radii, spacing } from '../../../shared/constants/theme';
import { selectSpeedMs } from '../utils/displaySpeed';

/** A narrower header has no room for the full label beside the title. */
const MIN_FULL_LABEL_WIDTH = 390;

/** `limit` is in display units. */
export function OverLimitChip({ limit }: { limit: number }) {
  const { t } = useTranslation();
  const { fromStored, symbol } = useFormatter().displayUnits.speed;
  const speed = useLocation(state => Math.round(fromStored(selectSpeedMs(state) ?? 0)));
  const isWide = useWindowDimensions().width >= MIN_FULL_LABEL_WIDTH;
  const excessKey = isWide ? 'speedometer.overLimit.excess' : 'speedometer.overLimit.excessShort';
  return (
    <View accessible role="alert" style={styles.chip}>
      <Icon name="alert" size={15} color={overLimitColors.background} />
      <AppText
        variant="small"
        color={overLimitColors.background}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {speed > limit
          ? t(excessKey, { excess: speed - limit, unit: symbol })
          : t('speedometer.overLimit.slowDown')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm + 1,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  label: { fontFamily: fonts.semiBold },
});
