import { createAppRuntime } from '../../src/app/createAppRuntime';
import { createServerServices } from '../../src/app/createServerServices';
import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import { createFakeServerServices } from '../fakes/createFakeServerServices';
import type { FakePhone } from '../fakes/FakePhone';
import type { Scenario } from '../scenarios/scenario';
import { createPreviewPhone, restoreInstallation } from './createPreviewPhone';
import { loadScenario } from './loadScenario';
import { Simulator } from './Simulator';

const DEFAULT_API_URL = import.meta.env.VITE_API_URL ?? 'http://localhost:8000';

export type Preview = {
  phone: FakePhone;
  simulator: Simulator;
  runtime: AppRuntime;
  scenario: Scenario;
};

/** Without a scenario, and for `demo`, the app uses the real server at `?api=`. Other scenarios use fakes. */
export async function startPreview(query: URLSearchParams): Promise<Preview> {
  const scenarioName = query.get('scenario');
  const scenario = scenarioName === null ? {} : await loadScenario(scenarioName);
  const phone = createPreviewPhone();
  const simulator = new Simulator(phone);
  if (scenarioName === null) {
    restoreInstallation(phone);
  }
  const usesServer = scenarioName === null || scenarioName === 'demo';
  const serverServices = usesServer
    ? createServerServices(query.get('api') ?? DEFAULT_API_URL)
    : createFakeServerServices();
  const replacements = scenario.configure?.(phone, simulator);
  const runtime = createAppRuntime({ ...phone, ...serverServices, ...replacements });

  if (scenarioName !== null) {
    await runtime.ready;
    await runtime.stores.settings.update({
      isOnboarded: true,
      units: query.get('units') === 'imperial' ? 'imperial' : 'metric',
    });
    await scenario.seed?.(runtime, phone, simulator);
  }
  window.addEventListener('offline', () => phone.connectivity.set(false));
  window.addEventListener('online', () => phone.connectivity.set(true));
  simulator.start();
  return { phone, simulator, runtime, scenario };
}
