import { describeWeatherCode } from './weatherCondition';

it.each([
  [0, 'Clear'],
  [67, 'Freezing rain'],
  [97, 'Thunderstorm'],
  [42, '–'],
  [null, '–'],
])('describes the WMO code %s as "%s"', (code, expected) => {
  expect(describeWeatherCode(code)).toBe(expected);
});
