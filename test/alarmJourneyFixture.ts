import type { FakePhone } from '../dev/fakes/FakePhone';
import type { AppRuntime } from '../src/core/runtime/appRuntime';
import { saveArmedAlarm } from '../src/features/gps-alarm/controllers/alarmActions';
import { type AlarmDraft, findAlarm } from '../src/features/gps-alarm/store';
import type { Fix } from '../src/shared/types/geo';
import { createDraft, getPositionSouthOfStop } from './gpsAlarmFixture';
import { startRuntime, terminateProcess } from './startRuntime';

/** Both are replaced before each test. */
export let phone: FakePhone;
export let runtime: AppRuntime;

export async function armInBackground(overrides?: Partial<AlarmDraft>) {
  await saveArmedAlarm(runtime, createDraft(overrides));
  phone.appLifecycle.set(false);
  await jest.advanceTimersByTimeAsync(0);
}

export async function travelTo(
  distanceM: number,
  overrides?: Partial<Fix>,
  durationMillis = 30_000,
) {
  await jest.advanceTimersByTimeAsync(durationMillis);
  await phone.emitFix({ ...getPositionSouthOfStop(distanceM), ...overrides });
}

export async function relaunch() {
  terminateProcess(phone);
  ({ runtime } = await startRuntime({ phone }));
}

export function getGeofenceId(radiusM = 500) {
  return phone.backgroundTracker.config?.geofences.find(item => item.radiusM === radiusM)?.id ?? '';
}

export const getState = (id = 'stop') => findAlarm(runtime, id)?.state;
export const listRungLabels = () => phone.notifications.history.map(({ title }) => title);

beforeEach(async () => {
  ({ phone, runtime } = await startRuntime());
});
