import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { spacing } from '../../../shared/constants/theme';
import type { Palette } from './palette';

/** A compact card that turns red with the screen. */
export function PaletteCard({ palette, style, ...viewProps }: ViewProps & { palette: Palette }) {
  const colorStyle = { backgroundColor: palette.card, borderColor: palette.border };
  return <Card style={[styles.card, colorStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md + 2, gap: spacing.xs } });
