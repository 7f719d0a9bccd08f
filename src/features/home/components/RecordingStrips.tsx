import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { Fade } from '../../../shared/components/Fade';
import { colors, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { RECORDING_STRIP_HEIGHT, RecordingStrip } from './RecordingStrip';

/** The height that the strips cover. It does not change with their values. */
export function useRecordingStripsHeight(): number {
  const count = useStore(
    useRuntime().stores.recordings,
    recordings => Object.values(recordings).filter(Boolean).length,
  );
  return count * (RECORDING_STRIP_HEIGHT + spacing.sm);
}

/** Floats over the bottom of Home while a trip or a trek is being recorded. */
export function RecordingStrips() {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { trip, trek } = useStore(stores.recordings);
  const paddingBottom = useBottomPadding();

  /** A stopped trip cannot be resumed. A trek's `stop` asks its own question, which names the track. */
  async function confirmAndStopTrip(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: t('home.stopTrip.title'),
      message: t('home.stopTrip.message'),
      confirmLabel: t('home.stopTrip.confirm'),
      cancelLabel: t('home.stopTrip.cancel'),
    });
    if (isConfirmed) {
      await stores.recordings.getState().trip?.stop();
    }
  }

  if (trip === null && trek === null) {
    return null;
  }
  return (
    <View style={[styles.strips, { paddingBottom }]}>
      <Fade edge="bottom" style={styles.fade} />
      {trip && <RecordingStrip recording={trip} onStop={confirmAndStopTrip} />}
      {trek && <RecordingStrip recording={trek} onStop={trek.stop} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strips: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  fade: { top: -spacing.xl, height: spacing.xl },
});
