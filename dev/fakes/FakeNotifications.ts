import type {
  AlarmObstacle,
  NotificationChannel,
  NotificationContent,
  NotificationEvent,
  Notifications,
} from '../../src/shared/services/notifications';
import type { Unsubscribe } from '../../src/shared/services/subscription';
import { Listeners } from './Listeners';

type ShownNotification = NotificationContent & { channel: NotificationChannel | 'alarm' };

export class FakeNotifications implements Notifications {
  /** Every notification that was ever shown, in order. */
  readonly history: ShownNotification[] = [];
  readonly visibleIds = new Set<string>();
  readonly events = new Listeners<NotificationEvent>();
  alarmObstacles: AlarmObstacle[] = [];

  async showNotification(
    channel: ShownNotification['channel'],
    { id, title, body }: NotificationContent,
  ): Promise<void> {
    this.history.push({ channel, id, title, body });
    this.visibleIds.add(id);
  }

  showAlarm(content: NotificationContent): Promise<void> {
    return this.showNotification('alarm', content);
  }

  async cancelNotification(id: string): Promise<void> {
    this.visibleIds.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.visibleIds.clear();
  }

  async listAlarmObstacles(): Promise<AlarmObstacle[]> {
    return this.alarmObstacles;
  }

  subscribe(listener: (event: NotificationEvent) => Promise<void> | void): Unsubscribe {
    return this.events.add(listener);
  }
}
