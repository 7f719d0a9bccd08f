import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';

/** The space below a screen's last element: the home bar's inset, or the screen margin on a phone without one. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}
