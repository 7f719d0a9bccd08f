import { mergeFixes } from './deviceFixes';

const createFixAt = (time: string, lat = 60) => ({ lat, lon: 25, accM: 5, batteryPct: null, time });

it('orders fixes by instant, whatever the precision of their times', () => {
  const earlierFix = createFixAt('2027-01-10T12:00:00Z');
  const laterFix = createFixAt('2027-01-10T12:00:00.500000Z');

  expect(mergeFixes([earlierFix], [laterFix])).toEqual([laterFix, earlierFix]);
});

it('keeps the first of several fixes with the same time', () => {
  const fixes = [1, 2, 3].map(lat => createFixAt('2027-01-10T12:00:00Z', lat));

  expect(mergeFixes(fixes.slice(0, 2), fixes.slice(2))).toEqual([fixes[0]]);
});

it('keeps the latest 200', () => {
  const fixes = Array.from({ length: 201 }, (_, index) =>
    createFixAt(new Date(-index).toISOString()),
  );

  expect(mergeFixes(fixes.slice(1), fixes.slice(0, 1))).toEqual(fixes.slice(0, 200));
});
