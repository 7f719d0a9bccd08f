import { INITIAL_OVER_SPEED_STATE, updateOverSpeed } from './overSpeed';

function isActiveAfter(speedsMs, limitMs = 20) {
  return speedsMs.reduce(
    (state, speedMs) => updateOverSpeed(state, speedMs, limitMs),
    INITIAL_OVER_SPEED_STATE,
  ).isActive;
}

it.each([
  ['stays off for two fixes over the limit', [21, 21], false],
  ['activates on the third fix over the limit', [21, 21, 21], true],
  ['stays off at exactly the limit', [20, 20, 20], false],
  ['restarts the count after a slower fix', [21, 21, 19.9, 21], false],
  ['restarts the count after an unknown speed', [21, 21, null, 21], false],
  ['stays active at 95% of the limit', [21, 21, 21, 19], true],
  ['re-arms below 95% of the limit', [21, 21, 21, 18.9], false],
])('%s', (_name, speedsMs, expected) => {
  expect(isActiveAfter(speedsMs)).toBe(expected);
});

it('stays off without a limit', () => {
  expect(isActiveAfter([90, 90, 90], null)).toBe(false);
});
