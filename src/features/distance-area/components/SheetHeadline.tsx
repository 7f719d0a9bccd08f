import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { colors, spacing } from '../../../shared/constants/theme';

export const HEADLINE_READOUT_SIZE = 56;

type Props = {
  label: string;
  /** The progress of a position capture. It replaces the hint. */
  status: string | null;
  children: ReactNode;
};

/** The main figure of a sheet. Its height is the same in every state, so the map above it stays still. */
export function SheetHeadline({ label, status, children }: Props) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="overline" color={colors.textMuted} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="small"
          color={status === null ? colors.textMuted : colors.accent}
          numberOfLines={1}
          adjustsFontSizeToFit
          aria-live="polite"
          style={styles.hint}
        >
          {status ?? t('distanceArea.tapHint')}
        </AppText>
      </View>
      <View style={styles.figure}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1, minWidth: '35%' },
  hint: { flexShrink: 1 },
  figure: { minHeight: 68, justifyContent: 'center' },
});
