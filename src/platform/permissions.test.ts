import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function setUp(platform, grantedPermissions, version = 36) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const getStatus = permission => (grantedPermissions.includes(permission) ? 'granted' : 'denied');
  check.mockImplementation(async permission => getStatus(permission));
  checkMultiple.mockImplementation(async permissions =>
    Object.fromEntries(permissions.map(permission => [permission, getStatus(permission)])),
  );
  return createPermissions();
}

it('reports approximate Android location as granted but not precise', async () => {
  const permissions = setUp('android', [COARSE]);

  expect(await permissions.check('location')).toBe('granted');
  expect(await permissions.checkPreciseLocation()).toBe(false);
});

it('requests fine and coarse Android location together', async () => {
  await setUp('android', []).request('location');

  expect(requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
});

it.each([
  [28, 'granted'],
  [29, 'requestable'],
])(
  'with foreground location on API level %i, reports background location as %s',
  async (version, expected) => {
    expect(await setUp('android', [FINE], version).check('backgroundLocation')).toBe(expected);
  },
);

it('remembers that an Android request was blocked', async () => {
  const permissions = setUp('android', []);
  requestMultiple.mockResolvedValueOnce({ [FINE]: 'blocked', [COARSE]: 'blocked' });

  await permissions.request('location');

  expect(await permissions.check('location')).toBe('blocked');
});

it('requests full accuracy on iOS when only approximate location is granted', async () => {
  const permissions = setUp('ios', ['ios.permission.LOCATION_WHEN_IN_USE']);
  checkLocationAccuracy.mockResolvedValueOnce('reduced');

  await permissions.request('location');

  expect(requestLocationAccuracy).toHaveBeenCalledWith({ purposeKey: 'PreciseLocation' });
});

it('does not query the iOS accuracy without permission, where the query rejects', async () => {
  await setUp('ios', []).checkPreciseLocation();

  expect(checkLocationAccuracy).not.toHaveBeenCalled();
});
