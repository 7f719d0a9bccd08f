import { Platform } from 'react-native';
import Player from 'react-native-sound';

import type { Sound, SoundName } from '../../shared/services/feedback';
import { logFailure } from '../logFailure';

const FILE_NAMES: Record<SoundName, string> = { overSpeed: 'over_speed.wav', alarm: 'alarm.wav' };
const LOOP_INDEFINITELY = -1;

export function createSound(): Sound {
  const players = new Map<SoundName, Player>();

  function stopSound(name: SoundName): void {
    players.get(name)?.stop().release();
    players.delete(name);
  }

  return {
    playSound(name, options) {
      stopSound(name);
      // Both categories play in silent mode. Android applies the category when a player is created.
      Player.setCategory(Platform.OS === 'android' ? 'Alarm' : 'Playback', true);
      const player: Player = new Player(FILE_NAMES[name], Player.MAIN_BUNDLE, error => {
        if (error) {
          logFailure(`Loading the sound ${name}`)(error);
        } else if (players.get(name) === player) {
          player.setNumberOfLoops(options?.isLooping ? LOOP_INDEFINITELY : 0);
          player.play(() => player.release());
        } else {
          // The sound was stopped while it was loading.
          player.release();
        }
      });
      players.set(name, player);
    },
    stopSound,
  };
}
