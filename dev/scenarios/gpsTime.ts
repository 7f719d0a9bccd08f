import { configureIphone } from '../fakes/configureIphone';
import type { Simulator } from '../preview/Simulator';
import type { Scenario } from './scenario';

function createScenario(simulatorState: Partial<Simulator> = {}): Scenario {
  return {
    routes: [{ name: 'GpsTime' }],
    seed: async (_runtime, _phone, simulator) => Object.assign(simulator, simulatorState),
  };
}

export const scenarios: Record<string, Scenario> = {
  synced: createScenario(),
  onTime: {
    ...createScenario({ clockErrorMillis: 20 }),
    configure: phone => {
      Object.assign(phone.deviceInfo, { locale: 'en-US', uses24HourClock: false });
    },
  },
  wrongClock: createScenario({ clockErrorMillis: -437_000 }),
  searching: createScenario({ hasSignal: false }),
  signalLost: {
    ...createScenario(),
    configure: ({ gnss }) => {
      const subscribeToTime = gnss.subscribeToTime.bind(gnss);
      gnss.subscribeToTime = listener => {
        const unsubscribe = subscribeToTime(time => {
          listener(time);
          unsubscribe();
        });
        return unsubscribe;
      };
    },
    steps: [{ waitForText: 'Last satellite time' }],
  },
  approximate: {
    ...createScenario(),
    configure: phone => {
      phone.permissions.isPrecise = false;
    },
  },
  denied: { ...createScenario(), configure: phone => phone.permissions.setAll('blocked') },
  iphone: { ...createScenario(), configure: configureIphone },
  tiles: { steps: [{ scrollBy: 900 }] },
  iphoneTiles: { configure: configureIphone, steps: [{ scrollBy: 900 }] },
};
