import type { AppRuntime, RouteRequest } from '../../src/core/runtime/appRuntime';
import type { ServerServices } from '../../src/shared/services/appServices';
import type { FakePhone } from '../fakes/FakePhone';
import type { Simulator } from '../preview/Simulator';

/** What `npm run screenshots` does before it takes the picture. `press` and `fill` match accessible names. */
export type ScreenshotStep =
  | { press: string }
  | { fill: string; text: string }
  | { tapAt: [x: number, y: number]; holdMillis?: number }
  | { waitForText: string }
  | { waitMillis: number }
  | { scrollBy: number };

/** A state of the app, opened with `?scenario=<file name>/<key>`. It runs on fakes and an empty, onboarded phone. */
export type Scenario = {
  /** The screens above Home. */
  routes?: RouteRequest[];
  /** Runs before the app starts. It may return replacements for the fake server services. */
  configure?(phone: FakePhone, simulator: Simulator): Partial<ServerServices> | void;
  /** Runs after the app has started and before the first render. */
  seed?(runtime: AppRuntime, phone: FakePhone, simulator: Simulator): Promise<unknown>;
  steps?: ScreenshotStep[];
};

export type ScenarioModule = {
  scenarios: Record<string, Scenario>;
  /** Adds the feature's sample data to `?scenario=demo`. */
  seedDemo?: Scenario['seed'];
};
