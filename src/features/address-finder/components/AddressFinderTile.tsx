import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { colors, spacing } from '../../../shared/constants/theme';
import { pillStyle } from './pillStyle';

export function AddressFinderTile() {
  const { t } = useTranslation();
  return (
    <View style={[pillStyle, styles.pill]}>
      <Icon name="magnify" size={24} color={colors.accent} />
      <AppText color={colors.textSecondary} numberOfLines={1} style={styles.text}>
        {t('addressFinder.placeholder')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { gap: spacing.sm + 2, paddingHorizontal: spacing.md + 2 },
  text: { flex: 1, fontSize: 16 },
});
