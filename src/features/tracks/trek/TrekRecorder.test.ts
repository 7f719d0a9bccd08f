import { createFix } from '../../../../dev/fakes/fakeLocation';
import { simulateFixesWithPressure } from '../../../../test/simulatePressure';
import { advanceClock, HOUR_S, TrekDriver } from '../../../../test/TrekDriver';
import { exportTrack } from '../library/exportTrack';
import { getTrackImporter } from '../library/trackImporter';
import { getTrackSummaries } from '../library/trackLibrary';
import { appendTail, loadStoredPath } from './trekPath';
import { getTrekStore } from './trekStorage';

let driver;

beforeEach(async () => {
  driver = await TrekDriver.createRecording();
});

describe('tracker', () => {
  it('stays on while the phone seems stationary', () => {
    expect(driver.phone.backgroundTracker.config).toMatchObject({
      isContinuous: true,
      distanceFilterM: 0,
    });
  });

  it('stops during a pause', async () => {
    await driver.recorder.pause();
    await driver.runtime.location.waitUntilIdle();

    expect(driver.phone.backgroundTracker.config).toBeNull();
  });
});

describe('gaps', () => {
  async function switchLocation(isEnabled) {
    driver.phone.permissions.isLocationEnabled = isEnabled;
    await driver.runtime.location.refreshAccess();
    await driver.runtime.location.waitUntilIdle();
  }

  it('bridges a long loss of signal while recording', async () => {
    await driver.walkTo(46);
    await driver.walkTo(46.018, HOUR_S);

    expect((await driver.stopAndRead()).track).toMatchObject({
      distanceM: expect.closeTo(2001.5, 1),
      durationS: HOUR_S,
    });
  });

  it('starts a segment after the screen was off without background permission', async () => {
    driver.phone.permissions.statuses.backgroundLocation = 'blocked';
    await driver.runtime.location.refreshAccess();
    await driver.runtime.location.waitUntilIdle();
    await driver.walkTo(46);
    driver.phone.appLifecycle.set(false);
    advanceClock(600);
    driver.phone.appLifecycle.set(true);
    await jest.advanceTimersByTimeAsync(0);

    await driver.walkTo(46.01);

    expect((await driver.stopAndRead()).track).toMatchObject({ segmentCount: 2, distanceM: 0 });
  });

  it('starts a segment after the screen was off with a tracker that failed to start', async () => {
    await driver.recorder.pause();
    await driver.runtime.location.waitUntilIdle();
    driver.phone.backgroundTracker.failsToStart = true;
    await driver.startTrek();
    await jest.advanceTimersByTimeAsync(0);
    await driver.walkTo(46, 1);
    driver.phone.appLifecycle.set(false);
    await jest.advanceTimersByTimeAsync(0);
    advanceClock(600);
    driver.phone.appLifecycle.set(true);
    await jest.advanceTimersByTimeAsync(0);

    await driver.walkTo(46.01);

    expect((await driver.stopAndRead()).track).toMatchObject({ segmentCount: 2, distanceM: 0 });
  });

  it('leaves out a night for which location was switched off', async () => {
    await driver.walkTo(46);
    await driver.walkTo(46.001, 100);
    await switchLocation(false);
    advanceClock(9 * HOUR_S);
    await switchLocation(true);

    await driver.walkTo(46.002);

    expect((await driver.stopAndRead()).track).toMatchObject({ segmentCount: 2, durationS: 100 });
  });

  it('does not count a jump of the clock to next year', async () => {
    await driver.walkTo(46);
    await driver.walkTo(46.001, 100);

    await driver.walkTo(46.002, 365 * 24 * HOUR_S);

    expect((await driver.stopAndRead()).track.durationS).toBe(100);
  });

  it('ignores an old position from the cache of the system', async () => {
    await driver.phone.emitFix({ lat: 45, lon: 8, timestampMillis: Date.now() - HOUR_S * 1000 });

    await driver.walkTo(46, 1);

    expect((await driver.stopAndRead()).segments).toMatchObject([[{ lat: 46 }]]);
  });

  it('ignores backlog rows from before the trek', async () => {
    driver.endProcess();
    await driver.phone.backgroundTracker.recordFix(
      createFix({ timestampMillis: Date.now() - 5000 }),
    );

    await driver.launchApp();

    expect(await driver.recorder.stop('Walk')).toBe('empty');
  });

  it('goes on recording after the clock is set back', async () => {
    await driver.walkTo(46);
    await driver.walkTo(46.001, -HOUR_S);
    await driver.walkTo(46.002, 100);

    expect((await driver.stopAndRead()).track).toMatchObject({
      distanceM: expect.closeTo(111.2, 1),
      durationS: 100,
    });
  });

  it('times the trek by the fixes when the clock of the phone is wrong', async () => {
    for (const lat of [46, 46, 46.001]) {
      advanceClock(100);
      await driver.phone.emitFix({
        lat,
        lon: 8,
        speedMs: 1.2,
        timestampMillis: Date.now() - 300_000,
      });
    }

    expect(driver.getShownDurationS()).toBe(100);
  });
});

describe('storage', () => {
  it('writes no more for later points than for the first ones', async () => {
    const setMany = jest.spyOn(driver.phone.storage, 'setMany');
    async function measureWrittenLength(firstStep) {
      setMany.mockClear();
      await driver.walkSteps(100, firstStep);
      return JSON.stringify(setMany.mock.calls).length;
    }
    const firstLength = await measureWrittenLength(0);
    await driver.walkSteps(2000, 100);

    expect((await measureWrittenLength(2100)) / firstLength).toBeLessThan(1.05);
  });

  it('loses no point while writes fail for a time', async () => {
    driver.phone.storage.failsWrites = true;
    await driver.walkSteps(250);
    driver.phone.storage.failsWrites = false;
    await driver.walkSteps(1, 250);

    driver.endProcess();
    await driver.launchApp();

    expect((await driver.stopAndRead()).segments[0]).toHaveLength(251);
  });

  it('recovers from the backlog the points that storage refused', async () => {
    driver.phone.storage.failsWrites = true;
    await driver.walkSteps(20);

    driver.endProcess();
    driver.phone.storage.failsWrites = false;
    await driver.launchApp();

    expect((await driver.stopAndRead()).segments[0]).toHaveLength(20);
  });

  it('keeps the trek when it cannot be saved', async () => {
    await driver.walkSteps(5);
    driver.phone.storage.failsWrites = true;
    expect(await driver.recorder.stop('Walk')).toBe('failed');

    driver.phone.storage.failsWrites = false;

    expect((await driver.stopAndRead()).segments[0]).toHaveLength(5);
  });

  it('removes the chunks of a discarded trek', async () => {
    await driver.walkSteps(150);

    await driver.recorder.discard();

    expect(
      [...driver.phone.storage.values.keys()].filter(key => key.startsWith('trackChunks')),
    ).toEqual([]);
  });

  it('records again after all data has been deleted', async () => {
    await driver.walkSteps(150);
    await driver.runtime.deleteAllData();

    await driver.startTrek();
    await driver.walkSteps(2);

    expect((await driver.stopAndRead()).segments[0]).toHaveLength(2);
  });
});

it('draws stored chunks and the newest points as one line', async () => {
  await driver.walkSteps(250);
  const { trek } = getTrekStore(driver.runtime).getState();

  const { lines } = appendTail(await loadStoredPath(driver.runtime.persistence, trek, null), trek);

  expect(lines).toHaveLength(1);
  expect([lines[0].points[0].lat, lines[0].points.at(-1).lat]).toEqual([
    46,
    expect.closeTo(46.02687, 5),
  ]);
});

it('exports a trek that imports with the same statistics', async () => {
  const legs = [
    { durationS: 900, speedMs: 1.2, climbRateMs: 0.1 },
    { durationS: 120, speedMs: 0 },
    { durationS: 600, speedMs: 1.4, climbRateMs: -0.1, turnDeg: 90 },
    { durationS: 60, speedMs: 0 },
  ];
  await driver.emitFixes(simulateFixesWithPressure(legs, { seed: 1, startMillis: Date.now() }));
  const { distanceM, gainM } = getTrekStore(driver.runtime).getState().trek.totals;
  const { track } = await driver.stopAndRead();

  await exportTrack(driver.runtime, track);
  const text = driver.phone.files.readText(driver.phone.sharing.files[0].path);
  await getTrackImporter(driver.runtime).importFile(
    driver.phone.files.addExternalFile('walk.gpx', text),
  );

  const imported = getTrackSummaries(driver.runtime)
    .getState()
    .items.find(item => item.source === 'gpx');
  const statistics = {
    distanceM,
    gainM,
    durationS: 1680,
    lossM: track.lossM,
    highestM: track.highestM,
  };
  expect(track).toMatchObject(statistics);
  expect(imported).toMatchObject(statistics);
});
