import type { FeatureModule } from '../../core/runtime/featureModule';
import { colors } from '../../shared/constants/theme';
import { TracksTile, TrekkingTile } from './components/tiles';
import { getTrackImporter } from './library/trackImporter';
import { cleanUpInterruptedWork } from './library/trackLibrary';
import { TrackDetailScreen } from './screens/TrackDetailScreen';
import { TracksScreen } from './screens/TracksScreen';
import { TrekkingScreen } from './screens/TrekkingScreen';
import { publishTrek } from './trek/trekActions';
import { getTrekRecorder } from './trek/TrekRecorder';

export const tracksFeature: FeatureModule = {
  tools: [
    {
      id: 'trekking',
      nameKey: 'tracks.trekking.name',
      icon: 'hiking',
      tint: colors.tintOutdoor,
      route: 'Trekking',
      defaultOrder: 70,
      placement: 'grid',
      Tile: TrekkingTile,
    },
    {
      id: 'tracks',
      nameKey: 'tracks.library.name',
      icon: 'map-marker-path',
      tint: colors.tintOutdoor,
      route: 'Tracks',
      defaultOrder: 110,
      placement: 'grid',
      Tile: TracksTile,
    },
  ],
  routes: {
    Tracks: { getComponent: () => TracksScreen },
    TrackDetail: { getComponent: () => TrackDetailScreen },
    Trekking: { getComponent: () => TrekkingScreen },
  },
  async start(runtime) {
    await getTrekRecorder(runtime).restore();
    publishTrek(runtime);
    await cleanUpInterruptedWork(runtime);
    runtime.services.files.subscribeToOpenedFiles(file => {
      runtime.openRoute({ name: 'Tracks' });
      getTrackImporter(runtime).importFile(file);
    });
  },
  async deleteData(runtime) {
    await getTrackImporter(runtime).cancel();
    await getTrekRecorder(runtime).discard();
  },
};
