import { createFix } from '../../../../dev/fakes/fakeLocation';
import type { FakePhone } from '../../../../dev/fakes/FakePhone';
import { createDraft, STOP } from '../../../../test/gpsAlarmFixture';
import { startRuntime, terminateProcess } from '../../../../test/startRuntime';
import type { AppRuntime } from '../../../core/runtime/appRuntime';
import { findAlarm, listAlarms } from '../store';
import { deleteAlarm, saveArmedAlarm } from './alarmActions';
import { getAlarmRinger } from './AlarmRinger';

const SILENT = { notificationCount: 0, isSounding: false, isVibrating: false };
const RINGING = { notificationCount: 1, isSounding: true, isVibrating: true };

let phone: FakePhone;
let runtime: AppRuntime;

function getOutputs() {
  return {
    notificationCount: phone.notifications.visibleIds.size,
    isSounding: phone.sound.loopingNames.has('alarm'),
    isVibrating: phone.vibration.isRepeating,
  };
}

async function arriveAtStop() {
  await jest.advanceTimersByTimeAsync(1000);
  await phone.emitFix(STOP);
}

async function emitNotificationEvent(type: 'press' | 'dismiss') {
  const notificationId = phone.notifications.history[0]?.id ?? '';
  await phone.notifications.events.emit({ type, notificationId });
  await jest.advanceTimersByTimeAsync(0);
}

async function relaunch() {
  terminateProcess(phone);
  phone.sound.stopSound('alarm');
  phone.vibration.cancelVibration();
  ({ runtime } = await startRuntime({ phone }));
}

const getState = () => findAlarm(runtime, 'stop')?.state;
const getPendingRouteName = () => runtime.state.getState().pendingRoute?.name;

beforeEach(async () => {
  ({ phone, runtime } = await startRuntime());
  await saveArmedAlarm(runtime, createDraft());
  phone.appLifecycle.set(false);
});

it('keeps ringing until it is dismissed', async () => {
  await arriveAtStop();

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(getOutputs()).toEqual(RINGING);
});

it('rings when its state cannot be stored', async () => {
  phone.storage.failsWrites = true;

  await arriveAtStop();

  expect(getOutputs()).toEqual(RINGING);
  expect(getState()).toBe('triggered');
});

it('plays its own sound when the notification fails', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  phone.notifications.showAlarm = () => Promise.reject(new Error('No channel'));

  await arriveAtStop();
  logError.mockRestore();

  expect(getOutputs()).toEqual({ ...RINGING, notificationCount: 0 });
});

it('rings in the open app without background permission', async () => {
  phone.permissions.statuses.backgroundLocation = 'blocked';
  phone.appLifecycle.set(true);

  await arriveAtStop();
  await jest.advanceTimersByTimeAsync(0);

  expect(getOutputs()).toEqual(RINGING);
});

it('shows no second notification when relaunched with a backlog while ringing', async () => {
  await arriveAtStop();
  phone.backgroundTracker.backlog.set('repeated', createFix(STOP));

  await relaunch();

  expect(phone.notifications.visibleIds.size).toBe(1);
});

describe('a background launch while ringing', () => {
  it('rings again after a reboot has removed the notification', async () => {
    await arriveAtStop();
    phone.notifications.visibleIds.clear();

    await relaunch();

    expect(getOutputs()).toEqual(RINGING);
  });

  it('does not ring again when the dismissal launched the process', async () => {
    await arriveAtStop();
    terminateProcess(phone);

    const launch = startRuntime({ phone });
    await emitNotificationEvent('dismiss');
    ({ runtime } = await launch);

    expect(phone.notifications.history).toHaveLength(1);
    expect(getState()).toBe('off');
  });

  it('does not ring again for an alarm that triggered hours ago', async () => {
    await arriveAtStop();
    phone.notifications.visibleIds.clear();
    await jest.advanceTimersByTimeAsync(3 * 3_600_000);

    await relaunch();

    expect(getOutputs()).toEqual(SILENT);
  });
});

describe('stopping', () => {
  it('goes silent and off when dismissed from the notification', async () => {
    await arriveAtStop();

    await emitNotificationEvent('dismiss');

    expect(getOutputs()).toEqual(SILENT);
    expect(getState()).toBe('off');
  });

  it('goes off when dismissed in a later process, although the trigger was never stored', async () => {
    phone.storage.failsWrites = true;
    await arriveAtStop();
    phone.storage.failsWrites = false;
    await relaunch();

    await emitNotificationEvent('dismiss');

    expect(getState()).toBe('off');
  });

  it('goes silent when dismissed while storage fails', async () => {
    await arriveAtStop();
    phone.storage.failsWrites = true;

    await emitNotificationEvent('dismiss');

    expect(getOutputs()).toEqual(SILENT);
  });

  it('goes silent when edited', async () => {
    await arriveAtStop();

    await saveArmedAlarm(runtime, createDraft({ placeLat: 53 }));

    expect(getOutputs()).toEqual(SILENT);
  });

  it('goes silent when deleted', async () => {
    await arriveAtStop();

    await Promise.all(listAlarms(runtime).map(alarm => deleteAlarm(runtime, alarm)));

    expect(getOutputs()).toEqual(SILENT);
  });

  it('keeps ringing for a second alarm after the first is dismissed', async () => {
    await saveArmedAlarm(runtime, createDraft({ id: 'second' }));
    await arriveAtStop();

    await emitNotificationEvent('dismiss');

    expect(getOutputs()).toEqual(RINGING);
  });

  it('stays armed when a dismissal from the earlier arming is reported late', async () => {
    await arriveAtStop();
    await saveArmedAlarm(runtime, createDraft({ placeLat: 53 }));

    await emitNotificationEvent('dismiss');

    expect(getState()).toBe('armed');
  });

  it('goes silent when all data is deleted', async () => {
    await arriveAtStop();

    await runtime.deleteAllData();

    expect(getOutputs()).toEqual(SILENT);
  });

  it('rings a new alarm after all data was deleted', async () => {
    await runtime.deleteAllData();
    await saveArmedAlarm(runtime, createDraft());

    await arriveAtStop();

    expect(getOutputs()).toEqual(RINGING);
  });

  it('ends a test when its notification is dismissed', async () => {
    await getAlarmRinger(runtime).startTest();

    await emitNotificationEvent('dismiss');

    expect(getOutputs()).toEqual(SILENT);
  });
});

describe('opening the app', () => {
  it('rings and shows the ringing screen after the process was killed while ringing', async () => {
    await arriveAtStop();
    await relaunch();

    phone.appLifecycle.set(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getOutputs()).toEqual(RINGING);
    expect(getPendingRouteName()).toBe('GpsAlarmRinging');
  });

  it('shows an alarm that was missed hours ago without playing a sound', async () => {
    await arriveAtStop();
    await jest.advanceTimersByTimeAsync(3 * 3_600_000);
    await relaunch();

    phone.appLifecycle.set(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getOutputs().isSounding).toBe(false);
    expect(getPendingRouteName()).toBe('GpsAlarmRinging');
  });

  it('shows the ringing screen on a press, although the trigger was never stored', async () => {
    phone.storage.failsWrites = true;
    await arriveAtStop();
    phone.storage.failsWrites = false;
    await relaunch();
    phone.appLifecycle.set(true);

    await emitNotificationEvent('press');

    expect(getPendingRouteName()).toBe('GpsAlarmRinging');
  });

  it('ignores a press that is reported after the dismissal', async () => {
    await arriveAtStop();
    await emitNotificationEvent('dismiss');
    phone.appLifecycle.set(true);

    await emitNotificationEvent('press');

    expect(getOutputs()).toEqual(SILENT);
    expect(getPendingRouteName()).toBeUndefined();
  });
});
