import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, colors, overLimitColors, radii, sizes, spacing } from '../constants/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.accent, outline: colors.accent, content: colors.onAccent },
  secondary: { fill: colors.surfaceRaised, outline: colors.border, content: colors.text },
  danger: {
    fill: applyOpacity(colors.danger, 0.12),
    outline: applyOpacity(colors.danger, 0.45),
    content: colors.danger,
  },
  plain: { fill: 'transparent', outline: 'transparent', content: colors.textSecondary },
  overLimit: { fill: colors.white, outline: colors.white, content: overLimitColors.background },
};

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: Props) {
  const { fill, outline, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: outline }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={content} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <AppText variant="button" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** An accent text action inside a row or a section header, such as "Change". */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
}: {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
}) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.textButton}>
      <AppText variant="label" color={colors.accent}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  textButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
