import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { AddressFinderTile } from './components/AddressFinderTile';
import { AddressFinderScreen } from './screens/AddressFinderScreen';
import { getRecentSearches } from './store';

export const addressFinderFeature: FeatureModule = {
  tools: [
    {
      id: 'address-finder',
      nameKey: 'addressFinder.title',
      icon: 'magnify',
      tint: colors.accent,
      route: 'AddressFinder',
      defaultOrder: 2,
      placement: 'banner',
      Tile: AddressFinderTile,
    },
  ],
  routes: { AddressFinder: { getComponent: () => AddressFinderScreen } },
  start: async runtime => {
    await getRecentSearches(runtime).load();
  },
};
