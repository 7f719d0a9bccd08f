import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../../shared/services/device';

export function createKeepAwake(): KeepAwake {
  const locks = new Set<symbol>();
  return {
    acquire() {
      const lock = Symbol('keepAwake');
      locks.add(lock);
      activateKeepAwake();
      return () => {
        if (locks.delete(lock) && locks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
