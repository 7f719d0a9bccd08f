import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone, toneColors } from '../constants/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

type Props = {
  /** Without an icon, it shows a spinner. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** An action, such as a Retry button. */
  children?: ReactNode;
};

/** An empty, loading or error state inside a card, a sheet or a list. */
export function InlineState({
  icon,
  tone = icon ? 'neutral' : 'accent',
  title,
  message,
  children,
}: Props) {
  return (
    <View aria-live="polite" style={styles.state}>
      <View style={styles.icon}>
        <IconCircle icon={icon} color={toneColors[tone]} size={56}>
          <ActivityIndicator aria-label={title} color={toneColors[tone]} />
        </IconCircle>
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.xl,
  },
  icon: { alignItems: 'center', marginBottom: spacing.md },
  action: { marginTop: spacing.md },
});
