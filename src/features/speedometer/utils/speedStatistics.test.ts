import { addProgress, computeAverageSpeedMs, EMPTY_STATISTICS } from './speedStatistics';

it('averages over the stops too', () => {
  const statistics = [
    { distanceM: 200, elapsedS: 10, speedMs: 20 },
    { distanceM: 0, elapsedS: 10, speedMs: 0 },
  ].reduce(addProgress, EMPTY_STATISTICS);

  expect(computeAverageSpeedMs(statistics)).toBe(10);
});

it('keeps the average at or below the maximum', () => {
  const statistics = addProgress(EMPTY_STATISTICS, { distanceM: 23, elapsedS: 1, speedMs: 20 });

  expect(computeAverageSpeedMs(statistics)).toBe(20);
});

it('takes the maximum from a tunnel between two stops', () => {
  const statistics = addProgress(EMPTY_STATISTICS, { distanceM: 1800, elapsedS: 90, speedMs: 0 });

  expect(statistics.maxSpeedMs).toBe(20);
});
