import { advanceClock, HOUR_S, TrekDriver } from '../../../../test/TrekDriver';
import { getTrekStore } from './trekStorage';

let driver;

beforeEach(async () => {
  driver = await TrekDriver.createRecording();
});

async function relaunchWithFailedRead() {
  driver.endProcess();
  const { storage } = driver.phone;
  const getMany = storage.getMany.bind(storage);
  storage.getMany = keys =>
    keys.includes('trek') ? Promise.reject(new Error('Locked')) : getMany(keys);
  await driver.launchApp();
  storage.getMany = getMany;
}

describe('after the process ends', () => {
  it('keeps the points and the duration', async () => {
    await driver.walkTo(46);
    await driver.walkTo(46.001, 60);
    await driver.walkTo(46.002, 60);

    driver.endProcess();
    await driver.launchApp();

    const { track, segments } = await driver.stopAndRead();
    expect(segments.flat()).toHaveLength(3);
    expect(track).toMatchObject({ distanceM: expect.closeTo(222.4, 1), durationS: 120 });
  });

  it('continues the same segment', async () => {
    await driver.walkTo(46);
    driver.endProcess();
    await driver.launchApp();

    await driver.walkTo(46.001, 60);

    expect((await driver.stopAndRead()).segments).toMatchObject([[{ lat: 46 }, { lat: 46.001 }]]);
  });

  it('stays paused, and leaves the pause out', async () => {
    await driver.walkTo(46);
    await driver.walkTo(46.001, 100);
    await driver.recorder.pause();
    driver.endProcess();
    advanceClock(9 * HOUR_S);
    await driver.launchApp();
    expect(getTrekStore(driver.runtime).getState().trek.status).toBe('paused');

    await driver.startTrek();
    await driver.walkTo(46.1);
    await driver.walkTo(46.101, 100);

    expect((await driver.stopAndRead()).track).toMatchObject({
      segmentCount: 2,
      distanceM: expect.closeTo(222.4, 1),
      durationS: 200,
    });
  });

  it('counts the time and the distance that the tracker went on recording', async () => {
    await driver.walkSteps(1);
    driver.endProcess();
    await driver.walkSteps(360, 1);

    await driver.launchApp();

    expect(driver.getShownDurationS()).toBe(HOUR_S);
    expect(driver.runtime.stores.recordings.getState().trek.distanceM).toBeCloseTo(4320, 0);
  });

  it('keeps the whole backlog when the trek is stopped during the replay', async () => {
    await driver.walkSteps(1);
    driver.endProcess();
    await driver.walkSteps(600, 1);
    driver.phone.backgroundTracker.deleteFromBacklog = () => new Promise(() => undefined);

    await driver.launchApp();

    expect((await driver.stopAndRead()).segments.flat()).toHaveLength(601);
  });

  it('leaves out the time and the distance while the phone was off', async () => {
    await driver.walkTo(46);
    await driver.walkTo(46.001, 100);
    driver.endProcess();
    advanceClock(9 * HOUR_S);
    await driver.launchApp();
    expect(driver.getShownDurationS()).toBe(100);

    await driver.walkTo(46.1);

    expect((await driver.stopAndRead()).track).toMatchObject({
      distanceM: expect.closeTo(111.2, 1),
      durationS: 100,
    });
  });

  it('keeps the time spent standing still', async () => {
    await driver.walkTo(46);
    await driver.walkTo(46, 300);
    driver.endProcess();
    advanceClock(HOUR_S);

    await driver.launchApp();

    expect(driver.getShownDurationS()).toBe(300);
  });

  it('continues a trek that could not be read at launch instead of replacing it', async () => {
    await driver.walkSteps(3);
    await relaunchWithFailedRead();

    await driver.startTrek();
    await driver.walkSteps(2, 3);

    expect((await driver.stopAndRead()).segments[0]).toHaveLength(5);
  });

  it('resumes a trek that could not be read at launch when the app is next opened', async () => {
    await driver.walkSteps(3);
    driver.phone.appLifecycle.set(false);
    await relaunchWithFailedRead();

    driver.phone.appLifecycle.set(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(driver.phone.backgroundTracker.config).toMatchObject({ isContinuous: true });
  });

  it.each([1, 2])('finishes a discard that ended after write %d', async writeCount => {
    await driver.walkSteps(150);
    const { storage } = driver.phone;
    const setMany = storage.setMany.bind(storage);
    const spy = jest.spyOn(storage, 'setMany').mockImplementation(async entries => {
      await setMany(entries);
      return spy.mock.calls.length === writeCount ? new Promise(() => undefined) : undefined;
    });
    driver.recorder.discard();
    await jest.advanceTimersByTimeAsync(0);

    driver.endProcess();
    await driver.launchApp();

    expect(getTrekStore(driver.runtime).getState().trek).toBeNull();
    expect([...storage.values.keys()].join()).not.toContain('trackChunks');
  });

  it('does not offer again a trek that reached the library', async () => {
    await driver.walkSteps(3);
    await driver.recorder.pause();
    const pausedValue = driver.phone.storage.values.get('trek');
    await driver.recorder.stop('Walk');
    driver.phone.storage.values.set('trek', pausedValue);

    driver.endProcess();
    await driver.launchApp();

    expect(driver.runtime.stores.recordings.getState().trek).toBeNull();
  });

  it('loads 80 hours of points from values far below 2 MB', async () => {
    await driver.walkSteps(28_800);

    driver.endProcess();
    await driver.launchApp();

    expect((await driver.stopAndRead()).segments[0]).toHaveLength(28_800);
    expect(
      Math.max(...[...driver.phone.storage.values.values()].map(value => value.length)),
    ).toBeLessThan(20_000);
  });
});
