import { useEffect, useRef, useState } from 'react';

import type { AppRuntime } from '../../../core/runtime/appRuntime';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { showConfirmation } from '../../../core/runtime/userActions';
import { i18n } from '../../../i18n';
import { getLevelStore } from '../store';
import { computeCalibration, type TiltSample } from '../utils/calibration';
import type { Pose, Tilt } from '../utils/tilt';

/** Pressing the button rocks the phone, so the samples of this first period are discarded. */
const SETTLE_MILLIS = 800;
const MEASURE_MILLIS = 1000;

export type Calibration = {
  isMeasuring: boolean;
  addSample(sample: TiltSample): void;
  calibrateZero(): void;
  resetZero(pose: Pose): Promise<void>;
};

function saveOffset(runtime: AppRuntime, pose: Pose, offset: Tilt | null): Promise<boolean> {
  return getLevelStore(runtime).update(({ offsets }) => ({
    offsets: { ...offsets, [pose]: offset },
  }));
}

async function finishCalibration(runtime: AppRuntime, samples: TiltSample[]): Promise<void> {
  const result = computeCalibration(samples);
  if (result.outcome !== 'measured') {
    const message = i18n.t(`level.calibration.${result.outcome}`);
    runtime.stores.toasts.show({ message, tone: 'warning' });
  } else if (await saveOffset(runtime, result.pose, result.offset)) {
    showConfirmation(
      runtime,
      i18n.t('level.calibration.saved', { pose: describePose(result.pose) }),
    );
  }
}

function describePose(pose: Pose): string {
  return i18n.t(`level.poses.${pose}`);
}

export function useCalibration(): Calibration {
  const runtime = useRuntime();
  const [isMeasuring, setIsMeasuring] = useState(false);
  const samples = useRef<TiltSample[] | null>(null);

  useEffect(() => {
    if (!isMeasuring) {
      return undefined;
    }
    const measuredSamples: TiltSample[] = [];
    const settleTimer = setTimeout(() => {
      samples.current = measuredSamples;
    }, SETTLE_MILLIS);
    const finishTimer = setTimeout(() => {
      setIsMeasuring(false);
      finishCalibration(runtime, measuredSamples);
    }, SETTLE_MILLIS + MEASURE_MILLIS);
    return () => {
      clearTimeout(settleTimer);
      clearTimeout(finishTimer);
      samples.current = null;
    };
  }, [isMeasuring, runtime]);

  async function resetZero(pose: Pose): Promise<void> {
    const offset = getLevelStore(runtime).getState().offsets[pose] ?? null;
    if (await saveOffset(runtime, pose, null)) {
      runtime.stores.toasts.show({
        message: i18n.t('level.calibration.cleared', { pose: describePose(pose) }),
        action: { label: i18n.t('common.undo'), onPress: () => saveOffset(runtime, pose, offset) },
      });
    }
  }

  return {
    isMeasuring,
    addSample: sample => samples.current?.push(sample),
    calibrateZero: () => setIsMeasuring(true),
    resetZero,
  };
}
