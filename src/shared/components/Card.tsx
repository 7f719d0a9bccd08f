import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';

type Props = ViewProps & {
  /** `list` has no padding, for rows. `inset` is the raised panel inside a sheet. */
  variant?: 'padded' | 'list' | 'inset';
};

export function Card({ variant = 'padded', style, ...viewProps }: Props) {
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { overflow: 'hidden' },
  inset: {
    padding: spacing.lg,
    gap: spacing.md,
    borderWidth: 0,
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceRaised,
  },
  divider: { height: 1, backgroundColor: colors.border },
});
