import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';

type Props = { title: string; trailing?: ReactNode; style?: StyleProp<ViewStyle> };

export function SectionHeader({ title, trailing, style }: Props) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="overline" color={colors.textMuted} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
