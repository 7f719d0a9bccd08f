import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { LevelTile } from './components/LevelTile';
import { LevelScreen } from './screens/LevelScreen';
import { getLevelStore } from './store';

export const levelFeature: FeatureModule = {
  tools: [
    {
      id: 'level',
      nameKey: 'level.name',
      icon: 'spirit-level',
      tint: colors.tintMeasure,
      route: 'Level',
      defaultOrder: 60,
      placement: 'grid',
      Tile: LevelTile,
    },
  ],
  routes: { Level: { getComponent: () => LevelScreen } },
  start: async runtime => {
    await getLevelStore(runtime).load();
  },
};
