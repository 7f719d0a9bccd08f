import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { createVibration } from './vibration';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

function createVibrationOn(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  return createVibration();
}

it('uses a haptic for an iOS tick, not the 400 ms vibration', () => {
  createVibrationOn('ios').vibrate('tick');

  expect(trigger).toHaveBeenCalledWith('impactLight');
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

it('does not let a tick replace the repeating alarm', () => {
  const vibration = createVibrationOn('android');

  vibration.vibrate('alarm');
  vibration.vibrate('tick');

  expect(Vibration.vibrate.mock.calls).toEqual([[[0, 800, 400], true]]);
});

it('vibrates again after the alarm is cancelled', () => {
  const vibration = createVibrationOn('android');
  vibration.vibrate('alarm');

  vibration.cancelVibration();
  vibration.vibrate('confirm');

  expect(Vibration.vibrate).toHaveBeenLastCalledWith(30);
});
