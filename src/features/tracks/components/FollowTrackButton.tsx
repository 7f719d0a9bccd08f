import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { ActionSheet, type SheetAction } from '../../../shared/components/ActionSheet';
import { MapButton } from '../../../shared/components/IconButton';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { TrackSummary } from '../library/trackSummary';
import { describeLengthAndOrigin } from '../utils/describeTrack';
import { listFollowChoices } from '../utils/listFollowChoices';

type Props = {
  tracks: TrackSummary[];
  followedTrack: TrackSummary | undefined;
  onChange(trackId: string | null): void;
};

/** Offers a few tracks. Any other can be followed from its own screen. */
export function FollowTrackButton({ tracks, followedTrack, onChange }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function listActions(): SheetAction[] {
    const choices = listFollowChoices(tracks, followedTrack);
    const actions = choices.map(({ track, label }): SheetAction => ({
      icon: 'map-marker-path',
      label,
      detail: describeLengthAndOrigin(track, formatter),
      isSelected: track === followedTrack,
      onPress: () => onChange(track.id),
    }));
    actions.push({
      icon: 'folder-outline',
      label: t('tracks.trekking.browse'),
      detail: t('tracks.trekking.browseDetail'),
      onPress: () => navigation.navigate('Tracks', undefined, { pop: true }),
    });
    if (followedTrack) {
      actions.push({
        icon: 'close',
        label: t('tracks.trekking.stopFollowing'),
        onPress: () => onChange(null),
      });
    }
    return actions;
  }

  return (
    <>
      <MapButton
        icon="map-marker-path"
        label={t('tracks.trekking.follow')}
        isActive={followedTrack !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('tracks.trekking.follow')}
          actions={listActions()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
