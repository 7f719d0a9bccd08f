import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../constants/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Icon } from './Icon';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // Only the sheet's own input makes a sheet rise above the keyboard.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="overline" color={colors.textMuted} aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} size={20} color={colors.textMuted} />}
        <Input
          aria-label={label}
          cursorColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {note ? (
        <AppText
          variant="detail"
          aria-live="polite"
          color={error ? colors.danger : colors.textMuted}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.inset,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md + 2, textAlignVertical: 'top' },
});
