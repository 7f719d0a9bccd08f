import { startRuntime, terminateProcess } from '../../../test/startRuntime';
import { HIGH_RATE } from '../../core/location/locationPlan';

const EMPTY_SNAPSHOT = {
  version: 1,
  speed: null,
  heading: null,
  altitude: null,
  position: null,
  weather: null,
};

function readLatestSnapshot(phone) {
  return JSON.parse(phone.watch.snapshotsJson.at(-1));
}

/** Starts the app with location running and the first send interval over. */
async function startMeasuring(background) {
  const { phone, runtime } = await startRuntime();
  runtime.location.register({ ...HIGH_RATE, background });
  await jest.advanceTimersByTimeAsync(1000);
  phone.watch.snapshotsJson.length = 0;
  return { phone, runtime };
}

it('starts no location source or sensor', async () => {
  const { phone } = await startRuntime();

  expect(phone.foregroundLocation.watch).toBeNull();
  expect(phone.backgroundTracker.config).toBeNull();
  expect(phone.sensors.subscriptions.size).toBe(0);
});

it('sends the first and the last of a burst of fixes', async () => {
  const { phone } = await startMeasuring();

  for (const speedMs of [5, 10, 15, 20]) {
    await phone.emitFix({ speedMs });
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.watch.snapshotsJson.map(json => JSON.parse(json).speed.value)).toEqual(['18', '72']);
});

it('sends fixes during a background recording', async () => {
  const { phone } = await startMeasuring({ label: 'Trek', isContinuous: true });
  phone.appLifecycle.set(false);
  await jest.advanceTimersByTimeAsync(1000);

  await phone.emitFix({ altitudeM: 1250 });

  expect(readLatestSnapshot(phone).altitude.value).toBe('1,250');
});

it('sends a new heading', async () => {
  const { phone, runtime } = await startMeasuring();

  runtime.stores.heading.setState({
    heading: { magneticDeg: 270, accuracy: 'high', timestampMillis: Date.now() },
  });

  expect(readLatestSnapshot(phone).heading.value).toBe('270°');
});

it('sends the same fix again when the units change', async () => {
  const { phone, runtime } = await startMeasuring();
  await phone.emitFix({ speedMs: 10 });

  await runtime.stores.settings.update({ units: 'imperial' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(readLatestSnapshot(phone).speed).toMatchObject({ value: '22', unit: 'mph' });
});

it('sends a new speed limit', async () => {
  const { phone, runtime } = await startMeasuring();
  await phone.emitFix({ speedMs: 10 });

  await runtime.stores.speedSettings.update({ limitMs: 25 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(readLatestSnapshot(phone).speed.limit.value).toBe('90');
});

it('sends a new forecast', async () => {
  const { phone, runtime } = await startMeasuring();

  await runtime.stores.weather.update({
    cache: {
      fetchedAt: new Date().toISOString(),
      current: { tempC: 7, code: 45, isDay: true },
      hourly: [],
      alerts: [],
    },
  });

  expect(readLatestSnapshot(phone).weather).toMatchObject({ value: '7', detail: 'Fog' });
});

it('sends nothing for a change that the watch does not show', async () => {
  const { phone, runtime } = await startMeasuring();

  await runtime.stores.settings.update({ batteryMode: 'balanced' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.watch.snapshotsJson).toEqual([]);
});

it('repeats the snapshot when the app returns to the foreground', async () => {
  const { phone } = await startMeasuring();

  phone.appLifecycle.set(false);
  phone.appLifecycle.set(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.watch.snapshotsJson).toHaveLength(1);
});

it('retries a failed snapshot at the next store change', async () => {
  const { phone, runtime } = await startMeasuring();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(phone.watch, 'sendSnapshot').mockRejectedValueOnce(new Error('Data Layer failure'));
  await phone.emitFix({ speedMs: 10 });

  await runtime.stores.settings.update({ batteryMode: 'balanced' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(readLatestSnapshot(phone).speed.value).toBe('36');
  warn.mockRestore();
});

it('keeps the last reading and its time after a restart', async () => {
  const { phone } = await startMeasuring();
  const timestampMillis = Date.now();
  await phone.emitFix({ altitudeM: 320, timestampMillis });
  await jest.advanceTimersByTimeAsync(5000);
  terminateProcess(phone);
  phone.watch.snapshotsJson.length = 0;

  await startRuntime({ phone });

  expect(readLatestSnapshot(phone).altitude).toMatchObject({ value: '320', timestampMillis });
});

describe('Delete all data', () => {
  async function measureAndDelete() {
    const { phone, runtime } = await startMeasuring();
    await phone.emitFix({ speedMs: 10 });
    runtime.stores.heading.setState({
      heading: { magneticDeg: 90, accuracy: 'high', timestampMillis: Date.now() },
    });
    await runtime.deleteAllData();
    return phone;
  }

  it('sends an empty snapshot at once', async () => {
    const phone = await measureAndDelete();

    expect(readLatestSnapshot(phone)).toEqual(EMPTY_SNAPSHOT);
  });

  it('leaves no reading in storage', async () => {
    const phone = await measureAndDelete();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await phone.storage.getAllKeys()).not.toContain('watchReadings');
  });
});
