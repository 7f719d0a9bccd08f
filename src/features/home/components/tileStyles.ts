import { StyleSheet } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../../../shared/constants/theme';

export const COLUMN_COUNT = 3;

export const tileStyles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 96,
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dashed: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: 'transparent',
  },
  name: { fontFamily: fonts.medium },
  corner: {
    position: 'absolute',
    top: 1,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
