import { getLevelStore } from '../../src/features/level/store';
import type { Vector3 } from '../../src/shared/services/sensors';
import type { Scenario } from './scenario';

const routes: Scenario['routes'] = [{ name: 'Level' }];

function createFlatScenario(x: number, y: number): Scenario {
  return {
    routes,
    configure: (_phone, simulator) => {
      simulator.tiltDeg = { x, y };
    },
  };
}

/** Replaces the simulator's readings with `acceleration`, or with none. */
function createFixedScenario(acceleration: Vector3 | null): Scenario {
  return {
    routes,
    configure: ({ sensors }) => {
      const emit = sensors.emit.bind(sensors);
      sensors.emit = name =>
        name === 'accelerometer' && acceleration && emit('accelerometer', acceleration);
    },
  };
}

export const scenarios: Record<string, Scenario> = {
  tilted: createFlatScenario(2.4, -1.1),
  level: createFlatScenario(0.1, 0),
  steep: createFlatScenario(-28.4, 17.6),
  upright: createFixedScenario({ x: -0.6, y: 9.78, z: 0.3 }),
  sideways: createFixedScenario({ x: 9.8, y: -0.01, z: 0.2 }),
  calibrating: { routes, steps: [{ press: 'Calibrate zero' }] },
  calibrated: {
    routes,
    seed: runtime =>
      getLevelStore(runtime).update({ offsets: { faceUp: { xDeg: 1.2, yDeg: -2.9 } } }),
  },
  tooSteep: {
    ...createFlatScenario(18, 4),
    steps: [{ press: 'Calibrate zero' }, { waitForText: 'too steep' }],
  },
  waiting: createFixedScenario(null),
  noSensor: {
    routes,
    configure: phone => {
      phone.sensors.missingNames.add('accelerometer');
    },
  },
};
