import type { AppRuntime } from '../../../core/runtime/appRuntime';
import { confirmDestructiveAction, showConfirmation } from '../../../core/runtime/userActions';
import { i18n } from '../../../i18n';
import type { ActiveRecording } from '../../../store/recordingsStore';
import type { Trek } from './trek';
import { getTrekRecorder } from './TrekRecorder';
import { getTrekStore } from './trekStorage';

/** Six hours each, from midnight. */
const DAY_PARTS = ['night', 'morning', 'afternoon', 'evening'] as const;

export function suggestTrekName({ startedAtMillis }: Trek): string {
  const dayPart = DAY_PARTS[Math.floor(new Date(startedAtMillis).getHours() / 6)] ?? 'morning';
  return i18n.t(`tracks.trekking.defaultName.${dayPart}`);
}

/** Stops the trek and tells the user what became of it. */
export async function finishTrek(runtime: AppRuntime, name: string) {
  const outcome = await getTrekRecorder(runtime).stop(name);
  if (outcome === 'saved') {
    showConfirmation(runtime, i18n.t('tracks.trekking.saved', { name }));
  } else if (outcome === 'empty') {
    runtime.stores.toasts.show({ message: i18n.t('tracks.trekking.nothingRecorded') });
  }
  return outcome;
}

export async function discardTrek(runtime: AppRuntime): Promise<void> {
  const isConfirmed = await confirmDestructiveAction(runtime, {
    title: i18n.t('tracks.trekking.discardTitle'),
    message: i18n.t('tracks.trekking.discardMessage'),
    confirmLabel: i18n.t('tracks.trekking.discard'),
  });
  if (isConfirmed) {
    await getTrekRecorder(runtime).discard();
  }
}

/** A finished trek cannot be resumed, so one stray tap on Home must not end it. */
async function confirmAndFinishTrek(runtime: AppRuntime, trek: Trek): Promise<void> {
  const name = suggestTrekName(trek);
  const isConfirmed = await runtime.services.dialogs.confirm({
    title: i18n.t('tracks.trekking.finishQuestion'),
    message: i18n.t('tracks.trekking.finishMessage', { name }),
    confirmLabel: i18n.t('tracks.trekking.save'),
    cancelLabel: i18n.t('common.cancel'),
  });
  if (isConfirmed) {
    await finishTrek(runtime, name);
  }
}

function describeRecording(runtime: AppRuntime, trek: Trek): ActiveRecording {
  const clock = getTrekRecorder(runtime).getClock(trek);
  const isWaiting = trek.status === 'recording' && clock.runningSinceMillis === null;
  return {
    ...clock,
    label: i18n.t(`tracks.trekking.strip.${isWaiting ? 'waiting' : trek.status}`),
    route: 'Trekking',
    distanceM: trek.totals.distanceM,
    stop: () => confirmAndFinishTrek(runtime, trek),
  };
}

/** Keeps `stores.recordings.trek` in step with the trek. */
export function publishTrek(runtime: AppRuntime): void {
  const store = getTrekStore(runtime);
  function publish(): void {
    const { trek } = store.getState();
    runtime.stores.recordings.setState({ trek: trek && describeRecording(runtime, trek) });
  }
  store.subscribe(publish);
  // The clock may have stopped while the app was in the background.
  runtime.stores.device.subscribe(publish);
  publish();
}
