import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../../shared/constants/theme';

/** A banner is translucent, and the sky behind it would turn its tint grey. */
export function BannerBacking({ children }: { children: ReactNode }) {
  return <View style={styles.backing}>{children}</View>;
}

const styles = StyleSheet.create({
  backing: { borderRadius: radii.inset, backgroundColor: colors.background },
});
