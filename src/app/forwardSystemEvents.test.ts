import { createFakeServerServices } from '../../dev/fakes/createFakeServerServices';
import { createFix } from '../../dev/fakes/fakeLocation';
import { FakePhone } from '../../dev/fakes/FakePhone';
import { createAppRuntime } from './createAppRuntime';
import { FEATURES } from './features';

jest.mock('./features', () => ({ FEATURES: [] }));

const PRESS = { type: 'press', notificationId: 'rain' } as const;

let phone;
let calls;

const launchProcess = () => createAppRuntime({ ...phone, ...createFakeServerServices() });
const createHook = name => async () => calls.push(name);

beforeEach(() => {
  phone = new FakePhone();
  phone.appLifecycle.value = false;
  calls = [];
  FEATURES.splice(0, Infinity, {
    tools: [],
    routes: {},
    start: createHook('start'),
    onReady: createHook('ready'),
    onNotificationEvent: createHook('notification'),
    onBackgroundFetch: createHook('fetch'),
  });
});

it('delivers the notification event that launched the process between start and onReady', async () => {
  launchProcess();

  await phone.notifications.events.emit(PRESS);
  await jest.advanceTimersByTimeAsync(0);

  expect(calls).toEqual(['start', 'notification', 'ready']);
});

it('runs the background fetch that launched the process before the task ends', async () => {
  phone.backgroundFetch.isScheduled = true;
  launchProcess();

  await phone.backgroundFetch.runTask();

  expect(calls).toContain('fetch');
});

it.each([
  ['notification', () => phone.notifications.events.emit(PRESS)],
  ['tracker', () => phone.backgroundTracker.recordFix(createFix())],
])('retries a start that storage failed on a %s event', async (_, emitEvent) => {
  phone.storage.failsReads = true;
  const runtime = launchProcess();
  await jest.advanceTimersByTimeAsync(0);
  phone.storage.failsReads = false;

  await emitEvent();

  expect(runtime.state.getState().status).toBe('ready');
});
