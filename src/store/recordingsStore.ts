import type { ToolRouteName } from '../shared/types/navigation';

/** What Home's recording strip shows. */
export type ActiveRecording = {
  /** Translated, such as "Recording trip". */
  label: string;
  route: ToolRouteName;
  distanceM: number;
  /** The duration completed before `runningSinceMillis`. */
  elapsedMillis: number;
  /** Null while the recording is paused. */
  runningSinceMillis: number | null;
  stop(): Promise<void>;
};

export type RecordingsState = { trip: ActiveRecording | null; trek: ActiveRecording | null };

export function computeRecordingDurationS(
  {
    elapsedMillis,
    runningSinceMillis,
  }: Pick<ActiveRecording, 'elapsedMillis' | 'runningSinceMillis'>,
  nowMillis: number,
): number {
  const runningMillis =
    runningSinceMillis === null ? 0 : Math.max(0, nowMillis - runningSinceMillis);
  return (elapsedMillis + runningMillis) / 1000;
}
