import { createFix } from '../../../../dev/fakes/fakeLocation';
import {
  armInBackground,
  getGeofenceId,
  getState,
  phone,
  relaunch,
  runtime,
  travelTo,
} from '../../../../test/alarmJourneyFixture';
import { getPositionSouthOfStop } from '../../../../test/gpsAlarmFixture';
import { getAlarmRinger } from './AlarmRinger';

describe('update rate', () => {
  it.each([
    [200_000, 300_000, false],
    [15_000, 60_000, false],
    [8000, 10_000, true],
    [2000, 1000, true],
  ])('at %d m takes a fix every %d ms', async (distanceM, intervalMillis, isContinuous) => {
    await armInBackground();

    await travelTo(distanceM);

    expect(phone.backgroundTracker.config).toMatchObject({ intervalMillis, isContinuous });
  });

  it.each([13_000, 25_000, 61_000, 300_000])(
    'notices within 100 m a 350 km/h train that leaves a station %d m away',
    async stationDistanceM => {
      await armInBackground();
      await travelTo(stationDistanceM, { speedMs: 0 });

      let distanceM = stationDistanceM;
      while (getState() === 'armed') {
        const { intervalMillis } = phone.backgroundTracker.config;
        distanceM -= (97 * intervalMillis) / 1000;
        await travelTo(distanceM, {}, intervalMillis);
      }

      expect(distanceM).toBeGreaterThan(400);
    },
  );

  it('speeds up at the outer geofence when the periodic fixes have stopped', async () => {
    await armInBackground();
    await travelTo(200_000);

    await phone.backgroundTracker.enterGeofence(
      getGeofenceId(12_500),
      createFix(getPositionSouthOfStop(12_400)),
    );

    expect(phone.backgroundTracker.config).toMatchObject({ isContinuous: true });
    expect(getState()).toBe('armed');
  });

  it('uses the fastest rate when relaunched with an old position', async () => {
    await armInBackground();
    await travelTo(200_000);
    await jest.advanceTimersByTimeAsync(3_600_000);

    await relaunch();

    expect(phone.backgroundTracker.config).toMatchObject({ intervalMillis: 1000 });
  });

  it('stops the tracker and forgets the position when the last alarm is switched off', async () => {
    await armInBackground();
    await travelTo(9000);

    await getAlarmRinger(runtime).switchOff('stop');
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.backgroundTracker.config).toBeNull();
    expect(phone.storage.values.get('gpsAlarmPath')).not.toContain('lat');
  });
});

describe('while ringing', () => {
  it('keeps the tracker at its lowest rate, so that a reboot relaunches the app', async () => {
    await armInBackground();

    await travelTo(400);

    expect(phone.backgroundTracker.config).toMatchObject({
      intervalMillis: 300_000,
      isContinuous: false,
      geofences: [],
    });
  });

  it('stops the tracker when the alarm is dismissed', async () => {
    await armInBackground();
    await travelTo(400);

    await getAlarmRinger(runtime).switchOff('stop');
    await runtime.location.waitUntilIdle();

    expect(phone.backgroundTracker.config).toBeNull();
  });

  it('stops the tracker after 30 minutes without a dismissal', async () => {
    await armInBackground();
    await travelTo(400);

    await travelTo(-9000, {}, 30 * 60_000);

    expect(phone.backgroundTracker.config).toBeNull();
  });
});
