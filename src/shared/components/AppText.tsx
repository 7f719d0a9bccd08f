import { Text, type TextProps } from 'react-native';

import { colors, type TextVariant, typography } from '../constants/theme';

const MAX_FONT_SCALE = 1.5;

type Props = TextProps & { variant?: TextVariant; color?: string; isCentered?: boolean };

const centered = { textAlign: 'center' } as const;

export function AppText({
  variant = 'body',
  color = colors.text,
  isCentered,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color }, isCentered && centered, style]}
      {...textProps}
    />
  );
}
