import { createFix } from '../../../../dev/fakes/fakeLocation';
import { simulateFixes, SLOW_CLIMB, STANDING_HOUR } from '../../../../test/simulateFixes';
import { addFixToTrek, createTrek, endTrekSegment } from './trek';

const SEEDS = [1, 2, 3, 4, 5];
const CLIMB_300_M = [{ durationS: 3000, speedMs: 1, climbRateMs: 0.1 }];

function recordFixes(fixes) {
  const trek = fixes.reduce(addFixToTrek, createTrek('id', 0));
  return endTrekSegment(trek, fixes.at(-1).timestampMillis);
}

/** The recorder asks for a fix every 2 s. */
function recordSimulation(legs, seed) {
  return recordFixes(simulateFixes(legs, { seed }).filter((_, index) => index % 2 === 0));
}

/** Northwards at 1 m/s and 1 Hz. */
function createWalk(altitudesM) {
  return altitudesM.map((altitudeM, index) =>
    createFix({
      lat: 46 + index / 111_195,
      lon: 8,
      timestampMillis: (index + 1) * 1000,
      speedMs: 1,
      altitudeM,
      altitudeAccuracyM: 10,
    }),
  );
}

it.each(SEEDS)('gains under 10 m in an hour of standing still (seed %d)', seed => {
  expect(recordSimulation(STANDING_HOUR, seed).totals.gainM).toBeLessThan(10);
});

it.each(SEEDS)('measures a 300 m climb within 15%% (seed %d)', seed => {
  expect(Math.abs(recordSimulation(CLIMB_300_M, seed).totals.gainM - 300)).toBeLessThan(45);
});

it('measures a 360 m climb at 0.25 m/s within 15%', () => {
  expect(Math.abs(recordSimulation(SLOW_CLIMB, 1).totals.gainM - 360)).toBeLessThan(54);
});

it('gains nothing from altitude noise on level ground', () => {
  const altitudesM = Array.from({ length: 600 }, (_, index) => (index % 2 === 0 ? 500 : 504));

  expect(recordFixes(createWalk(altitudesM)).totals).toMatchObject({ gainM: 0, lossM: 0 });
});

it('gains 97 to 100 m on a steady climb of 100 m', () => {
  const altitudesM = Array.from({ length: 601 }, (_, index) => Math.min(600, 500 + index / 2));

  const { gainM } = recordFixes(createWalk(altitudesM)).totals;

  expect(gainM).toBeGreaterThanOrEqual(97);
  expect(gainM).toBeLessThanOrEqual(100);
});

it('stores no elevation after a minute without altitudes', () => {
  const trek = recordFixes(createWalk([500, ...Array(100).fill(null)]));

  expect(trek.lastPoint.ele).toBeNull();
});

it('counts the time spent standing at the end of a segment', () => {
  expect(recordSimulation(STANDING_HOUR, 1).totals.durationMillis).toBe(3_600_000);
});

it('stores no point for a fix worse than 50 m', () => {
  expect(recordFixes([createFix({ accuracyM: 51 })]).tail).toEqual([]);
});
