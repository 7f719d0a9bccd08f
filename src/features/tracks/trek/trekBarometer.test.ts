import { computePressureHpa, simulateFixesWithPressure } from '../../../../test/simulatePressure';
import { TrekDriver } from '../../../../test/TrekDriver';

const LEVEL_HOUR = [{ durationS: 3600, speedMs: 1.25 }];
const CLIMB_300_M = [{ durationS: 3000, speedMs: 1, climbRateMs: 0.1 }];

let driver;

beforeEach(async () => {
  driver = await TrekDriver.createRecording();
});

/** The recorder asks for a fix every 2 s. */
function simulateTrek(legs, options = {}) {
  return simulateFixesWithPressure(legs, { seed: 1, startMillis: Date.now(), ...options }).filter(
    (_, index) => index % 2 === 0,
  );
}

async function recordTrack(fixes) {
  await driver.emitFixes(fixes);
  return (await driver.stopAndRead()).track;
}

it.each([1, 2, 3])('gains under 20 m in an hour on level ground (seed %d)', async seed => {
  expect((await recordTrack(simulateTrek(LEVEL_HOUR, { seed }))).gainM).toBeLessThan(20);
});

it('measures a 300 m climb within 5%', async () => {
  expect(Math.abs((await recordTrack(simulateTrek(CLIMB_300_M))).gainM - 300)).toBeLessThan(15);
});

it('takes the height above sea level from GPS, whatever the weather', async () => {
  const fixes = simulateTrek(LEVEL_HOUR, { verticalErrorM: 0 });

  const track = await recordTrack(fixes.map(fix => ({ ...fix, pressureHpa: 930 })));

  expect(track.highestM).toBe(500);
});

it('ignores a spike of pressure', async () => {
  const fixes = simulateTrek(LEVEL_HOUR, { verticalErrorM: 0 }).map((fix, index) => ({
    ...fix,
    pressureHpa: index % 25 === 24 ? 952 : 950,
  }));

  expect((await recordTrack(fixes)).gainM).toBe(0);
});

it('measures a climb through which the barometer stops and starts', async () => {
  const fixes = simulateTrek(CLIMB_300_M).map((fix, index) =>
    index % 100 < 50 ? fix : { ...fix, pressureHpa: undefined },
  );

  expect(Math.abs((await recordTrack(fixes)).gainM - 300)).toBeLessThan(30);
});

it('counts a climb once when its middle is replayed after a restart', async () => {
  const fixes = simulateTrek(CLIMB_300_M, { verticalErrorM: 0 });
  await driver.emitFixes(fixes.slice(0, 500));
  driver.endProcess();
  await driver.emitFixes(fixes.slice(500, 1000));
  await driver.launchApp();

  const track = await recordTrack(fixes.slice(1000));

  expect(Math.abs(track.gainM - 300)).toBeLessThan(10);
  expect(track.lossM).toBe(0);
});

it('follows the barometer while GPS has no altitude', async () => {
  const fixes = simulateTrek(CLIMB_300_M).map((fix, index) =>
    index === 0 ? fix : { ...fix, altitudeM: null },
  );

  expect(Math.abs((await recordTrack(fixes)).gainM - 300)).toBeLessThan(15);
});

it('follows GPS in a pressurised cabin', async () => {
  const fixes = simulateTrek([{ durationS: 3000, speedMs: 60, climbRateMs: 1 }]);

  const track = await recordTrack(
    fixes.map(fix => ({ ...fix, pressureHpa: computePressureHpa(500) })),
  );

  expect(track.highestM).toBeGreaterThan(3350);
});

it.each(['pause', 'stop', 'discard'])('releases the barometer on %s', async command => {
  expect(driver.phone.sensors.listActiveNames()).toEqual(['barometer']);

  await driver.recorder[command]('Walk');

  expect(driver.phone.sensors.listActiveNames()).toEqual([]);
});
