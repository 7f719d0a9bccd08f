import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';

import { i18n } from '../../i18n';
import type { AlarmObstacle } from '../../shared/services/notifications';
import NativeTrigpoint from '../specs/NativeTrigpoint';
import { type AlarmPresenter, DISMISS_ACTION_ID } from './alarmPresenter';
import { ANDROID_APPEARANCE, escapeHtml } from './androidAppearance';

const CHANNEL_ID = 'alarm';
const SOUND_NAME = 'alarm';

/** Asks the system for the other alarms, because an earlier process may have shown them. */
async function updateShowWhenLocked(endedId: string): Promise<void> {
  const displayedNotifications = await notifee.getDisplayedNotifications();
  const isRinging = displayedNotifications.some(
    ({ notification }) => notification.id !== endedId && notification.data?.alarmId !== undefined,
  );
  NativeTrigpoint.setShowWhenLocked(isRinging);
}

export const androidAlarm: AlarmPresenter = {
  async showAlarm({ id, title, body, dismissLabel }) {
    // Notifee's own channels play on the notification stream, which silent mode mutes.
    await NativeTrigpoint.createAlarmChannel(
      CHANNEL_ID,
      i18n.t('platform.alarmChannel'),
      SOUND_NAME,
    );
    NativeTrigpoint.setShowWhenLocked(true);
    try {
      await notifee.displayNotification({
        id,
        title: escapeHtml(title),
        body: escapeHtml(body),
        data: { alarmId: id },
        android: {
          ...ANDROID_APPEARANCE,
          channelId: CHANNEL_ID,
          category: AndroidCategory.ALARM,
          visibility: AndroidVisibility.PUBLIC,
          fullScreenAction: { id: 'default', launchActivity: 'default' },
          actions: [{ title: dismissLabel, pressAction: { id: DISMISS_ACTION_ID } }],
          lightUpScreen: true,
          // Repeats the vibration as well as the sound.
          loopSound: true,
          ongoing: true,
          autoCancel: false,
          // Android 7 has no channels, and reads these three from the notification.
          importance: AndroidImportance.HIGH,
          sound: SOUND_NAME,
          vibrationPattern: [400, 800],
        },
      });
    } catch (error) {
      await updateShowWhenLocked(id);
      throw error;
    }
  },

  async cancelNotification(id) {
    await notifee.cancelNotification(id);
    await updateShowWhenLocked(id);
  },

  async cancelAllNotifications() {
    await notifee.cancelAllNotifications();
    NativeTrigpoint.setShowWhenLocked(false);
  },

  async listAlarmObstacles() {
    const [settings, isChannelBlocked, status] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.isChannelBlocked(CHANNEL_ID),
      NativeTrigpoint.getAlarmStatus(),
    ]);
    const obstacles: AlarmObstacle[] = [];
    if (settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED || isChannelBlocked) {
      obstacles.push('notificationsOff');
    }
    if (!status.canUseFullScreenIntent) {
      obstacles.push('fullScreenOff');
    }
    if (status.isAlarmVolumeOff) {
      obstacles.push('alarmVolumeOff');
    }
    return obstacles;
  },
};
