import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import type { Palette } from './palette';
import { PaletteCard } from './PaletteCard';

type Props = { tripCount: number; palette: Palette; onPress(): void };

export function TripsLinkCard({ tripCount, palette, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <PaletteCard palette={palette} style={styles.card}>
        <IconCircle icon="road-variant" color={palette.speed} />
        <View style={styles.text}>
          <AppText variant="label">{t('speedometer.trips.title')}</AppText>
          <AppText variant="detail" color={palette.textSecondary}>
            {t('speedometer.trip.foregroundOnly')}
          </AppText>
        </View>
        {tripCount > 0 && (
          <AppText variant="label" color={palette.textSecondary}>
            {tripCount}
          </AppText>
        )}
        <Icon name="chevron-right" color={palette.textMuted} />
      </PaletteCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1, marginLeft: spacing.sm },
});
