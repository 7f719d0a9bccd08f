import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import { colors, fonts } from '../constants/theme';
import { MISSING_VALUE } from '../utils/formatter';

const MIN_UNIT_SIZE = 14;

export type ReadoutProps = {
  value: string;
  unit?: string;
  size?: number;
  color?: string;
  unitColor?: string;
  style?: StyleProp<TextStyle>;
};

/** A measured value with its unit, on one line. It reads as "42 km/h", and shrinks to fit. */
export function Readout({
  value,
  unit,
  size = 28,
  color = colors.text,
  unitColor = colors.textSecondary,
  style,
}: ReadoutProps) {
  const unitStyle = { fontSize: Math.max(MIN_UNIT_SIZE, Math.round(size * 0.4)), color: unitColor };
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={size >= 40 ? 1 : 1.2}
      style={[styles.value, { fontSize: size, color }, style]}
    >
      {value}
      {unit && value !== MISSING_VALUE ? (
        <Text style={[styles.unit, unitStyle]}>{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fonts.readout, fontVariant: ['tabular-nums'], includeFontPadding: false },
  unit: { fontFamily: fonts.readoutUnit },
});
