import type { NotificationAndroid } from '@notifee/react-native';

import { colors } from '../../shared/constants/theme';

export const ANDROID_APPEARANCE: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: colors.accent,
  pressAction: { id: 'default', launchActivity: 'default' },
};

/** On Android, Notifee parses the title and the body as HTML. */
export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}
