import { createFix, DEFAULT_POSITION } from '../../../dev/fakes/fakeLocation';
import { computeDestination } from '../../shared/utils/geodesy';
import { updateAnchor } from './addressAnchor';

const ANCHOR = { ...DEFAULT_POSITION, createdMillis: 0 };

function createFixAt(distanceM: number, timestampMillis: number, speedMs = 1) {
  return createFix({
    ...computeDestination(DEFAULT_POSITION, 90, distanceM),
    timestampMillis,
    speedMs,
  });
}

it('anchors the first fix at any speed', () => {
  expect(updateAnchor(null, createFixAt(0, 1000, 30), 1000).createdMillis).toBe(1000);
});

it('keeps the anchor within 40 m', () => {
  expect(updateAnchor(ANCHOR, createFixAt(39, 600_000), 600_000)).toBe(ANCHOR);
});

it('moves the anchor beyond 40 m', () => {
  const fix = createFixAt(41, 30_000);

  expect(updateAnchor(ANCHOR, fix, 30_000)).toEqual({
    lat: fix.lat,
    lon: fix.lon,
    createdMillis: 30_000,
  });
});

it('keeps an anchor that is less than 15 s old', () => {
  expect(updateAnchor(ANCHOR, createFixAt(500, 14_000), 14_000)).toBe(ANCHOR);
});

it('keeps the anchor within 500 m at driving speed', () => {
  expect(updateAnchor(ANCHOR, createFixAt(499, 60_000, 15), 60_000)).toBe(ANCHOR);
});

it('moves the anchor beyond 500 m at driving speed', () => {
  expect(updateAnchor(ANCHOR, createFixAt(501, 60_000, 15), 60_000)).not.toBe(ANCHOR);
});

it('moves the anchor when no fix follows one at driving speed', () => {
  expect(updateAnchor(ANCHOR, createFixAt(300, 60_000, 15), 75_000)).not.toBe(ANCHOR);
});
