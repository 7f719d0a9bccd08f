import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { DialIllustration } from './DialIllustration';

type Props = {
  icon: IconName;
  color?: string;
  title: string;
  message: string;
  /** Sits at the bottom, above the screen's footer. */
  children?: ReactNode;
};

/** An empty, error or permission state that fills a `Screen`. Its actions go in the screen's footer. */
export function FullState({ icon, color, title, message, children }: Props) {
  return (
    <>
      <View style={styles.state}>
        <DialIllustration icon={icon} color={color} />
        <AppText role="heading" variant="display" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
  message: { paddingHorizontal: spacing.lg },
});
