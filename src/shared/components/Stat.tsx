import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Readout, type ReadoutProps } from './Readout';

type StatProps = ReadoutProps & { label: string; labelColor?: string };

/** A readout under its label. */
export function Stat({ label, labelColor = colors.textMuted, ...readoutProps }: StatProps) {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="overline" color={labelColor} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
      <Readout {...readoutProps} />
    </View>
  );
}

type StatRowProps = {
  children: ReactNode;
  /** Relative column widths. Columns are equal by default. */
  weights?: number[];
  dividerColor?: string;
};

export function StatRow({ children, weights, dividerColor = colors.border }: StatRowProps) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: dividerColor }]} />}
          <View style={{ flex: weights?.[index] ?? 1 }}>{child}</View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { gap: 2 },
  row: { flexDirection: 'row' },
  divider: { width: 1, marginLeft: spacing.xs, marginRight: spacing.md },
});
