import { createLimitSchema, stepLimitMs } from './speedLimit';

const MPH = 0.44704;

it.each([
  [50, 1, 55],
  [50, -1, 45],
  [52, 1, 55],
  [52, -1, 50],
])('steps %d km/h in direction %d to %d km/h', (limitKmh, direction, expectedKmh) => {
  expect(stepLimitMs(limitKmh / 3.6, direction, 'metric')).toBeCloseTo(expectedKmh / 3.6);
});

it('starts at 30 mph in imperial units', () => {
  expect(stepLimitMs(null, 1, 'imperial')).toBeCloseTo(30 * MPH);
});

it('turns the limit off below the lowest step', () => {
  expect(stepLimitMs(5 / 3.6, -1, 'metric')).toBeNull();
});

it.each(['65', ' 65 ', '６５'])('reads %j as 65 mph', text => {
  expect(createLimitSchema('imperial').parse(text)).toBeCloseTo(65 * MPH);
});

it.each(['', '0', '-30', 'fast', '1000', '1,000', '7.5'])(
  'refuses %j and names the range',
  text => {
    const { error } = createLimitSchema('metric').safeParse(text);

    expect(error.issues[0].message).toBe('Enter a whole number from 1 to 999');
  },
);
