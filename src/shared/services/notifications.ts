import type { Unsubscribe } from './subscription';

export type NotificationContent = { id: string; title: string; body: string };

export type NotificationChannel = 'rain' | 'severeWeather';

/** `press` opens the app; `dismiss` is the alarm's Dismiss action or a swipe. */
export type NotificationEvent = { type: 'press' | 'dismiss'; notificationId: string };

/** Conditions on this phone that would keep an alarm silent or hidden. */
export type AlarmObstacle = 'notificationsOff' | 'fullScreenOff' | 'alarmVolumeOff' | 'muteSwitch';

export interface Notifications {
  showNotification(channel: NotificationChannel, content: NotificationContent): Promise<void>;
  /** Rings and vibrates until `cancelNotification(content.id)`, also when the app is not running. */
  showAlarm(content: NotificationContent & { dismissLabel: string }): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  listAlarmObstacles(): Promise<AlarmObstacle[]>;
  /** Also reports background events, and the press that launched the app, to each listener. */
  subscribe(listener: (event: NotificationEvent) => Promise<void> | void): Unsubscribe;
}
