import { StyleSheet } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { colors, durationsMillis, radii, spacing } from '../constants/theme';

export const SHEET_HANDLE_HEIGHT = 20;

export const sheetStyles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, paddingTop: spacing.sm },
  handleIndicator: { width: 40, height: 4, backgroundColor: colors.tick },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

export const SHARED_SHEET_PROPS = {
  // An accessible container would hide the sheet's controls from VoiceOver.
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: null,
  animationConfigs: { duration: durationsMillis.sheet, easing: Easing.out(Easing.cubic) },
  backgroundStyle: sheetStyles.background,
  handleIndicatorStyle: sheetStyles.handleIndicator,
  handleStyle: sheetStyles.handle,
  keyboardBlurBehavior: 'restore',
} as const;
