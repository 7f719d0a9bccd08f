import { startRuntime, terminateProcess } from '../../../test/startRuntime';
import { computeRecordingDurationS } from '../../store/recordingsStore';
import { getSpeedometer } from './SpeedometerController';
import { getMeterStore, getSessionStore, getTripsStore } from './store';
import { finishTrip } from './utils/trip';

const METERS_PER_DEGREE = 111_194.93;

async function launch(options) {
  const { phone, runtime } = await startRuntime(options);
  const wait = durationS => jest.advanceTimersByTimeAsync(durationS * 1000);

  async function emitFixAt(northM, speedMs = 20, overrides = {}) {
    await wait(0);
    await phone.emitFix({ lat: 46 + northM / METERS_PER_DEGREE, lon: 8, speedMs, ...overrides });
  }

  return {
    phone,
    runtime,
    wait,
    emitFixAt,
    speedometer: getSpeedometer(runtime),
    getRecording: () => runtime.stores.recordings.getState().trip,
    getOdometerM: () => getMeterStore(runtime).getState().odometerM,
    listTrips: () => getTripsStore(runtime).getState().items,
    /** One fix a second, from `startM` inclusive. */
    async drive(startM, durationS, speedMs = 20) {
      await emitFixAt(startM, speedMs);
      for (let elapsedS = 1; elapsedS <= durationS; elapsedS += 1) {
        await wait(1);
        await emitFixAt(startM + elapsedS * speedMs, speedMs);
      }
    },
  };
}

async function launchWithTrip(options) {
  const app = await launch(options);
  await app.speedometer.startTrip();
  return app;
}

describe('a trip', () => {
  it('is stored with its distance, duration and speeds', async () => {
    const { drive, wait, getRecording, listTrips } = await launchWithTrip();
    await drive(0, 9, 20);
    await wait(1);
    await drive(210, 10, 30);

    await getRecording().stop();

    expect(listTrips()).toMatchObject([
      {
        state: 'finished',
        distanceM: expect.closeTo(510),
        durationS: 20,
        maxSpeedMs: 30,
        avgSpeedMs: expect.closeTo(25.5),
      },
    ]);
  });

  it('turns GPS off and leaves Home when it stops', async () => {
    const { phone, wait, getRecording } = await launchWithTrip();

    await getRecording().stop();
    await wait(0);

    expect(getRecording()).toBeNull();
    expect(phone.foregroundLocation.watch).toBeNull();
  });

  it('requests a fix every second in the balanced battery mode', async () => {
    const { phone, wait } = await launchWithTrip({ settings: { batteryMode: 'balanced' } });
    await wait(0);

    expect(phone.foregroundLocation.watch.rate).toEqual({
      intervalMillis: 1000,
      distanceFilterM: 0,
    });
  });

  it('continues after the process ends, without the distance and time in between', async () => {
    const { phone, drive } = await launchWithTrip();
    await drive(0, 10);
    const relaunchMillis = Date.now() + 300_000;
    terminateProcess(phone);
    jest.setSystemTime(relaunchMillis);

    const relaunched = await launch({ phone });
    await relaunched.drive(5000, 5);

    expect(relaunched.getRecording().distanceM).toBeCloseTo(300);
    expect(computeRecordingDurationS(relaunched.getRecording(), Date.now())).toBe(15);
  });

  it('omits the distance and time spent in the background', async () => {
    const { phone, drive, wait, getRecording } = await launchWithTrip();
    await drive(0, 10);
    phone.appLifecycle.set(false);
    await wait(90);
    phone.appLifecycle.set(true);
    await drive(2000, 5);

    expect(getRecording().distanceM).toBeCloseTo(300);
    expect(computeRecordingDurationS(getRecording(), Date.now())).toBe(15);
  });

  it('does not bridge time in the background from a cached fix', async () => {
    const { phone, drive, emitFixAt, wait, getRecording } = await launchWithTrip();
    await drive(0, 10);
    phone.appLifecycle.set(false);
    await wait(90);
    phone.appLifecycle.set(true);
    await emitFixAt(200, 20, { timestampMillis: Date.now() - 90_000 });
    await emitFixAt(2000);

    expect(getRecording().distanceM).toBeCloseTo(200);
  });

  it.each([
    [90, 2001.5],
    [1800, 2001.5],
    [1801, 0],
  ])('after a signal gap of %d s gains %d m', async (gapS, expectedM) => {
    const { emitFixAt, wait, getRecording } = await launchWithTrip();
    await emitFixAt(0);
    await wait(gapS);
    await emitFixAt(2001.5);

    expect(getRecording().distanceM).toBeCloseTo(expectedM, 1);
  });

  it('takes no maximum from a position outlier without a reported speed', async () => {
    const { speedometer, emitFixAt, wait, listTrips } = await launchWithTrip();
    for (const northM of [0, 30, 60, 900, 120, 150]) {
      await emitFixAt(northM, null);
      await wait(1);
    }

    await speedometer.stopTrip();

    expect(listTrips()[0].maxSpeedMs).toBeCloseTo(30);
  });

  it('keeps recording when it cannot be stored', async () => {
    const { phone, speedometer, drive, getRecording } = await launchWithTrip();
    await drive(0, 10);
    phone.storage.failsWrites = true;

    await speedometer.stopTrip();

    expect(getRecording().distanceM).toBeCloseTo(200);
  });

  it('is stored once when Stop is pressed twice', async () => {
    const { speedometer, listTrips } = await launchWithTrip();

    await Promise.all([speedometer.stopTrip(), speedometer.stopTrip()]);

    expect(listTrips()).toHaveLength(1);
  });

  it('stays stopped when the process ends between the two writes of Stop', async () => {
    const { phone, runtime } = await launchWithTrip();
    await getTripsStore(runtime).put(
      finishTrip(getMeterStore(runtime).getState().trip, new Date()),
    );
    terminateProcess(phone);

    expect((await launch({ phone })).getRecording()).toBeNull();
  });

  it('ends when all data is deleted', async () => {
    const { phone, runtime, drive, wait, getRecording } = await launchWithTrip();
    await drive(0, 10);

    await runtime.deleteAllData();
    await wait(0);

    expect(getRecording()).toBeNull();
    expect(phone.foregroundLocation.watch).toBeNull();
  });
});

describe('the display', () => {
  it('stays on while a trip records behind another screen', async () => {
    const { phone } = await launchWithTrip();

    expect(phone.keepAwake.holderCount).toBe(1);
  });

  it('is released when the trip stops', async () => {
    const { phone, speedometer } = await launchWithTrip();

    await speedometer.stopTrip();

    expect(phone.keepAwake.holderCount).toBe(0);
  });

  it('is released in the background', async () => {
    const { phone } = await launchWithTrip();

    phone.appLifecycle.set(false);

    expect(phone.keepAwake.holderCount).toBe(0);
  });
});

describe('the odometer', () => {
  it('survives the end of the process', async () => {
    const { phone, speedometer, drive } = await launch();
    speedometer.attachScreen();
    await drive(0, 10);
    terminateProcess(phone);

    expect((await launch({ phone })).getOdometerM()).toBeCloseTo(200);
  });

  it('omits the way travelled while the screen was closed', async () => {
    const { speedometer, drive, wait, getOdometerM } = await launch();
    const detachScreen = speedometer.attachScreen();
    await drive(0, 10);
    detachScreen();
    await wait(90);
    speedometer.attachScreen();
    await drive(2000, 5);

    expect(getOdometerM()).toBeCloseTo(300);
  });

  it('resets without changing the running trip', async () => {
    const { speedometer, drive, getRecording } = await launchWithTrip();
    await drive(0, 10);

    await speedometer.resetOdometer();

    expect(getRecording().distanceM).toBeCloseTo(200);
  });
});

describe('the speed warning', () => {
  async function launchWithLimit() {
    const app = await launchWithTrip();
    await app.runtime.stores.speedSettings.update({ limitMs: 15 });
    return app;
  }

  it('sounds once while the speed stays over the limit', async () => {
    const { phone, drive } = await launchWithLimit();

    await drive(0, 10);

    expect(phone.sound.playedNames).toEqual(['overSpeed']);
  });

  it('sounds again after re-arming', async () => {
    const { phone, drive } = await launchWithLimit();

    await drive(0, 3, 20);
    await drive(60, 1, 14);
    await drive(74, 3, 20);

    expect(phone.sound.playedNames).toEqual(['overSpeed', 'overSpeed']);
  });

  it('explains itself while another screen is open', async () => {
    const { runtime, drive } = await launchWithLimit();

    await drive(0, 2);

    expect(runtime.stores.toasts.getState().toast.message).toBe('You are over your speed limit');
  });

  it('ends when the signal is lost', async () => {
    const { runtime, drive, wait } = await launchWithLimit();
    await drive(0, 3);

    await wait(15);

    expect(getSessionStore(runtime).getState().overSpeed.isActive).toBe(false);
  });
});
