import { FIRST_CODE } from '../../../../dev/fakes/FakeDeviceLogServer';
import { createFix } from '../../../../dev/fakes/fakeLocation';
import {
  advanceTime,
  INTERVAL_MILLIS,
  launchApp,
  listServerLats,
  logFixes,
  MINUTE_MILLIS,
  phone,
  server,
  startLogging,
} from '../../../../test/deviceLogFixture';
import { terminateProcess } from '../../../../test/startRuntime';
import { HIGH_RATE } from '../../../core/location/locationPlan';
import { getDeviceLogger } from './DeviceLogger';

describe('logging', () => {
  it('contacts no server and starts no tracker before it is switched on', async () => {
    await launchApp();

    expect([server.requestCount, phone.backgroundTracker.config]).toEqual([0, null]);
  });

  it('ignores a cached fix from before logging was switched on', async () => {
    const { listLocalLats } = await startLogging();

    await phone.emitFix({ timestampMillis: Date.now() - 60 * MINUTE_MILLIS });

    expect(listLocalLats()).toEqual([]);
  });

  it('uploads the position with its accuracy, battery level and time', async () => {
    jest.setSystemTime(Date.parse('2027-01-10T12:00:00Z'));
    await startLogging();

    await phone.emitFix({
      lat: 60,
      lon: 25,
      accuracyM: 1200,
      timestampMillis: Date.UTC(2027, 0, 10, 12),
    });
    await advanceTime(0);

    expect(server.logs.get(FIRST_CODE)).toEqual([
      { lat: 60, lon: 25, accM: 1200, batteryPct: 78, time: '2027-01-10T12:00:00.000Z' },
    ]);
  });

  it('logs a fix whose battery level cannot be read', async () => {
    phone.battery.getBatteryPct = () => Promise.reject(new Error('No battery service'));
    await startLogging();

    await logFixes(1);

    expect(server.logs.get(FIRST_CODE)).toMatchObject([{ lat: 1, batteryPct: null }]);
  });

  it('logs one fix per interval, however many arrive', async () => {
    const { listLocalLats } = await startLogging();

    for (let minute = 0; minute <= 40; minute += 1) {
      await phone.emitFix({ lat: minute });
      await advanceTime(MINUTE_MILLIS);
    }

    expect(listLocalLats()).toEqual([30, 15, 0]);
  });

  it('logs a periodic fix that arrives a little early', async () => {
    const { listLocalLats } = await startLogging();
    await logFixes(1);

    await phone.emitFix({ lat: 2, timestampMillis: Date.now() + INTERVAL_MILLIS - 20_000 });

    expect(listLocalLats()).toEqual([2, 1]);
  });

  it('keeps logging after the clock is set back', async () => {
    const { listLocalLats } = await startLogging();
    await logFixes(1);

    jest.setSystemTime(Date.now() - 24 * 60 * MINUTE_MILLIS);
    await logFixes(2);

    expect(listLocalLats()).toEqual([2, 1]);
  });

  it('runs the tracker at the chosen interval, under its own name', async () => {
    const { log } = await startLogging();

    await log.update({ intervalMin: 60 });
    await advanceTime(0);

    expect(phone.backgroundTracker.config).toMatchObject({
      intervalMillis: 3_600_000,
      isContinuous: false,
      notificationText: 'Active: Find Device',
    });
  });

  it('stops the tracker when it is switched off', async () => {
    const { runtime } = await startLogging();

    await getDeviceLogger(runtime).switchOff();
    await advanceTime(0);

    expect(phone.backgroundTracker.config).toBeNull();
  });

  it('stays off when the choice cannot be stored', async () => {
    phone.storage.failsWrites = true;

    const { log } = await startLogging();

    expect(log.getState().isEnabled).toBe(false);
  });

  it('leaves a fix that it could not store in the backlog of the tracker', async () => {
    await startLogging();
    phone.storage.failsWrites = true;

    await logFixes(1);

    expect(phone.backgroundTracker.backlog.size).toBe(1);
  });
});

describe('in the background', () => {
  async function terminateWhileLogging() {
    await startLogging();
    terminateProcess(phone);
    phone.appLifecycle.set(false);
  }

  /** Resolves when the system may suspend the process, to the milliseconds that this took. */
  async function measureWakeUp(wakeUp: () => Promise<unknown> | undefined) {
    const startMillis = Date.now();
    let endMillis: number | null = null;
    wakeUp()?.then(() => (endMillis = Date.now()));
    await advanceTime(0);
    while (endMillis === null) {
      await advanceTime(100);
    }
    return endMillis - startMillis;
  }

  it('resumes after a reboot', async () => {
    await terminateWhileLogging();
    phone.backgroundTracker.config = null;
    await launchApp();

    await logFixes(1);

    expect(listServerLats()).toEqual([1]);
  });

  it('keeps a launched process awake until the fix that launched it is uploaded', async () => {
    await terminateWhileLogging();
    const fix = createFix({ lat: 1 });
    await phone.backgroundTracker.recordFix(fix);
    server.delayMillis = 2000;
    await launchApp();

    await measureWakeUp(() => phone.backgroundTracker.listener?.onFix({ id: '0', fix }));

    expect(listServerLats()).toEqual([1]);
  });

  it('delays no other location consumer during an upload', async () => {
    const { runtime } = await startLogging();
    const onFix = jest.fn();
    runtime.location.register({
      ...HIGH_RATE,
      background: { label: 'Trek', isContinuous: true },
      onFix,
    });
    phone.appLifecycle.set(false);
    server.delayMillis = Infinity;

    [1, 2, 3].forEach(lat => phone.emitFix({ lat }));
    await advanceTime(0);

    expect(onFix).toHaveBeenCalledTimes(3);
  });

  it('does not wait for the upload while the app is open', async () => {
    await startLogging();
    server.delayMillis = Infinity;

    expect(await measureWakeUp(() => phone.emitFix())).toBe(0);
  });

  it('tries to upload although the last known state is offline', async () => {
    await startLogging();
    phone.connectivity.set(false);
    phone.appLifecycle.set(false);

    await logFixes(1);

    expect(listServerLats()).toEqual([1]);
  });

  it('logs the backlog at the interval, with no battery level for old fixes', async () => {
    await terminateWhileLogging();
    for (let minute = 0; minute <= 15; minute += 5) {
      await phone.backgroundTracker.recordFix(createFix({ lat: minute }));
      await advanceTime(5 * MINUTE_MILLIS);
    }

    await launchApp();

    expect(server.logs.get(FIRST_CODE)).toMatchObject([
      { lat: 15, batteryPct: null },
      { lat: 0, batteryPct: null },
    ]);
  });

  it('ignores backlog fixes from before logging was switched on', async () => {
    await terminateWhileLogging();
    await phone.backgroundTracker.recordFix(
      createFix({ timestampMillis: Date.now() - MINUTE_MILLIS }),
    );

    await launchApp();

    expect(listServerLats()).toEqual([]);
  });
});
