import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import type {
  NotificationChannel,
  NotificationContent,
  NotificationEvent,
  Notifications,
} from '../../shared/services/notifications';
import { createSerialQueue } from '../../shared/utils/serialQueue';
import { logFailure } from '../logFailure';
import { DISMISS_ACTION_ID } from './alarmPresenter';
import { androidAlarm } from './androidAlarm';
import { ANDROID_APPEARANCE, escapeHtml } from './androidAppearance';
import { iosAlarm } from './iosAlarm';

type Listener = Parameters<Notifications['subscribe']>[0];

const CHANNEL_IMPORTANCES: Record<NotificationChannel, AndroidImportance> = {
  rain: AndroidImportance.DEFAULT,
  severeWeather: AndroidImportance.HIGH,
};

async function showNotification(
  channel: NotificationChannel,
  content: NotificationContent,
): Promise<void> {
  if (Platform.OS === 'ios') {
    await notifee.displayNotification({ ...content, ios: { sound: 'default' } });
    return;
  }
  const channelId = await notifee.createChannel({
    id: channel,
    name: i18n.t(`platform.${channel}Channel`),
    importance: CHANNEL_IMPORTANCES[channel],
    sound: 'default',
  });
  const body = escapeHtml(content.body);
  await notifee.displayNotification({
    id: content.id,
    title: escapeHtml(content.title),
    body,
    android: {
      ...ANDROID_APPEARANCE,
      channelId,
      style: body ? { type: AndroidStyle.BIGTEXT, text: body } : undefined,
    },
  });
}

/** An iOS follow-up has its own ID, and carries the alarm's ID in its data. */
function getNotificationId(notification: Notification | undefined): string | undefined {
  const alarmId = notification?.data?.alarmId;
  return typeof alarmId === 'string' ? alarmId : notification?.id;
}

function normalizeEvent({ type, detail }: Event): NotificationEvent | null {
  const notificationId = getNotificationId(detail.notification);
  if (notificationId === undefined) {
    return null;
  }
  const isDismissAction =
    type === EventType.ACTION_PRESS && detail.pressAction?.id === DISMISS_ACTION_ID;
  if (isDismissAction || type === EventType.DISMISSED) {
    return { type: 'dismiss', notificationId };
  }
  return type === EventType.PRESS ? { type: 'press', notificationId } : null;
}

/** Also registers Notifee's background handler, so it must be called while the bundle loads. */
export function createNotifications(): Notifications {
  const presenter = Platform.OS === 'ios' ? iosAlarm : androidAlarm;
  const listeners = new Set<Listener>();
  // A cancellation must not overtake an alarm that is still being shown or scheduled.
  const enqueue = createSerialQueue();
  // Notifee returns the launch notification to its first caller only.
  let launchNotificationId: string | undefined;

  function cancelNotification(id: string): Promise<void> {
    return enqueue(() => presenter.cancelNotification(id));
  }

  async function handleEvent(nativeEvent: Event): Promise<void> {
    const event = normalizeEvent(nativeEvent);
    if (!event) {
      return;
    }
    if (event.type === 'dismiss') {
      await cancelNotification(event.notificationId).catch(logFailure('Cancelling a notification'));
    }
    await Promise.all(
      Array.from(listeners, async listener => listener(event)).map(delivery =>
        delivery.catch(logFailure('Handling a notification event')),
      ),
    );
  }

  async function reportLaunchPress(listener: Listener): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial && initial.pressAction?.id !== DISMISS_ACTION_ID) {
      launchNotificationId = getNotificationId(initial.notification);
    }
    if (launchNotificationId !== undefined && listeners.has(listener)) {
      await listener({ type: 'press', notificationId: launchNotificationId });
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    showNotification,
    showAlarm: content => enqueue(() => presenter.showAlarm(content)),
    cancelNotification,
    cancelAllNotifications: () => enqueue(presenter.cancelAllNotifications),
    listAlarmObstacles: presenter.listAlarmObstacles,
    subscribe(listener) {
      listeners.add(listener);
      reportLaunchPress(listener).catch(logFailure('Reporting the launch notification'));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
