import { createFix } from '../../../../dev/fakes/fakeLocation';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { simulateFixes } from '../../../../test/simulateFixes';
import { startRuntime, terminateProcess } from '../../../../test/startRuntime';
import { computeRecordingDurationS } from '../../../store/recordingsStore';
import { exportTrack } from '../library/trackActions';
import { readDocument } from '../library/trackChunks';
import { getTrackImporter } from '../library/trackImporter';
import { getTrackSummaries } from '../library/trackLibrary';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { appendTail, loadStoredPath } from './trekPath';
import { getTrekRecorder } from './TrekRecorder';
import { getTrekStore } from './trekStorage';

const HOUR_S = 3600;

let phone;
let runtime;
let recorder;

async function launchApp() {
  ({ runtime } = await startRuntime({ phone }));
  recorder = getTrekRecorder(runtime);
}

/** Clearing Jest's timers also resets its clock. */
function endProcess() {
  const nowMillis = Date.now();
  terminateProcess(phone);
  jest.setSystemTime(nowMillis);
}

async function startTrek() {
  await recorder.start();
  await runtime.location.waitUntilIdle();
}

function advanceClock(durationS) {
  jest.setSystemTime(Date.now() + durationS * 1000);
}

async function walkTo(lat, afterS = 0) {
  advanceClock(afterS);
  await phone.emitFix({ lat, lon: 8, speedMs: 1.2 });
  await jest.advanceTimersByTimeAsync(0);
}

/** 12 m and 10 s apart. */
async function walkSteps(stepCount, firstStep = 0) {
  for (let step = firstStep; step < firstStep + stepCount; step += 1) {
    advanceClock(10);
    await phone.emitFix({ lat: 46 + (step * 12) / 111_195, lon: 8, speedMs: 1.2 });
  }
}

async function stopAndRead() {
  await recorder.stop('Walk');
  const [track] = getTrackSummaries(runtime).getState().items;
  const { gpx } = await readDocument(runtime.persistence, track, createTimeSlicer());
  return { track, segments: gpx.tracks[0].segments };
}

function getShownDurationS() {
  return computeRecordingDurationS(runtime.stores.recordings.getState().trek, Date.now());
}

beforeEach(async () => {
  phone = new FakePhone();
  await launchApp();
  await startTrek();
});

describe('tracker', () => {
  it('stays on while the phone seems stationary', () => {
    expect(phone.backgroundTracker.config).toMatchObject({
      isContinuous: true,
      distanceFilterM: 0,
    });
  });

  it('stops during a pause', async () => {
    await recorder.pause();
    await runtime.location.waitUntilIdle();

    expect(phone.backgroundTracker.config).toBeNull();
  });
});

describe('after the process ends', () => {
  it('keeps the points and the duration', async () => {
    await walkTo(46);
    await walkTo(46.001, 60);
    await walkTo(46.002, 60);

    endProcess();
    await launchApp();

    const { track, segments } = await stopAndRead();
    expect(segments.flat()).toHaveLength(3);
    expect(track).toMatchObject({ distanceM: expect.closeTo(222.4, 1), durationS: 120 });
  });

  it('continues the same segment', async () => {
    await walkTo(46);
    endProcess();
    await launchApp();

    await walkTo(46.001, 60);

    expect((await stopAndRead()).segments).toMatchObject([[{ lat: 46 }, { lat: 46.001 }]]);
  });

  it('stays paused, and leaves the pause out', async () => {
    await walkTo(46);
    await walkTo(46.001, 100);
    await recorder.pause();
    endProcess();
    advanceClock(9 * HOUR_S);
    await launchApp();
    expect(getTrekStore(runtime).getState().trek.status).toBe('paused');

    await startTrek();
    await walkTo(46.1);
    await walkTo(46.101, 100);

    expect((await stopAndRead()).track).toMatchObject({
      segmentCount: 2,
      distanceM: expect.closeTo(222.4, 1),
      durationS: 200,
    });
  });

  it('counts the time and the way that the tracker went on recording', async () => {
    await walkSteps(1);
    endProcess();
    await walkSteps(360, 1);

    await launchApp();

    expect(getShownDurationS()).toBe(HOUR_S);
    expect(runtime.stores.recordings.getState().trek.distanceM).toBeCloseTo(4320, 0);
  });

  it('keeps the whole backlog when the trek is stopped during the replay', async () => {
    await walkSteps(1);
    endProcess();
    await walkSteps(600, 1);
    phone.backgroundTracker.deleteFromBacklog = () => new Promise(() => undefined);

    await launchApp();

    expect((await stopAndRead()).segments.flat()).toHaveLength(601);
  });

  it('leaves out the time and the way while the phone was off', async () => {
    await walkTo(46);
    await walkTo(46.001, 100);
    endProcess();
    advanceClock(9 * HOUR_S);
    await launchApp();
    expect(getShownDurationS()).toBe(100);

    await walkTo(46.1);

    expect((await stopAndRead()).track).toMatchObject({
      distanceM: expect.closeTo(111.2, 1),
      durationS: 100,
    });
  });

  it('keeps the time spent standing still', async () => {
    await walkTo(46);
    await walkTo(46, 300);
    endProcess();
    advanceClock(HOUR_S);

    await launchApp();

    expect(getShownDurationS()).toBe(300);
  });

  it('does not offer again a trek that reached the library', async () => {
    await walkSteps(3);
    await recorder.pause();
    const pausedValue = phone.storage.values.get('trek');
    await recorder.stop('Walk');
    phone.storage.values.set('trek', pausedValue);

    endProcess();
    await launchApp();

    expect(runtime.stores.recordings.getState().trek).toBeNull();
  });

  it('loads 80 hours of points from values far below 2 MB', async () => {
    await walkSteps(28_800);

    endProcess();
    await launchApp();

    expect((await stopAndRead()).segments[0]).toHaveLength(28_800);
    expect(Math.max(...[...phone.storage.values.values()].map(value => value.length))).toBeLessThan(
      20_000,
    );
  });
});

describe('gaps', () => {
  it('bridges a long loss of signal while recording', async () => {
    await walkTo(46);
    await walkTo(46.018, HOUR_S);

    expect((await stopAndRead()).track).toMatchObject({
      distanceM: expect.closeTo(2001.5, 1),
      durationS: HOUR_S,
    });
  });

  it('starts a segment after the screen was off without background permission', async () => {
    phone.permissions.statuses.backgroundLocation = 'blocked';
    await runtime.location.refreshAccess();
    await runtime.location.waitUntilIdle();
    await walkTo(46);
    phone.appLifecycle.set(false);
    advanceClock(600);
    phone.appLifecycle.set(true);
    await jest.advanceTimersByTimeAsync(0);

    await walkTo(46.01);

    expect((await stopAndRead()).track).toMatchObject({ segmentCount: 2, distanceM: 0 });
  });

  it('ignores an old position from the cache of the system', async () => {
    await phone.emitFix({ lat: 45, lon: 8, timestampMillis: Date.now() - HOUR_S * 1000 });

    await walkTo(46, 1);

    expect((await stopAndRead()).segments).toMatchObject([[{ lat: 46 }]]);
  });

  it('ignores backlog rows from before the trek', async () => {
    endProcess();
    await phone.backgroundTracker.recordFix(createFix({ timestampMillis: Date.now() - 5000 }));

    await launchApp();

    expect(await recorder.stop('Walk')).toBe('empty');
  });

  it('goes on recording after the clock is set back', async () => {
    await walkTo(46);
    await walkTo(46.001, -HOUR_S);
    await walkTo(46.002, 100);

    expect((await stopAndRead()).track).toMatchObject({
      distanceM: expect.closeTo(111.2, 1),
      durationS: 100,
    });
  });

  it('times the trek by the fixes when the clock of the phone is wrong', async () => {
    for (const lat of [46, 46, 46.001]) {
      advanceClock(100);
      await phone.emitFix({ lat, lon: 8, speedMs: 1.2, timestampMillis: Date.now() - 300_000 });
    }

    expect(getShownDurationS()).toBe(100);
  });
});

describe('storage', () => {
  it('writes no more for later points than for the first ones', async () => {
    const setMany = jest.spyOn(phone.storage, 'setMany');
    async function measureWrittenLength(firstStep) {
      setMany.mockClear();
      await walkSteps(100, firstStep);
      return JSON.stringify(setMany.mock.calls).length;
    }
    const firstLength = await measureWrittenLength(0);
    await walkSteps(2000, 100);

    expect((await measureWrittenLength(2100)) / firstLength).toBeLessThan(1.05);
  });

  it('loses no point while writes fail for a time', async () => {
    phone.storage.failsWrites = true;
    await walkSteps(250);
    phone.storage.failsWrites = false;
    await walkSteps(1, 250);

    endProcess();
    await launchApp();

    expect((await stopAndRead()).segments[0]).toHaveLength(251);
  });

  it('recovers from the backlog the points that storage refused', async () => {
    phone.storage.failsWrites = true;
    await walkSteps(20);

    endProcess();
    phone.storage.failsWrites = false;
    await launchApp();

    expect((await stopAndRead()).segments[0]).toHaveLength(20);
  });

  it('keeps the trek when it cannot be saved', async () => {
    await walkSteps(5);
    phone.storage.failsWrites = true;
    expect(await recorder.stop('Walk')).toBe('failed');

    phone.storage.failsWrites = false;

    expect((await stopAndRead()).segments[0]).toHaveLength(5);
  });

  it('removes the chunks of a discarded trek', async () => {
    await walkSteps(150);

    await recorder.discard();

    expect([...phone.storage.values.keys()].filter(key => key.startsWith('trackChunks'))).toEqual(
      [],
    );
  });

  it('records again after all data has been deleted', async () => {
    await walkSteps(150);
    await runtime.deleteAllData();

    await startTrek();
    await walkSteps(2);

    expect((await stopAndRead()).segments[0]).toHaveLength(2);
  });
});

it('draws stored chunks and the newest points as one line', async () => {
  await walkSteps(250);
  const { trek } = getTrekStore(runtime).getState();

  const { lines } = appendTail(await loadStoredPath(runtime.persistence, trek, null), trek);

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
  for (const fix of simulateFixes(legs, { seed: 1, startMillis: Date.now() })) {
    jest.setSystemTime(fix.timestampMillis);
    await phone.emitFix(fix);
  }
  const { distanceM, gainM } = getTrekStore(runtime).getState().trek.totals;
  const { track } = await stopAndRead();

  await exportTrack(runtime, track);
  const text = phone.files.readText(phone.sharing.files[0].path);
  await getTrackImporter(runtime).importFile(phone.files.addExternalFile('walk.gpx', text));

  const imported = getTrackSummaries(runtime)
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
