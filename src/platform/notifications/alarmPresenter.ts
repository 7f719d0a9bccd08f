import type { AlarmObstacle, NotificationContent } from '../../shared/services/notifications';

export const DISMISS_ACTION_ID = 'dismiss';

/** One platform's way to ring an alarm. */
export interface AlarmPresenter {
  showAlarm(content: NotificationContent & { dismissLabel: string }): Promise<void>;
  /** Removes the notification `id`, and whatever keeps it ringing if it is an alarm. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  listAlarmObstacles(): Promise<AlarmObstacle[]>;
}
