import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii } from '../../../shared/constants/theme';

type Props = { limit: number | null; size: number; onPress(): void };

/** The speed limit as a road sign, or a dashed outline without one. */
export function LimitSign({ limit, size, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('speedometer.limit.set')}
      onPress={onPress}
      style={[styles.sign, { width: size, height: size }, limit === null && styles.empty]}
    >
      {limit === null ? (
        <AppText variant="small" color={colors.textSecondary} maxFontSizeMultiplier={1} isCentered>
          {t('speedometer.limit.emptySign')}
        </AppText>
      ) : (
        <View style={[styles.ring, { borderWidth: size * 0.1 }]}>
          <Readout
            value={String(limit)}
            size={size * (limit < 100 ? 0.46 : 0.37)}
            color={colors.black}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sign: {
    justifyContent: 'center',
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.white,
  },
  empty: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.tick,
    backgroundColor: colors.surface,
  },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderColor: colors.signRing,
  },
});
