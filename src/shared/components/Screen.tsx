import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { Header } from './Header';

type Props = {
  /** Without a title, the screen has no header. */
  title?: string;
  headerTrailing?: ReactNode;
  /** Pinned above the safe area and the keyboard: the screen's main actions. */
  footer?: ReactNode;
  /** Drawn behind the whole screen. */
  background?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. It then has no padding. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
};

export function Screen({
  title,
  headerTrailing,
  footer,
  background,
  isScrollable = true,
  refreshControl,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    <View style={styles.screen}>
      {background}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { marginTop: insets.top }]}>
        {title !== undefined && <Header title={title} trailing={headerTrailing} />}
        {isScrollable ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.xs : bottomPadding },
            ]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
