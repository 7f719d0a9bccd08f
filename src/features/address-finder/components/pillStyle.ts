import type { ViewStyle } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '../../../shared/constants/theme';

export const pillStyle: ViewStyle = {
  minHeight: sizes.searchPill,
  flexDirection: 'row',
  alignItems: 'center',
  paddingHorizontal: spacing.xs,
  borderRadius: radii.full,
  borderWidth: 1.5,
  borderColor: applyOpacity(colors.accent, 0.55),
  backgroundColor: colors.surface,
};
