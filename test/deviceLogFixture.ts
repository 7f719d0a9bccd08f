import { FakeDeviceLogServer, FIRST_CODE } from '../dev/fakes/FakeDeviceLogServer';
import { FakePhone } from '../dev/fakes/FakePhone';
import { getDeviceLogger } from '../src/features/find-device/controllers/DeviceLogger';
import { getDeviceLogStore } from '../src/features/find-device/store';
import { startRuntime } from './startRuntime';

export const MINUTE_MILLIS = 60_000;
export const INTERVAL_MILLIS = 15 * MINUTE_MILLIS;

/** Both are replaced before each test. */
export let phone: FakePhone;
export let server: FakeDeviceLogServer;

beforeEach(() => {
  phone = new FakePhone();
  server = new FakeDeviceLogServer();
});

export const advanceTime = (millis: number) => jest.advanceTimersByTimeAsync(millis);
export const listServerLats = (code = FIRST_CODE) => server.logs.get(code)?.map(fix => fix.lat);

export async function launchApp() {
  const { runtime } = await startRuntime({ phone, deviceLogApi: server });
  const log = getDeviceLogStore(runtime);
  return { runtime, log, listLocalLats: () => log.getState().fixes.map(fix => fix.lat) };
}

export async function startLogging() {
  const app = await launchApp();
  await getDeviceLogger(app.runtime).switchOn();
  await advanceTime(0);
  return app;
}

/** Emits a fix at each latitude, one interval apart, without running the timers in between. */
export async function logFixes(...lats: number[]) {
  for (const lat of lats) {
    jest.setSystemTime(Date.now() + INTERVAL_MILLIS);
    await phone.emitFix({ lat });
    await advanceTime(0);
  }
}

export async function setOnline(isOnline: boolean) {
  server.failure = isOnline ? null : 'unreachable';
  phone.connectivity.set(isOnline);
  await advanceTime(0);
}
