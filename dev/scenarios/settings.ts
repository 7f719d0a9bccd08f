import type { Scenario } from './scenario';

const SETTINGS: Scenario = {
  routes: [{ name: 'Settings' }],
  seed: async (runtime, phone) => {
    const registration = runtime.location.register({ intervalMillis: 1000, distanceFilterM: 0 });
    await runtime.location.waitUntilIdle();
    await phone.emitFix();
    registration.release();
  },
};

const LICENSES: Scenario = { routes: [{ name: 'Settings' }, { name: 'Licenses' }] };

export const scenarios: Record<string, Scenario> = {
  top: SETTINGS,
  bottom: { ...SETTINGS, steps: [{ press: 'MGRS' }, { press: 'Balanced' }, { scrollBy: 900 }] },
  licenses: LICENSES,
  packages: { ...LICENSES, steps: [{ scrollBy: 700 }] },
  licenseText: { ...LICENSES, steps: [{ press: 'zustand' }] },
};
