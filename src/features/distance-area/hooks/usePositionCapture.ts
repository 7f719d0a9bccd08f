import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HIGH_RATE } from '../../../core/location/locationPlan';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { useLatestRef } from '../../../shared/hooks/useLatestRef';
import type { Fix } from '../../../shared/types/geo';
import { MAX_ACCURACY_M } from '../../../shared/utils/odometer';
import { selectLocationStatus } from '../../../store/locationStore';
import { type AveragedPosition, averageFixes } from '../utils/averageFixes';

const TIMEOUT_MILLIS = 12_000;

export type PositionCapture = {
  /** The number of fixes so far, or null while no capture runs. */
  fixCount: number | null;
  /** True after a capture has failed, until one succeeds. */
  hasFailed: boolean;
  start(): Promise<void>;
  cancel(): void;
};

/** Averages `requiredFixCount` new fixes, or as many as arrive before the timeout. */
export function usePositionCapture(
  requiredFixCount: number,
  onCapture: (position: AveragedPosition) => void,
): PositionCapture {
  const { t } = useTranslation();
  const { location, stores } = useRuntime();
  const [fixCount, setFixCount] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const onCaptureRef = useLatestRef(onCapture);
  const isRunning = fixCount !== null;

  // After the user has left the screen or the app, both the position and the draft may be different.
  useActiveEffect(useCallback(() => () => setFixCount(null), []));

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const fixes: Fix[] = [];
    const previousFix = stores.location.getState().fix;
    const timer = setTimeout(finish, TIMEOUT_MILLIS);
    const registration = location.register({ ...HIGH_RATE, onFix: handleFix });

    function stop(): void {
      clearTimeout(timer);
      registration.release();
    }

    function finish(): void {
      stop();
      const position = averageFixes(fixes);
      setFixCount(null);
      setHasFailed(position === null);
      if (position) {
        onCaptureRef.current(position);
      } else {
        stores.toasts.show({ message: t('distanceArea.position.failed'), tone: 'warning' });
      }
    }

    function handleFix(fix: Fix): void {
      // A restarted source begins with the system's cached fix, which may be from another position.
      const isCached =
        stores.location.getState().isStale || fix.timestampMillis === previousFix?.timestampMillis;
      if (!isCached && fix.accuracyM <= MAX_ACCURACY_M) {
        fixes.push(fix);
        setFixCount(fixes.length);
      }
      if (fixes.length === requiredFixCount) {
        finish();
      }
    }

    return stop;
  }, [isRunning, location, onCaptureRef, requiredFixCount, stores, t]);

  async function start(): Promise<void> {
    if (stores.location.getState().permission === 'requestable') {
      await location.requestPermission('location');
    }
    const state = stores.location.getState();
    const status = selectLocationStatus(state);
    if (status === 'denied' || status === 'disabled' || !state.isPrecise) {
      setHasFailed(true);
    } else {
      setFixCount(0);
    }
  }

  return { fixCount, hasFailed, start, cancel: () => setFixCount(null) };
}
