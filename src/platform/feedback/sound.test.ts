import { Platform } from 'react-native';
import Player from 'react-native-sound';

import { createSound } from './sound';

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => ({
      play: jest.fn(),
      stop: jest.fn().mockReturnThis(),
      release: jest.fn(),
      setNumberOfLoops: jest.fn(),
    })),
    { setCategory: jest.fn() },
  ),
);

function finishLoading() {
  Player.mock.lastCall[2](null);
  return Player.mock.results.at(-1).value;
}

it.each([
  ['android', 'Alarm'],
  ['ios', 'Playback'],
])('plays in silent mode on %s through the %s category', (platform, category) => {
  jest.replaceProperty(Platform, 'OS', platform);

  createSound().playSound('overSpeed');

  expect(Player.setCategory).toHaveBeenLastCalledWith(category, true);
});

it('loops on request', () => {
  createSound().playSound('alarm', { isLooping: true });

  const player = finishLoading();

  expect(player.setNumberOfLoops).toHaveBeenCalledWith(-1);
  expect(player.play).toHaveBeenCalled();
});

it('does not play a sound that was stopped while loading', () => {
  const sound = createSound();
  sound.playSound('alarm', { isLooping: true });

  sound.stopSound('alarm');

  expect(finishLoading().play).not.toHaveBeenCalled();
});
