import { getBatteryLevel } from 'react-native-device-info';

import { battery } from './deviceInfo';

jest.mock('react-native-device-info', () => ({ getBatteryLevel: jest.fn() }));
jest.mock('react-native-localize', () => ({}));

it.each([
  [0.57999, 58],
  [1, 100],
  [0, null],
  [-1, null],
])('reports the battery level %d as %s', async (level, expectedPct) => {
  getBatteryLevel.mockResolvedValue(level);

  expect(await battery.getBatteryPct()).toBe(expectedPct);
});
