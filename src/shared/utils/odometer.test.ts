import { createFix } from '../../../dev/fakes/fakeLocation';
import {
  DRIVE_20_KM,
  simulateFixes,
  SLOW_CLIMB,
  STANDING_HOUR,
  WALK_5_KM,
} from '../../../test/simulateFixes';
import {
  createOdometer,
  isOdometerMoving,
  odometerStateSchema,
  startOdometerSegment,
  updateOdometer,
} from './odometer';

const METERS_PER_DEGREE = 111_194.93;

function createFixAt(timeS, northM, speedMs, accuracyM = 5) {
  const lat = 46 + northM / METERS_PER_DEGREE;
  return createFix({ lat, lon: 8, timestampMillis: timeS * 1000, speedMs, accuracyM });
}

/** One fix a second, from 0 to `durationS`. */
function createStraightRun(durationS, speedMs, reportedSpeedMs = speedMs) {
  return Array.from({ length: durationS + 1 }, (_, timeS) =>
    createFixAt(timeS, timeS * speedMs, reportedSpeedMs),
  );
}

const runOdometer = (fixes, state = createOdometer()) => fixes.reduce(updateOdometer, state);
const measureDistanceM = fixes => runOdometer(fixes).distanceM;

describe('distance', () => {
  it('adds nothing while the position alternates at a reported speed of 0', () => {
    const fixes = Array.from({ length: 601 }, (_, timeS) => ({
      ...createFixAt(timeS, 0, 0, 8),
      lat: timeS % 2 === 0 ? 46 : 46.00003,
    }));

    expect(measureDistanceM(fixes)).toBe(0);
  });

  it.each([22, 0, null])('counts a tunnel when the reported speed is %s', speedMs => {
    const fixes = [createFixAt(0, 0, speedMs), { ...createFixAt(90, 0, speedMs), lat: 46.018 }];

    expect(measureDistanceM(fixes)).toBeCloseTo(2001.5, 1);
  });

  it('does not count the way to a new segment', () => {
    const paused = startOdometerSegment(runOdometer(createStraightRun(10, 20)));

    expect(updateOdometer(paused, createFixAt(100, 2200, 20)).distanceM).toBeCloseTo(200);
  });

  it.each([
    [50, 100],
    [51, 0],
  ])('with an accuracy of %d m counts %d m', (accuracyM, expectedM) => {
    const fixes = [createFixAt(0, 0, 10), createFixAt(10, 100, 10, accuracyM)];

    expect(measureDistanceM(fixes)).toBeCloseTo(expectedM);
  });

  it.each([250, null])('counts a flight when the reported speed is %s', reportedSpeedMs => {
    expect(measureDistanceM(createStraightRun(60, 250, reportedSpeedMs))).toBeCloseTo(15_000, 0);
  });

  it('counts a drive during which the receiver reports a speed of 0', () => {
    expect(measureDistanceM(createStraightRun(60, 35, 0))).toBeCloseTo(2100, 0);
  });

  it('ignores fixes that are delivered again', () => {
    const fixes = createStraightRun(10, 20);

    expect(measureDistanceM([...fixes, ...fixes])).toBeCloseTo(200);
  });
});

describe('outliers', () => {
  it.each([
    [30, 150],
    [30, 50_000],
    [null, 150],
  ])('at a reported speed of %s ignores one jump of %d m', (reportedSpeedMs, jumpM) => {
    const fixes = createStraightRun(20, 30, reportedSpeedMs);
    fixes[10] = createFixAt(10, 300 + jumpM, reportedSpeedMs);

    expect(measureDistanceM(fixes)).toBeCloseTo(600);
  });

  it('ignores a jump while standing still', () => {
    const fixes = createStraightRun(20, 0);
    fixes[10] = createFixAt(10, 40, 0);

    expect(measureDistanceM(fixes)).toBe(0);
  });

  it('does not count a jump that lasts several fixes', () => {
    const fixes = createStraightRun(60, 0).map((fix, timeS) =>
      timeS >= 20 && timeS < 40 ? createFixAt(timeS, 300, 0) : fix,
    );

    expect(measureDistanceM(fixes)).toBe(0);
  });

  it('counts from the third good fix after a wrong first fix', () => {
    const fixes = createStraightRun(20, 20);
    fixes[0] = createFixAt(0, -80_000, null);

    expect(measureDistanceM(fixes)).toBeCloseTo(17 * 20);
  });
});

describe('state', () => {
  it('keeps the anchor while a fix adds no distance', () => {
    const fixes = createStraightRun(5, 1.5);

    expect(runOdometer(fixes).anchor).toBe(fixes[0]);
  });

  it('moves the anchor to the fix that adds distance', () => {
    const fixes = createStraightRun(7, 1.5);

    expect(runOdometer(fixes).anchor).toBe(fixes[7]);
  });

  it('survives a round trip through JSON', () => {
    const state = runOdometer([...createStraightRun(10, 20), createFixAt(11, 9000, 20)]);

    expect(odometerStateSchema.parse(JSON.parse(JSON.stringify(state)))).toEqual(state);
  });

  it.each([
    [0, 0, false],
    [1.4, 1.4, true],
    [1.4, null, true],
  ])('at %d m/s, reported as %s, says that moving is %s', (speedMs, reportedSpeedMs, expected) => {
    const state = runOdometer(createStraightRun(60, speedMs, reportedSpeedMs));

    expect(isOdometerMoving(state)).toBe(expected);
  });
});

describe.each([30, 100, 300])('with noise correlated over %d s', correlationS => {
  const simulateRuns = legs => [1, 2, 3].map(seed => simulateFixes(legs, { seed, correlationS }));
  const computeWorstErrorM = (runs, expectedM) =>
    Math.max(...runs.map(fixes => Math.abs(measureDistanceM(fixes) - expectedM)));

  it('adds under 10 m in an hour of standing still', () => {
    expect(computeWorstErrorM(simulateRuns(STANDING_HOUR), 0)).toBeLessThan(10);
  });

  it('adds under 10 m in an hour of standing still without reported speeds', () => {
    const runs = simulateRuns(STANDING_HOUR).map(fixes =>
      fixes.map(fix => ({ ...fix, speedMs: null })),
    );

    expect(computeWorstErrorM(runs, 0)).toBeLessThan(10);
  });

  it('measures a 5 km walk within 4%', () => {
    expect(computeWorstErrorM(simulateRuns(WALK_5_KM), 5000)).toBeLessThan(200);
  });

  it('measures a 20 km drive within 0.5%', () => {
    expect(computeWorstErrorM(simulateRuns(DRIVE_20_KM), 20_000)).toBeLessThan(100);
  });

  it('measures a climb at 0.25 m/s within 10%', () => {
    expect(computeWorstErrorM(simulateRuns(SLOW_CLIMB), 900)).toBeLessThan(90);
  });
});
