import { createFix } from '../../../dev/fakes/fakeLocation';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import { Persistence } from '../../shared/storage/persistence';
import { createStores } from '../../store/createStores';
import { createToastStore } from '../../store/toastStore';
import { LocationManager } from './LocationManager';
import { BALANCED_RATE, HIGH_RATE } from './locationPlan';

const TREK = { ...HIGH_RATE, background: { label: 'Trek', isContinuous: true } };
const LOG = {
  intervalMillis: 900_000,
  distanceFilterM: 0,
  background: { label: 'Log', isContinuous: false },
};

const settle = () => jest.advanceTimersByTimeAsync(0);

async function createManager(phone = new FakePhone()) {
  const stores = createStores(
    new Persistence(phone.storage, () => undefined),
    phone.deviceInfo,
    createToastStore(),
  );
  phone.appLifecycle.subscribe(isForeground => stores.device.setState({ isForeground }));
  const manager = new LocationManager(phone, stores);
  await manager.refreshAccess();
  return { manager, phone, stores };
}

async function startManager(requests, phone) {
  const context = await createManager(phone);
  const registrations = requests.map(request => context.manager.register(request));
  context.manager.start();
  await settle();
  return { ...context, registrations };
}

describe('sources', () => {
  it('runs the watcher at the fastest requested rate', async () => {
    const { phone } = await startManager([BALANCED_RATE, HIGH_RATE]);

    expect(phone.foregroundLocation.watch.rate).toEqual({
      intervalMillis: 1000,
      distanceFilterM: 0,
    });
  });

  it('stops the watcher when the last request is released', async () => {
    const { phone, registrations } = await startManager([HIGH_RATE]);

    registrations[0].release();
    await settle();

    expect(phone.foregroundLocation.watch).toBeNull();
  });

  it('stops the watcher in the background', async () => {
    const { phone } = await startManager([HIGH_RATE]);

    phone.appLifecycle.set(false);
    await settle();

    expect(phone.foregroundLocation.watch).toBeNull();
  });

  it('serves a screen and a background task from the tracker alone', async () => {
    const { phone } = await startManager([HIGH_RATE, LOG]);

    expect(phone.foregroundLocation.watch).toBeNull();
    expect(phone.backgroundTracker.config).toMatchObject({
      intervalMillis: 1000,
      isContinuous: true,
    });
  });

  it('slows the tracker to the task’s rate in the background', async () => {
    const { phone } = await startManager([HIGH_RATE, LOG]);

    phone.appLifecycle.set(false);
    await settle();

    expect(phone.backgroundTracker.config).toMatchObject({
      intervalMillis: 900_000,
      isContinuous: false,
    });
  });

  it('serves a background task from the watcher without background permission', async () => {
    const phone = new FakePhone();
    phone.permissions.statuses.backgroundLocation = 'blocked';

    await startManager([TREK], phone);

    expect(phone.backgroundTracker.config).toBeNull();
    expect(phone.foregroundLocation.watch).not.toBeNull();
  });

  it('falls back to the watcher and tells the user when the tracker cannot start', async () => {
    const phone = new FakePhone();
    phone.backgroundTracker.failsToStart = true;

    const { stores } = await startManager([TREK], phone);

    expect(phone.foregroundLocation.watch).not.toBeNull();
    expect(stores.toasts.getState().toast.message).toMatch(/Background location could not start/);
  });

  it('leaves a running tracker on when reconfiguring it fails in the background', async () => {
    const { phone } = await startManager([HIGH_RATE, LOG]);
    phone.backgroundTracker.failsToStart = true;

    phone.appLifecycle.set(false);
    await settle();

    expect(phone.backgroundTracker.config).not.toBeNull();
  });

  it('starts the tracker when the precision check fails', async () => {
    const phone = new FakePhone();
    phone.permissions.checkPreciseLocation = () => Promise.reject(new Error('Check failed'));

    await startManager([TREK], phone);

    expect(phone.backgroundTracker.config).not.toBeNull();
  });

  it('starts the watcher when permission was granted in the system settings', async () => {
    const phone = new FakePhone();
    phone.permissions.setAll('blocked');
    await startManager([HIGH_RATE], phone);

    phone.appLifecycle.set(false);
    phone.permissions.setAll('granted');
    phone.appLifecycle.set(true);
    await settle();

    expect(phone.foregroundLocation.watch).not.toBeNull();
  });

  it('starts the watcher when location is switched on without leaving the app', async () => {
    const phone = new FakePhone();
    phone.permissions.isLocationEnabled = false;
    await startManager([HIGH_RATE], phone);

    phone.permissions.isLocationEnabled = true;
    await jest.advanceTimersByTimeAsync(3000);

    expect(phone.foregroundLocation.watch).not.toBeNull();
  });
});

describe('launch', () => {
  async function createTrackingPhone(latitudes) {
    const phone = new FakePhone();
    await phone.backgroundTracker.start({
      ...HIGH_RATE,
      isContinuous: true,
      geofences: [],
      notificationText: '',
    });
    for (const lat of latitudes) {
      await phone.emitFix({ lat });
    }
    return phone;
  }

  it('leaves the tracker running until the saved tasks have registered', async () => {
    const { phone } = await createManager(await createTrackingPhone([]));

    await settle();

    expect(phone.backgroundTracker.config).not.toBeNull();
  });

  it('stops a tracker that no saved task needs', async () => {
    const { phone } = await startManager([], await createTrackingPhone([]));

    expect(phone.backgroundTracker.config).toBeNull();
  });

  it('replays the backlog before a live fix that arrived during start-up', async () => {
    const { manager, phone } = await createManager(await createTrackingPhone([1, 2]));
    const deliveries = [];
    phone.backgroundTracker.listener.onFix({ id: 'live', fix: createFix({ lat: 3 }) });

    manager.register({
      ...TREK,
      onFix: (fix, { isReplay }) => deliveries.push([fix.lat, isReplay]),
    });
    manager.start();
    await settle();

    expect(deliveries).toEqual([
      [1, true],
      [2, true],
      [3, false],
    ]);
  });

  it('replays a backlog of several pages', async () => {
    const onFix = jest.fn();

    await startManager([{ ...TREK, onFix }], await createTrackingPhone(Array(1200).fill(1)));

    expect(onFix).toHaveBeenCalledTimes(1200);
  });

  it('does not replay to a foreground request', async () => {
    const onFix = jest.fn();

    await startManager([TREK, { ...HIGH_RATE, onFix }], await createTrackingPhone([1]));

    expect(onFix).not.toHaveBeenCalled();
  });

  it('keeps only the backlog rows that the app failed to store', async () => {
    const { phone } = await startManager(
      [{ ...TREK, onFix: async fix => fix.lat !== 2 }],
      await createTrackingPhone([1, 2, 3]),
    );

    expect([...phone.backgroundTracker.backlog.values()].map(fix => fix.lat)).toEqual([2]);
  });
});

describe('the latest fix', () => {
  it('becomes stale after 15 s without a newer one', async () => {
    const { phone, stores } = await startManager([HIGH_RATE]);
    await phone.emitFix();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(stores.location.getState().isStale).toBe(true);
  });

  it('is stale when the system answers from its cache', async () => {
    const { phone, stores } = await startManager([HIGH_RATE]);

    await phone.emitFix({ timestampMillis: Date.now() - 600_000 });

    expect(stores.location.getState().isStale).toBe(true);
  });

  it('becomes stale although its timestamp is in the future', async () => {
    const { phone, stores } = await startManager([HIGH_RATE]);
    await phone.emitFix({ timestampMillis: Date.now() + 600_000 });

    await jest.advanceTimersByTimeAsync(15_000);

    expect(stores.location.getState().isStale).toBe(true);
  });

  it('is live while fixes arrive, although the phone’s clock is wrong', async () => {
    const { phone, stores } = await startManager([HIGH_RATE]);

    await phone.emitFix({ timestampMillis: Date.now() - 600_000 });
    await phone.emitFix({ timestampMillis: Date.now() - 599_000 });

    expect(stores.location.getState().isStale).toBe(false);
  });

  it('gets a missing speed from distance and time', async () => {
    const { phone, stores } = await startManager([HIGH_RATE]);

    await phone.emitFix({ lat: 46, lon: 8, speedMs: null });
    await phone.emitFix({
      lat: 46.001,
      lon: 8,
      speedMs: null,
      timestampMillis: Date.now() + 10_000,
    });

    expect(stores.location.getState().fix.speedMs).toBeCloseTo(11.12, 2);
  });
});
