import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { getFormatter } from '../../../core/runtime/useFormatter';
import { i18n } from '../../../i18n';
import type {
  NotificationContent,
  NotificationEvent,
} from '../../../shared/services/notifications';
import { joinQuantity } from '../../../shared/utils/formatter';
import {
  ARMING_ID_PREFIX,
  findAlarm,
  getAlarmStores,
  getArmingId,
  type GpsAlarm,
  listAlarms,
  listResumableAlarms,
  writeAlarm,
} from '../store';
import { formatRadius } from '../utils/radius';

const TEST_NOTIFICATION_ID = `${ARMING_ID_PREFIX}test`;

/**
 * Rings in two ways at once. The notification outlives the process, and the app's own sound and
 * vibration work with notifications off and in an iPhone's silent mode.
 */
class AlarmRinger {
  private isSounding = false;
  /** The arming IDs of the alarms that an earlier process left ringing. */
  private interruptedIds: string[] = [];

  constructor(private readonly runtime: AppRuntime) {}

  async start(): Promise<void> {
    const { stores } = this.runtime;
    const { alarms, test } = getAlarmStores(this.runtime);
    alarms.subscribe(() => this.stopSoundIfIdle());
    test.subscribe(() => this.stopSoundIfIdle());
    stores.device.subscribe(({ isForeground }, previous) => {
      if (isForeground && !previous.isForeground) {
        this.resume();
      }
    });
    await this.resume();
    this.interruptedIds = listAlarms(this.runtime, 'triggered').map(getArmingId);
  }

  /** A reboot removes the notification. Call this after the launch events, one of which may be the dismissal. */
  async resumeInterruptedAlarms(): Promise<void> {
    const alarms = listResumableAlarms(this.runtime).filter(alarm =>
      this.interruptedIds.includes(getArmingId(alarm)),
    );
    if (alarms.length > 0 && !this.runtime.stores.device.getState().isForeground) {
      this.startSound();
      await Promise.all(alarms.map(alarm => this.showAlarmNotification(alarm)));
    }
  }

  /** The state changes synchronously, so a second report of the same arrival finds no armed alarm. */
  async trigger(alarm: GpsAlarm): Promise<void> {
    const notification = this.showAlarmNotification(alarm);
    const write = this.markTriggered(alarm);
    this.startSound();
    this.openScreenInForeground();
    await Promise.all([notification, write]);
  }

  /** Switches an armed or ringing alarm off. */
  async switchOff(id: string): Promise<void> {
    const alarm = findAlarm(this.runtime, id);
    if (alarm && alarm.state !== 'off') {
      await Promise.all([
        writeAlarm(this.runtime, id, { ...alarm, state: 'off' }),
        this.cancelNotification(getArmingId(alarm)),
      ]);
    }
  }

  async startTest(): Promise<void> {
    getAlarmStores(this.runtime).test.setState({ isRinging: true });
    this.startSound();
    this.openScreenInForeground();
    await this.showNotification({
      id: TEST_NOTIFICATION_ID,
      title: i18n.t('gpsAlarm.test.title'),
      body: i18n.t('gpsAlarm.test.heading'),
    });
  }

  async stopTest(): Promise<void> {
    getAlarmStores(this.runtime).test.setState({ isRinging: false });
    await this.cancelNotification(TEST_NOTIFICATION_ID);
  }

  /** A press can be reported twice, and again after the alarm has been dismissed. */
  async handleNotificationEvent({ type, notificationId }: NotificationEvent): Promise<void> {
    const { alarms, test } = getAlarmStores(this.runtime);
    if (!notificationId.startsWith(ARMING_ID_PREFIX)) {
      return;
    }
    await alarms.load();
    const alarm = listAlarms(this.runtime).find(item => getArmingId(item) === notificationId);
    if (notificationId === TEST_NOTIFICATION_ID) {
      if (type === 'dismiss' || !test.getState().isRinging) {
        await this.stopTest();
      }
    } else if (!alarm || alarm.state === 'off') {
      await this.cancelNotification(notificationId);
    } else if (type === 'dismiss') {
      await this.switchOff(alarm.id);
    } else {
      // The alarm is still armed if the process that rang it could not store its state.
      if (alarm.state === 'armed') {
        await this.markTriggered(alarm);
      }
      await this.resume();
    }
  }

  /** Restarts the sound too, because the system may have refused it in the background. */
  private async resume(): Promise<void> {
    await getAlarmStores(this.runtime).alarms.load();
    const hasRecentAlarm = listResumableAlarms(this.runtime).length > 0;
    if (hasRecentAlarm && this.runtime.stores.device.getState().isForeground) {
      this.startSound();
    }
    if (this.isRinging()) {
      this.openScreenInForeground();
    }
  }

  private isRinging(): boolean {
    return (
      getAlarmStores(this.runtime).test.getState().isRinging ||
      listAlarms(this.runtime, 'triggered').length > 0
    );
  }

  private markTriggered(alarm: GpsAlarm): Promise<boolean> {
    return writeAlarm(this.runtime, alarm.id, {
      ...alarm,
      state: 'triggered',
      triggeredMillis: Date.now(),
    });
  }

  private openScreenInForeground(): void {
    if (this.runtime.stores.device.getState().isForeground) {
      this.runtime.openRoute({ name: 'GpsAlarmRinging' });
    }
  }

  private startSound(): void {
    const { sound, vibration } = this.runtime.services;
    this.isSounding = true;
    sound.playSound('alarm', { isLooping: true });
    vibration.vibrate('alarm');
  }

  private stopSoundIfIdle(): void {
    const { sound, vibration } = this.runtime.services;
    if (this.isSounding && !this.isRinging()) {
      this.isSounding = false;
      sound.stopSound('alarm');
      vibration.cancelVibration();
    }
  }

  private showAlarmNotification(alarm: GpsAlarm): Promise<void> {
    const radius = joinQuantity(formatRadius(getFormatter(this.runtime), alarm.radiusM));
    return this.showNotification({
      id: getArmingId(alarm),
      title: alarm.label,
      body: i18n.t('gpsAlarm.notification.body', { radius }),
    });
  }

  private showNotification(content: NotificationContent): Promise<void> {
    return this.runtime.services.notifications
      .showAlarm({ ...content, dismissLabel: i18n.t('gpsAlarm.dismiss') })
      .catch(console.error);
  }

  private cancelNotification(id: string): Promise<void> {
    return this.runtime.services.notifications.cancelNotification(id).catch(console.error);
  }
}

export const getAlarmRinger = definePerRuntime(runtime => new AlarmRinger(runtime));
