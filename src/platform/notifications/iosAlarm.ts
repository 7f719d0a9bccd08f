import notifee, {
  AuthorizationStatus,
  IOSNotificationSetting,
  type Notification,
  TriggerType,
} from '@notifee/react-native';

import { type AlarmPresenter, DISMISS_ACTION_ID } from './alarmPresenter';

const CATEGORY_ID = 'alarm';
const FOLLOW_UP_INTERVAL_MILLIS = 15_000;
// iOS keeps at most 64 pending notifications for an app, which leaves room for two alarms.
const FOLLOW_UP_COUNT = 32;

function listFollowUpIds(alarmId: string): string[] {
  return Array.from({ length: FOLLOW_UP_COUNT }, (_, index) => `${alarmId}:follow-up:${index}`);
}

/** An iOS notification plays its sound once, so the system repeats it from a schedule. */
export const iosAlarm: AlarmPresenter = {
  async showAlarm({ id, title, body, dismissLabel }) {
    await notifee.setNotificationCategories([
      { id: CATEGORY_ID, actions: [{ id: DISMISS_ACTION_ID, title: dismissLabel }] },
    ]);
    const notification: Notification = {
      title,
      body,
      data: { alarmId: id },
      ios: {
        categoryId: CATEGORY_ID,
        threadId: id,
        sound: 'alarm.wav',
        interruptionLevel: 'timeSensitive',
      },
    };
    await notifee.displayNotification({ ...notification, id });
    await Promise.all(
      listFollowUpIds(id).map((followUpId, index) =>
        notifee.createTriggerNotification(
          { ...notification, id: followUpId },
          {
            type: TriggerType.TIMESTAMP,
            timestamp: Date.now() + (index + 1) * FOLLOW_UP_INTERVAL_MILLIS,
          },
        ),
      ),
    );
  },

  cancelNotification: id => notifee.cancelAllNotifications([id, ...listFollowUpIds(id)]),

  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  async listAlarmObstacles() {
    const { authorizationStatus, ios } = await notifee.getNotificationSettings();
    const isAudible =
      authorizationStatus === AuthorizationStatus.AUTHORIZED &&
      ios.sound !== IOSNotificationSetting.DISABLED;
    // An app cannot read the mute switch, so it is always a possible obstacle.
    return isAudible ? ['muteSwitch'] : ['notificationsOff', 'muteSwitch'];
  },
};
