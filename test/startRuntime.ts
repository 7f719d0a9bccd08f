import { createFakeServerServices } from '../dev/fakes/createFakeServerServices';
import { FakePhone } from '../dev/fakes/FakePhone';
import { createAppRuntime } from '../src/app/createAppRuntime';
import type { AppRuntime } from '../src/core/runtime/appRuntime';
import type { ServerServices } from '../src/shared/services/appServices';
import type { Settings } from '../src/store/settingsStore';

export type RuntimeOptions = Partial<ServerServices> & {
  phone?: FakePhone;
  settings?: Partial<Settings>;
};

/** Starts the app without screens, as a background launch does, on an onboarded fake phone. */
export async function startRuntime({
  phone = new FakePhone(),
  settings,
  ...serverServices
}: RuntimeOptions = {}): Promise<{
  phone: FakePhone;
  runtime: AppRuntime;
}> {
  const runtime = createAppRuntime({ ...phone, ...createFakeServerServices(), ...serverServices });
  await runtime.ready;
  await runtime.stores.settings.update({ isOnboarded: true, ...settings });
  await jest.advanceTimersByTimeAsync(0);
  return { phone, runtime };
}

/** Ends the process without any clean-up. Start it again by passing the same phone. */
export function terminateProcess(phone: FakePhone): void {
  const nowMillis = Date.now();
  phone.terminateProcess();
  // Clearing the timers also resets the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(nowMillis);
}
