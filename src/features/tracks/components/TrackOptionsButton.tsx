import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { confirmDestructiveAction } from '../../../core/runtime/userActions';
import { ActionSheet } from '../../../shared/components/ActionSheet';
import { MapButton } from '../../../shared/components/IconButton';
import { PromptSheet } from '../../../shared/components/PromptSheet';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { nameSchema } from '../../../shared/utils/schemas';
import { getTrackSummaries, removeTrack } from '../library/trackLibrary';
import type { TrackSummary } from '../library/trackSummary';

export function TrackOptionsButton({ track }: { track: TrackSummary }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(runtime, {
      title: t('tracks.detail.deleteTitle', { name: track.name }),
      message: t('tracks.detail.deleteMessage'),
    });
    if (isConfirmed) {
      // Leaves first, because removing the points of a long track takes a visible time.
      navigation.goBack();
      await removeTrack(runtime, track.id);
    }
  }

  return (
    <>
      <MapButton
        icon="dots-horizontal"
        label={t('tracks.detail.options')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={track.name}
          actions={[
            {
              icon: 'hiking',
              label: t('tracks.detail.follow'),
              detail: t('tracks.detail.followDetail'),
              onPress: () =>
                navigation.navigate('Trekking', { followedTrackId: track.id }, { pop: true }),
            },
            {
              icon: 'pencil-outline',
              label: t('common.rename'),
              onPress: () => setSheet('rename'),
            },
            {
              icon: 'trash-can-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: handleDelete,
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'rename' && (
        <PromptSheet
          title={t('tracks.detail.renameTitle')}
          field={{ label: t('common.name'), selectTextOnFocus: true }}
          initialText={track.name}
          schema={nameSchema}
          onSubmit={name => getTrackSummaries(runtime).put({ ...track, name })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
