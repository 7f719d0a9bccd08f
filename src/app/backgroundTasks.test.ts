import { FakeDeviceLogServer } from '../../dev/fakes/FakeDeviceLogServer';
import { FakePhone } from '../../dev/fakes/FakePhone';
import { createDraft, getPositionSouthOfStop } from '../../test/gpsAlarmFixture';
import { startRuntime, terminateProcess } from '../../test/startRuntime';
import { getDeviceLogger } from '../features/find-device/controllers/DeviceLogger';
import { getDeviceLogStore } from '../features/find-device/store';
import { deleteAlarm, saveArmedAlarm } from '../features/gps-alarm/controllers/alarmActions';
import { findAlarm } from '../features/gps-alarm/store';
import { getSpeedometer } from '../features/speedometer/SpeedometerController';
import { getTrekRecorder } from '../features/tracks/trek/TrekRecorder';

const STEP_M = 500;
const FIXES_PER_STEP = 3;
const FIX_SPACING_M = STEP_M / FIXES_PER_STEP;
const FIX_INTERVAL_MILLIS = 60_000;
const STOP_ACTIONS = {
  trek: runtime => getTrekRecorder(runtime).stop('Ride'),
  trip: runtime => getSpeedometer(runtime).stopTrip(),
  alarm: runtime => deleteAlarm(runtime, findAlarm(runtime, 'stop')),
  log: runtime => getDeviceLogger(runtime).switchOff(),
};

let phone, server, runtime, remainingM;

async function launchApp() {
  ({ runtime } = await startRuntime({ phone, deviceLogApi: server }));
}

/** Moves towards the alarm's stop at 10 km/h. */
async function travel(stepCount) {
  for (let step = 0; step < stepCount * FIXES_PER_STEP; step += 1) {
    jest.setSystemTime(Date.now() + FIX_INTERVAL_MILLIS);
    remainingM -= FIX_SPACING_M;
    await phone.emitFix({ ...getPositionSouthOfStop(remainingM), speedMs: 2.8 });
    await jest.advanceTimersByTimeAsync(0);
  }
}

function getProgress() {
  const { trek, trip } = runtime.stores.recordings.getState();
  return {
    trek: trek?.distanceM ?? 0,
    trip: trip?.distanceM ?? 0,
    alarm: phone.notifications.history.length,
    log: getDeviceLogStore(runtime).getState().fixes.length,
  };
}

beforeEach(async () => {
  phone = new FakePhone();
  server = new FakeDeviceLogServer();
  remainingM = 10_000;
  await launchApp();
  await getTrekRecorder(runtime).start();
  await getSpeedometer(runtime).startTrip();
  await saveArmedAlarm(runtime, createDraft({ radiusM: 600 }));
  await getDeviceLogger(runtime).switchOn();
  await jest.advanceTimersByTimeAsync(0);
  await travel(3);
});

describe('after the process ends and starts again', () => {
  beforeEach(async () => {
    terminateProcess(phone);
    await travel(6);
    await launchApp();
    await travel(3);
  });

  it('includes the distance covered meanwhile in the trek', () => {
    expect(getProgress().trek).toBeCloseTo(12 * STEP_M - FIX_SPACING_M, -1);
  });

  it('continues the trip without the distance covered meanwhile', () => {
    expect(getProgress().trip).toBeCloseTo(2 * (3 * STEP_M - FIX_SPACING_M), -1);
  });

  it('uploads one fix for each 15-minute interval', () => {
    expect([...server.logs.values()].flat()).toHaveLength(3);
  });

  it('rings the alarm once at the stop', async () => {
    await travel(8);

    expect(phone.notifications.history).toMatchObject([{ channel: 'alarm' }]);
  });

  it.each(Object.keys(STOP_ACTIONS))(
    'keeps the other tasks running when the %s stops',
    async stoppedName => {
      await STOP_ACTIONS[stoppedName](runtime);
      const before = getProgress();

      await travel(8);

      const after = getProgress();
      const advancedNames = Object.keys(after).filter(name => after[name] > before[name]);
      expect(advancedNames).toEqual(Object.keys(STOP_ACTIONS).filter(name => name !== stoppedName));
    },
  );

  it('switches GPS off when every task has stopped', async () => {
    for (const stop of Object.values(STOP_ACTIONS)) {
      await stop(runtime);
    }
    await jest.advanceTimersByTimeAsync(0);

    expect([phone.backgroundTracker.config, phone.foregroundLocation.watch]).toEqual([null, null]);
  });
});

describe('Delete all data', () => {
  beforeEach(async () => {
    await travel(16);
    await phone.files.writeCacheFile('Ride.gpx', ['<gpx/>']);
    await phone.backgroundFetch.start();
    phone.backgroundTracker.backlog.set('unread', runtime.stores.location.getState().fix);
    await runtime.deleteAllData();
    await travel(1);
    await jest.advanceTimersByTimeAsync(3_600_000);
  });

  it('leaves nothing in storage or files', () => {
    expect([...phone.storage.values.keys(), ...phone.files.cacheFiles.keys()]).toEqual([]);
  });

  it('stops the tracker, and with it the geofences, and empties its queue', () => {
    expect(phone.backgroundTracker.config).toBeNull();
    expect(phone.backgroundTracker.backlog.size).toBe(0);
  });

  it('removes the notifications, the alarm sound and the background check', () => {
    expect([...phone.notifications.visibleIds, ...phone.sound.loopingNames]).toEqual([]);
    expect(phone.backgroundFetch.isScheduled).toBe(false);
  });

  it('erases the log on the server', () => {
    expect(server.logs.size).toBe(0);
  });
});
