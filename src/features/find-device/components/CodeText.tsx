import { StyleSheet } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { colors, fonts } from '../../../shared/constants/theme';
import { formatCode } from '../utils/pairingCode';

type Props = { code: string; size: number; isValid?: boolean };

export function CodeText({ code, size, isValid = true }: Props) {
  return (
    <AppText
      // Spaced out, so that a screen reader spells the code.
      aria-label={[...code].join(' ')}
      allowFontScaling={false}
      color={isValid ? colors.text : colors.textMuted}
      style={[styles.code, { fontSize: size, lineHeight: size * 1.2 }, !isValid && styles.invalid]}
    >
      {formatCode(code)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.readout, letterSpacing: 3 },
  invalid: { textDecorationLine: 'line-through' },
});
