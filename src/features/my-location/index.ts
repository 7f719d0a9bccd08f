import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { MyLocationCard } from './components/MyLocationCard';
import { MyLocationScreen } from './screens/MyLocationScreen';
import { PhotoShareScreen } from './screens/PhotoShareScreen';

export const myLocationFeature: FeatureModule = {
  tools: [
    {
      id: 'my-location',
      nameKey: 'myLocation.title',
      icon: 'crosshairs-gps',
      tint: colors.accent,
      route: 'MyLocation',
      defaultOrder: 1,
      placement: 'banner',
      Tile: MyLocationCard,
    },
  ],
  routes: {
    MyLocation: { getComponent: () => MyLocationScreen },
    PhotoShare: { getComponent: () => PhotoShareScreen },
  },
};
