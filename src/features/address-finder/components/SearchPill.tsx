import type { Ref } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../../shared/components/IconButton';
import { applyOpacity, colors, fonts, spacing } from '../../../shared/constants/theme';
import { pillStyle } from './pillStyle';

type Props = {
  ref: Ref<TextInput>;
  text: string;
  isBusy: boolean;
  onChangeText(text: string): void;
  onClear(): void;
  onFocus(): void;
  onSubmit(): void;
  onBack(): void;
};

export function SearchPill({
  ref,
  text,
  isBusy,
  onChangeText,
  onClear,
  onFocus,
  onSubmit,
  onBack,
}: Props) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[pillStyle, isFocused && styles.focused]}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={t('addressFinder.placeholder')}
        value={text}
        placeholder={t('addressFinder.placeholder')}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        cursorColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="search"
        selectionColor={colors.accent}
        style={[styles.input, text !== '' && styles.filled]}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
        onFocus={() => {
          setIsFocused(true);
          onFocus();
        }}
        onSubmitEditing={onSubmit}
      />
      {isBusy && (
        <ActivityIndicator
          aria-label={t('addressFinder.searching')}
          color={colors.accent}
          style={styles.spinner}
        />
      )}
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.textMuted}
          label={t('addressFinder.clearText')}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 16px ${applyOpacity(colors.accent, 0.45)}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  filled: { fontFamily: fonts.medium },
  spinner: { marginLeft: spacing.sm },
});
