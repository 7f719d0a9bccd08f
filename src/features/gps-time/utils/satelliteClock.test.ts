import { computeSatelliteTime, createClockSync } from './satelliteClock';

const NOON_MILLIS = Date.parse('2027-01-10T12:00:00Z');
const TIME = { satelliteTimeMillis: NOON_MILLIS, deviceTimeMillis: NOON_MILLIS + 420 };

it('does not count the delivery delay as a clock error', () => {
  const arrival = { wallMillis: NOON_MILLIS + 420 + 300, monotonicMillis: 5000 };

  expect(computeSatelliteTime(createClockSync(TIME, arrival), arrival)).toEqual({
    utcMillis: NOON_MILLIS + 300,
    deviceErrorMillis: 420,
    syncAgeMillis: 0,
  });
});

it('keeps satellite time when the device clock is set forward by an hour', () => {
  const sync = createClockSync(TIME, { wallMillis: NOON_MILLIS + 420, monotonicMillis: 5000 });

  const time = computeSatelliteTime(sync, {
    wallMillis: NOON_MILLIS + 420 + 2000 + 3_600_000,
    monotonicMillis: 7000,
  });

  expect(time).toMatchObject({ utcMillis: NOON_MILLIS + 2000, deviceErrorMillis: 3_600_420 });
});

it('corrects a date that is 1,024 weeks early', () => {
  const time = { ...TIME, satelliteTimeMillis: Date.parse('2007-05-27T12:00:00Z') };

  const sync = createClockSync(time, { wallMillis: TIME.deviceTimeMillis, monotonicMillis: 0 });

  expect(sync.satelliteMillis).toBe(NOON_MILLIS);
});
