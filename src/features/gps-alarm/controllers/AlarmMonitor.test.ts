import { createFix } from '../../../../dev/fakes/fakeLocation';
import {
  armInBackground,
  getGeofenceId,
  getState,
  listRungLabels,
  phone,
  relaunch,
  travelTo,
} from '../../../../test/alarmJourneyFixture';
import { getPositionSouthOfStop, STOP } from '../../../../test/gpsAlarmFixture';
import { terminateProcess } from '../../../../test/startRuntime';

describe('triggering', () => {
  it('shows one notification and becomes triggered on a background route into a 500 m radius', async () => {
    await armInBackground();

    for (const distanceM of [2000, 1200, 600, 450, 200, 0]) {
      await travelTo(distanceM);
    }

    expect(phone.notifications.history).toMatchObject([{ channel: 'alarm', title: 'Vianen' }]);
    expect(getState()).toBe('triggered');
  });

  it('stays armed just outside the radius', async () => {
    await armInBackground();

    await travelTo(510);

    expect(getState()).toBe('armed');
  });

  it('rings when the path between two fixes crosses the circle, without a geofence event', async () => {
    await armInBackground({ radiusM: 200 });

    await phone.emitFix({ lat: 51.9964, lon: 5 });
    await jest.advanceTimersByTimeAsync(18_000);
    await phone.emitFix({ lat: 52.0036, lon: 5 });

    expect(listRungLabels()).toEqual(['Vianen']);
  });

  it('rings after a tunnel whose inaccurate fixes lie between the two ends of the path', async () => {
    await armInBackground();

    await travelTo(1500);
    await travelTo(-3000, { accuracyM: 3000 });
    await travelTo(-900);

    expect(getState()).toBe('triggered');
  });

  it('ignores the part of the path from before an alarm was armed', async () => {
    await armInBackground({ id: 'far', placeLat: 55 });
    await travelTo(900);
    await jest.advanceTimersByTimeAsync(60_000);
    await armInBackground();

    await travelTo(-900);

    expect(getState()).toBe('armed');
  });

  it('ignores a very inaccurate fix inside the radius', async () => {
    await armInBackground();

    await travelTo(100, { accuracyM: 3000 });

    expect(getState()).toBe('armed');
  });

  it('ignores a cached fix from before it was armed', async () => {
    await armInBackground();

    await travelTo(0, { timestampMillis: Date.now() - 3_600_000 });

    expect(getState()).toBe('armed');
  });

  it('rings although the phone’s clock is an hour ahead of the fixes', async () => {
    await armInBackground();

    await travelTo(900, { timestampMillis: Date.now() - 3_600_000 });
    await travelTo(400, { timestampMillis: Date.now() - 3_600_000 });

    expect(getState()).toBe('triggered');
  });

  it('rings after the phone’s clock is set back', async () => {
    await armInBackground();
    jest.setSystemTime(Date.now() - 3_600_000);

    await travelTo(400);

    expect(getState()).toBe('triggered');
  });

  it('rings only the alarm whose radius is reached, and keeps watching the other', async () => {
    await armInBackground({ id: 'early', label: 'Get ready', radiusM: 3000 });
    await armInBackground();

    await travelTo(2500);
    const labelsAtFirstRadius = listRungLabels();
    await travelTo(400);

    expect(labelsAtFirstRadius).toEqual(['Get ready']);
    expect(listRungLabels()).toEqual(['Get ready', 'Vianen']);
  });
});

describe('geofence', () => {
  it('rings on an entry event that arrives late, from beyond the stop', async () => {
    await armInBackground();

    await phone.backgroundTracker.enterGeofence(
      getGeofenceId(),
      createFix(getPositionSouthOfStop(-700)),
    );

    expect(getState()).toBe('triggered');
  });

  it.each([
    ['the event', [0, 1]],
    ['the fix', [1, 0]],
  ])('rings once for an entry event and a fix together, with %s first', async (_, order) => {
    await armInBackground();
    const fix = createFix(STOP);
    const reports = [
      () => phone.backgroundTracker.enterGeofence(getGeofenceId(), fix),
      () => phone.backgroundTracker.recordFix(fix),
    ];

    await Promise.all(order.map(index => reports[index]?.()));

    expect(listRungLabels()).toEqual(['Vianen']);
  });

  it('ignores an entry event with a very inaccurate fix', async () => {
    await armInBackground();

    await phone.backgroundTracker.enterGeofence(
      getGeofenceId(),
      createFix({ ...STOP, accuracyM: 3000 }),
    );

    expect(getState()).toBe('armed');
  });

  it('ignores an entry event from an earlier arming', async () => {
    await armInBackground();
    const earlierEvent = [getGeofenceId(), createFix(STOP)] as const;
    await jest.advanceTimersByTimeAsync(60_000);
    await armInBackground();

    await phone.backgroundTracker.enterGeofence(...earlierEvent);

    expect(getState()).toBe('armed');
  });
});

describe('without a running app', () => {
  it('rings in a process that was launched in the background', async () => {
    await armInBackground();
    await relaunch();

    await travelTo(400);

    expect(listRungLabels()).toEqual(['Vianen']);
  });

  it('restarts the tracker with the geofence after a reboot', async () => {
    await armInBackground();
    phone.backgroundTracker.config = null;

    await relaunch();

    expect(phone.backgroundTracker.config?.geofences).toContainEqual(
      expect.objectContaining({ ...STOP, radiusM: 500 }),
    );
  });

  it('rings when the two fixes of a crossing reach different processes', async () => {
    await armInBackground();
    await travelTo(700);
    await relaunch();

    await travelTo(-700);

    expect(getState()).toBe('triggered');
  });

  it('rings once for a backlog that enters the radius', async () => {
    await armInBackground();
    terminateProcess(phone);
    for (const distanceM of [900, 400, 100]) {
      await travelTo(distanceM);
    }

    await relaunch();

    expect(listRungLabels()).toEqual(['Vianen']);
  });

  it('ignores a replayed fix from before it was armed', async () => {
    const earlierFix = createFix({ ...STOP, timestampMillis: Date.now() - 1000 });
    await armInBackground();
    phone.backgroundTracker.backlog.set('earlier', earlierFix);

    await relaunch();

    expect(getState()).toBe('armed');
  });
});
