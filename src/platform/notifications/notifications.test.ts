import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import NativeTrigpoint from '../specs/NativeTrigpoint';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('../specs/NativeTrigpoint', () => ({
  createAlarmChannel: jest.fn(),
  setShowWhenLocked: jest.fn(),
  getAlarmStatus: jest.fn(),
}));

const ALARM = {
  id: 'alarm-1',
  title: 'Tampere',
  body: 'You are 1 km away',
  dismissLabel: 'Dismiss',
};

function createNotificationsOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNotifications();
}

function emitBackgroundEvent(type, detail) {
  return notifee.onBackgroundEvent.mock.lastCall[0]({ type, detail });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getDisplayedNotifications.mockResolvedValue([]);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    ios: {},
  });
  NativeTrigpoint.getAlarmStatus.mockResolvedValue({
    canUseFullScreenIntent: true,
    isAlarmVolumeOff: false,
  });
});

describe('Android alarm', () => {
  it('uses the native alarm-stream channel, which silent mode does not mute', async () => {
    await createNotificationsOn('android').showAlarm(ALARM);

    const { channelId } = notifee.displayNotification.mock.lastCall[0].android;
    expect(NativeTrigpoint.createAlarmChannel).toHaveBeenCalledWith(
      channelId,
      'GPS alarms',
      'alarm',
    );
    expect(notifee.createChannel).not.toHaveBeenCalled();
  });

  it('repeats until it is dismissed', async () => {
    await createNotificationsOn('android').showAlarm(ALARM);

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      category: 'alarm',
      loopSound: true,
      ongoing: true,
      autoCancel: false,
      actions: [{ title: 'Dismiss', pressAction: { id: 'dismiss' } }],
    });
  });

  it('opens full screen above the lock screen', async () => {
    await createNotificationsOn('android').showAlarm(ALARM);

    expect(
      notifee.displayNotification.mock.lastCall[0].android.fullScreenAction.launchActivity,
    ).toBe('default');
    expect(NativeTrigpoint.setShowWhenLocked).toHaveBeenLastCalledWith(true);
  });

  it("keeps the user's label from being parsed as HTML", async () => {
    await createNotificationsOn('android').showAlarm({ ...ALARM, title: 'B&B <north>' });

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe('B&amp;B &lt;north>');
  });

  it('leaves the lock screen when it is cancelled while still being shown', async () => {
    const notifications = createNotificationsOn('android');

    await Promise.all([notifications.showAlarm(ALARM), notifications.cancelNotification(ALARM.id)]);

    expect(NativeTrigpoint.setShowWhenLocked).toHaveBeenLastCalledWith(false);
  });

  it('stays above the lock screen while another alarm rings', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: 'alarm-2', data: { alarmId: 'alarm-2' } } },
    ]);

    await createNotificationsOn('android').cancelNotification(ALARM.id);

    expect(NativeTrigpoint.setShowWhenLocked).toHaveBeenLastCalledWith(true);
  });

  it('stops ringing on a Dismiss action in a headless process', async () => {
    createNotificationsOn('android');

    await emitBackgroundEvent(EventType.ACTION_PRESS, {
      notification: { id: ALARM.id },
      pressAction: { id: 'dismiss' },
    });

    expect(notifee.cancelNotification).toHaveBeenCalledWith(ALARM.id);
  });

  it('lists no obstacle on a phone that can ring', async () => {
    expect(await createNotificationsOn('android').listAlarmObstacles()).toEqual([]);
  });

  it('lists each setting that would silence or hide it', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);
    NativeTrigpoint.getAlarmStatus.mockResolvedValue({
      canUseFullScreenIntent: false,
      isAlarmVolumeOff: true,
    });

    expect(await createNotificationsOn('android').listAlarmObstacles()).toEqual([
      'notificationsOff',
      'fullScreenOff',
      'alarmVolumeOff',
    ]);
  });
});

describe('iOS alarm', () => {
  it('is time-sensitive and plays the alarm sound', async () => {
    await createNotificationsOn('ios').showAlarm(ALARM);

    expect(notifee.displayNotification.mock.lastCall[0].ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'alarm.wav',
    });
  });

  it('repeats every 15 s', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(0);

    await createNotificationsOn('ios').showAlarm(ALARM);

    const timestamps = notifee.createTriggerNotification.mock.calls.map(
      ([, trigger]) => trigger.timestamp,
    );
    expect(timestamps.slice(0, 3)).toEqual([15_000, 30_000, 45_000]);
  });

  it('cancels every follow-up, also from a later process', async () => {
    await createNotificationsOn('ios').showAlarm(ALARM);
    const followUpIds = notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);

    await createNotificationsOn('ios').cancelNotification(ALARM.id);

    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith([ALARM.id, ...followUpIds]);
  });

  it("reports a press on a follow-up under the alarm's ID", async () => {
    const notifications = createNotificationsOn('ios');
    const listener = jest.fn();
    notifications.subscribe(listener);
    await notifications.showAlarm(ALARM);

    await emitBackgroundEvent(EventType.PRESS, {
      notification: notifee.createTriggerNotification.mock.lastCall[0],
    });

    expect(listener).toHaveBeenCalledWith({ type: 'press', notificationId: ALARM.id });
  });

  it('always warns about the mute switch', async () => {
    expect(await createNotificationsOn('ios').listAlarmObstacles()).toEqual(['muteSwitch']);
  });
});

describe('events', () => {
  it('finishes a background event only after the listener', async () => {
    let isHandled = false;
    createNotificationsOn('android').subscribe(async () => {
      await jest.advanceTimersByTimeAsync(0);
      isHandled = true;
    });

    await emitBackgroundEvent(EventType.DISMISSED, { notification: { id: ALARM.id } });

    expect(isHandled).toBe(true);
  });

  it('reports the press that launched the app to each listener', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({
      notification: { id: 'rain' },
      pressAction: { id: 'default' },
    });
    const notifications = createNotificationsOn('android');
    const listeners = [jest.fn(), jest.fn()];

    listeners.forEach(listener => notifications.subscribe(listener));
    await jest.advanceTimersByTimeAsync(0);

    for (const listener of listeners) {
      expect(listener.mock.calls).toEqual([[{ type: 'press', notificationId: 'rain' }]]);
    }
  });
});

it('shows an Android weather notification on its own audible channel', async () => {
  await createNotificationsOn('android').showNotification('rain', {
    id: 'rain',
    title: 'Rain',
    body: 'In 30 minutes',
  });

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'rain', name: 'Rain alerts', sound: 'default' }),
  );
  expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe('rain');
});
