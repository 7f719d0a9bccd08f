import type { AppRuntime } from '../../src/core/runtime/appRuntime';
import { getMeterStore, getTripsStore } from '../../src/features/speedometer/store';
import {
  type ActiveTrip,
  addTripProgress,
  createTrip,
  finishTrip,
} from '../../src/features/speedometer/utils/trip';
import type { Scenario } from './scenario';

const HOUR_MILLIS = 3_600_000;
const KMH = 1 / 3.6;
const SPEEDOMETER: Scenario['routes'] = [{ name: 'Speedometer' }];
const TRIPS: Scenario['routes'] = [{ name: 'Speedometer' }, { name: 'Trips' }];

/** A drive that slows down `stopCount` times. */
function simulateTrip(
  startMillis: number,
  durationS: number,
  topSpeedKmh: number,
  stopCount: number,
): ActiveTrip {
  let trip = createTrip(new Date(startMillis));
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
    const phaseRad = (Math.PI * (stopCount + 0.5) * elapsedS) / durationS;
    const trafficRatio = 0.86 + 0.14 * Math.sin(phaseRad * 3.3);
    const speedMs = topSpeedKmh * KMH * Math.abs(Math.sin(phaseRad)) ** 0.7 * trafficRatio;
    trip = addTripProgress(trip, { distanceM: speedMs, elapsedS: 1, speedMs });
  }
  return { ...trip, durationS };
}

export async function seedDemo(runtime: AppRuntime): Promise<void> {
  const trips = [
    simulateTrip(Date.now() - 5 * HOUR_MILLIS, 1930, 82, 4),
    simulateTrip(Date.now() - 27 * HOUR_MILLIS, 6420, 198, 2),
    simulateTrip(Date.now() - 76 * HOUR_MILLIS, 2710, 27, 6),
    simulateTrip(Date.now() - 170 * HOUR_MILLIS, 840, 54, 3),
  ];
  for (const trip of trips) {
    const endDate = new Date(Date.parse(trip.startedAt) + trip.durationS * 1000);
    await getTripsStore(runtime).put(finishTrip(trip, endDate));
  }
  await getMeterStore(runtime).update({ odometerM: 1_284_600 });
  await runtime.stores.speedSettings.update({ limitMs: 50 * KMH });
}

function createDrive(speedKmh: number, limitKmh: number | null, isRecording = false): Scenario {
  return {
    routes: SPEEDOMETER,
    seed: async (runtime, _phone, simulator) => {
      simulator.speedMs = speedKmh * KMH;
      await seedDemo(runtime);
      await runtime.stores.speedSettings.update({ limitMs: limitKmh && limitKmh * KMH });
      if (isRecording) {
        const trip = simulateTrip(Date.now() - 1_488_000, 1488, 48, 3);
        await getMeterStore(runtime).update({ trip });
      }
    },
  };
}

const blockLocation: Scenario['configure'] = phone => phone.permissions.setAll('blocked');

export const scenarios: Record<string, Scenario> = {
  firstUse: { routes: SPEEDOMETER },
  driving: createDrive(42, 50),
  recording: createDrive(42, 50, true),
  overLimit: { ...createDrive(58, 50, true), steps: [{ waitForText: ' over' }] },
  train: createDrive(287, null),
  aircraft: createDrive(1040, null),
  tile: { ...createDrive(42, 50, true), routes: [] },
  waiting: {
    routes: SPEEDOMETER,
    configure: (_phone, simulator) => {
      simulator.hasSignal = false;
    },
  },
  signalLost: {
    routes: SPEEDOMETER,
    seed: async (runtime, phone, simulator) => {
      await createDrive(42, 50, true).seed?.(runtime, phone, simulator);
      simulator.hasSignal = false;
      await runtime.location.waitUntilIdle();
      await phone.emitFix({ timestampMillis: Date.now() - 120_000, speedMs: 42 * KMH });
    },
  },
  denied: { routes: SPEEDOMETER, configure: blockLocation },
  deniedWithTrips: { routes: SPEEDOMETER, configure: blockLocation, seed: seedDemo },
  limitSheet: { ...createDrive(42, 50), steps: [{ press: 'Set speed limit' }] },
  limitInvalid: {
    routes: SPEEDOMETER,
    steps: [{ press: 'Set speed limit' }, { fill: 'Limit in', text: '0' }, { press: 'Save' }],
  },
  reset: { ...createDrive(42, 50), steps: [{ press: 'Reset' }] },
  trips: { routes: TRIPS, seed: seedDemo },
  tripDeleted: { routes: TRIPS, seed: seedDemo, steps: [{ press: 'Delete the trip' }] },
  tripsEmpty: { routes: TRIPS },
  tripsUnreadable: {
    routes: TRIPS,
    seed: async (_runtime, phone) => {
      phone.storage.failsReads = true;
    },
  },
};
