import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { PromptSheet } from '../../../shared/components/PromptSheet';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { nameSchema } from '../../../shared/utils/schemas';
import type { Trek } from '../trek/trek';
import { discardTrek, finishTrek, suggestTrekName } from '../trek/trekActions';
import { getTrekRecorder } from '../trek/TrekRecorder';

export function TrekControls({ trek }: { trek: Trek | null }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const recorder = getTrekRecorder(runtime);
  const [finishingTrekId, setFinishingTrekId] = useState<string | null>(null);
  const closeSheet = (): void => setFinishingTrekId(null);

  function start(): void {
    runtime.services.vibration.vibrate('confirm');
    recorder.start();
  }

  function pause(): void {
    runtime.services.vibration.vibrate('confirm');
    recorder.pause();
  }

  if (trek === null) {
    return <Button icon="play" label={t('tracks.trekking.start')} onPress={start} />;
  }

  const finish = async (name: string): Promise<boolean> => {
    const outcome = await finishTrek(runtime, name);
    if (outcome === 'saved') {
      navigation.navigate('TrackDetail', { trackId: trek.id });
    }
    return outcome !== 'failed';
  };

  return (
    <>
      <ButtonRow>
        {trek.status === 'recording' ? (
          <Button icon="pause" label={t('tracks.trekking.pause')} onPress={pause} />
        ) : (
          <Button icon="play" label={t('tracks.trekking.resume')} onPress={start} />
        )}
        <Button
          variant="danger"
          icon="stop"
          label={t('tracks.trekking.stop')}
          onPress={() =>
            trek.lastPoint ? setFinishingTrekId(trek.id) : finish(suggestTrekName(trek))
          }
        />
      </ButtonRow>
      {finishingTrekId === trek.id && (
        <PromptSheet
          title={t('tracks.trekking.finishTitle')}
          field={{ label: t('common.name'), selectTextOnFocus: true, autoFocus: false }}
          initialText={suggestTrekName(trek)}
          schema={nameSchema}
          submitLabel={t('tracks.trekking.save')}
          onSubmit={finish}
          onClose={closeSheet}
        >
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('tracks.trekking.keepGoing')}
              onPress={closeSheet}
            />
            <Button
              variant="danger"
              label={t('tracks.trekking.discard')}
              onPress={() => discardTrek(runtime)}
            />
          </ButtonRow>
        </PromptSheet>
      )}
    </>
  );
}
