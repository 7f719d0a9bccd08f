import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { FullState } from '../../../shared/components/FullState';
import { Screen } from '../../../shared/components/Screen';
import { colors } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { LibraryLoadState } from '../components/LibraryLoadState';
import { TrackDetail } from '../components/TrackDetail';
import { useTrackSummaries } from '../hooks/useTrackSummaries';
import { findTrack } from '../library/trackLibrary';

export function TrackDetailScreen({ navigation, route }: ScreenProps<'TrackDetail'>) {
  const { t } = useTranslation();
  const { tracks, status, retry } = useTrackSummaries();
  const track = findTrack(tracks, route.params.trackId);
  const title = t('tracks.detail.title');

  if (status !== 'loaded') {
    return <LibraryLoadState title={title} status={status} onRetry={retry} />;
  }
  if (track === undefined) {
    const footer = (
      <Button label={t('tracks.trekking.browse')} onPress={() => navigation.popTo('Tracks')} />
    );
    return (
      <Screen title={title} footer={footer}>
        <FullState
          icon="map-marker-path"
          color={colors.textSecondary}
          title={t('tracks.detail.missingTitle')}
          message={t('tracks.detail.missingMessage')}
        />
      </Screen>
    );
  }
  return <TrackDetail key={track.id} track={track} />;
}
