import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Fade } from '../../../shared/components/Fade';
import { IconButton } from '../../../shared/components/IconButton';
import { MapBackdrop } from '../../../shared/components/MapBackdrop';
import { Screen } from '../../../shared/components/Screen';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import { StepIllustration } from './StepIllustration';

const STEP_INDEXES = [0, 1, 2, 3];

type Props = {
  stepIndex: number;
  onBack?(): void;
  /** Defaults to the logo. */
  icon?: IconName;
  color?: string;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

export function StepLayout(props: Props) {
  const { stepIndex, onBack, icon, color, title, message, footer, children } = props;
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      footer={footer}
      background={
        <View style={styles.backdrop}>
          <MapBackdrop />
          <Fade edge="bottom" />
          <Fade edge="top" opacity={0.8} style={styles.topFade} />
        </View>
      }
    >
      <View style={styles.header}>
        <View
          accessible
          role="progressbar"
          aria-label={t('onboarding.progress', { step: stepIndex + 1, count: STEP_INDEXES.length })}
          style={styles.progress}
        >
          {STEP_INDEXES.map(index => (
            <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
          ))}
        </View>
        {onBack && (
          <View style={styles.back}>
            <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
          </View>
        )}
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <StepIllustration icon={icon} color={color} />
        <AppText role="heading" aria-live="polite" variant="display" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered style={styles.message}>
          {message}
        </AppText>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: '50%' },
  topFade: { height: 120 },
  header: { height: sizes.header, alignItems: 'center', justifyContent: 'center' },
  back: { position: 'absolute', left: spacing.sm - 2 },
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: { width: 24, height: 4, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  reached: { backgroundColor: colors.accent },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  message: { marginBottom: spacing.md },
});
