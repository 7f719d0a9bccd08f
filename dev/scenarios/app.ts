import type { Scenario } from './scenario';

export const scenarios: Record<string, Scenario> = {
  writeFailed: {
    seed: async (runtime, phone) => {
      phone.storage.failsWrites = true;
      await runtime.stores.settings.update({ units: 'metric' });
    },
  },
};
