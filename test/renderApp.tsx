import { act, render, screen, userEvent } from '@testing-library/react-native';

import type { FakePhone } from '../dev/fakes/FakePhone';
import { App } from '../src/app/App';
import type { AppRuntime } from '../src/core/runtime/appRuntime';
import type { Fix } from '../src/shared/types/geo';
import type { RouteName } from '../src/shared/types/navigation';
import { type RuntimeOptions, startRuntime, terminateProcess } from './startRuntime';

type RenderOptions = RuntimeOptions & {
  /** Opens above Home. */
  route?: RouteName;
  params?: object;
  /** Runs after the runtime has started and before the first render. */
  seed?(runtime: AppRuntime): Promise<unknown>;
};

/** Enough for a sheet to open or close. */
export const ANIMATION_MILLIS = 500;

export async function advanceTimers(millis: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(millis));
}

/** Runs an event from outside the screens, such as a sensor reading, and renders its result. */
export async function runEvent(event: () => unknown): Promise<void> {
  await act(async () => {
    await event();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function renderApp({ route, params, seed, ...runtimeOptions }: RenderOptions = {}) {
  const { phone, runtime } = await startRuntime(runtimeOptions);
  await seed?.(runtime);
  const initialState =
    route && route !== 'Home' ? { routes: [{ name: 'Home' }, { name: route, params }] } : undefined;
  render(<App runtime={runtime} initialNavigationState={initialState} />);
  await advanceTimers(0);
  return {
    phone,
    runtime,
    user: userEvent.setup({ advanceTimers }),
    emitFix: (fix?: Partial<Fix>) => runEvent(() => phone.emitFix(fix)),
  };
}

/** Unmounts the screens and ends the process. Relaunch with `renderApp({ phone })`. */
export async function terminateApp(phone: FakePhone): Promise<void> {
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  terminateProcess(phone);
}
