import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { title: string; trailing?: ReactNode };

export function Header({ title, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm - 2,
  },
  title: { flex: 1 },
});
