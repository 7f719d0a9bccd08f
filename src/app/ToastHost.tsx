import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '../core/runtime/RuntimeContext';
import { AppText } from '../shared/components/AppText';
import { TextButton } from '../shared/components/Button';
import { Icon } from '../shared/components/Icon';
import { IconButton } from '../shared/components/IconButton';
import {
  applyOpacity,
  colors,
  durationsMillis,
  radii,
  sizes,
  spacing,
  type Tone,
  toneColors,
} from '../shared/constants/theme';
import type { IconName } from '../shared/types/icon';

const SHORT_MILLIS = 3000;
const LONG_MILLIS = 8000;

const ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** Shows the current toast below the header, clear of the keyboard and of the screen's main actions. */
export function ToastHost() {
  const { t } = useTranslation();
  const { toasts, device } = useRuntime().stores;
  const toast = useStore(toasts, state => state.toast);
  const isForeground = useStore(device, state => state.isForeground);
  const top = useSafeAreaInsets().top + sizes.header + spacing.lg;

  useEffect(() => {
    if (!toast || !isForeground) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    // A failure stays until the user closes it.
    const timer =
      toast.tone === 'danger'
        ? undefined
        : setTimeout(
            toasts.hide,
            toast.tone === 'success' && !toast.action ? SHORT_MILLIS : LONG_MILLIS,
          );
    return () => clearTimeout(timer);
  }, [isForeground, toast, toasts]);

  if (!toast) {
    return null;
  }
  const { message, tone = 'neutral', action } = toast;
  return (
    <View style={[styles.host, { top }]}>
      <Animated.View entering={FadeIn.duration(durationsMillis.fade)} style={styles.toast}>
        <Icon name={ICONS[tone]} color={toneColors[tone]} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              toasts.hide();
              action.onPress();
            }}
          />
        )}
        {tone === 'danger' && (
          <IconButton icon="close" label={t('common.close')} onPress={toasts.hide} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${applyOpacity(colors.black, 0.5)}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
