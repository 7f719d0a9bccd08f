import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import { getToolConfigStore } from '../../src/core/tools/useToolLayout';
import type { ActiveRecording } from '../../src/store/recordingsStore';
import { seedDemoData } from '../preview/loadScenario';
import type { Scenario } from './scenario';

const TRIP: ActiveRecording = {
  label: 'Recording trip',
  route: 'Speedometer',
  distanceM: 12_400,
  elapsedMillis: 1_485_000,
  runningSinceMillis: Date.now(),
  stop: async () => undefined,
};

const PAUSED_TREK: ActiveRecording = {
  ...TRIP,
  label: 'Trek paused',
  route: 'Trekking',
  distanceM: 3820,
  elapsedMillis: 4_127_000,
  runningSinceMillis: null,
};

function hideTools(runtime: AppRuntime, toolIds: string[]): Promise<boolean> {
  return getToolConfigStore(runtime).update({
    configs: runtime.tools.map(({ id }, order) => ({
      toolId: id,
      visible: !toolIds.includes(id),
      order,
    })),
  });
}

const seedCustomLayout: Scenario['seed'] = async runtime => {
  await hideTools(runtime, ['gps-time', 'sensors']);
  runtime.stores.unavailableTools.setState({ toolIds: ['weather'] });
};

const FILLED: Scenario = {
  configure: (_phone, simulator) => {
    simulator.speedMs = 1.4;
  },
  seed: seedDemoData,
};

export const scenarios: Record<string, Scenario> = {
  filled: FILLED,
  scrolled: { ...FILLED, steps: [{ scrollBy: 900 }] },
  fresh: {},
  recording: {
    ...FILLED,
    seed: async (...context) => {
      await seedDemoData(...context);
      context[0].stores.recordings.setState({ trip: TRIP, trek: PAUSED_TREK });
    },
  },
  waiting: {
    configure: (_phone, simulator) => {
      simulator.hasSignal = false;
    },
  },
  offline: { configure: phone => phone.connectivity.set(false) },
  denied: { configure: phone => phone.permissions.setAll('blocked') },
  unavailable: { seed: seedCustomLayout, steps: [{ scrollBy: 900 }] },
  allHidden: {
    seed: runtime =>
      hideTools(
        runtime,
        runtime.tools.filter(tool => tool.placement === 'grid').map(tool => tool.id),
      ),
  },
  edit: { routes: [{ name: 'EditTools' }], seed: seedCustomLayout },
  editScrolled: {
    routes: [{ name: 'EditTools' }],
    seed: seedCustomLayout,
    steps: [{ scrollBy: 900 }],
  },
};
