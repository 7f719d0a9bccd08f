import { MAX_DEVICE_FIX_COUNT } from '../../../shared/services/deviceLogApi';
import type { Fix } from '../../../shared/types/geo';
import type { DeviceLog, LoggedFix } from '../store';
import { getFixMillis } from './deviceFixes';

/** A periodic fix takes up to 20 s to acquire. Skipping one that comes early would double the interval. */
const EARLY_FIX_TOLERANCE_MILLIS = 30_000;

export type UploadStatus =
  'off' | 'unknownCode' | 'waiting' | 'uploading' | 'locating' | 'uploaded';

export function getIntervalMillis({ intervalMin }: DeviceLog): number {
  return intervalMin * 60_000;
}

/** Accuracy plays no part: for a lost phone, a poor fix is better than none. */
export function isFixDue(log: DeviceLog, fix: Fix, isHistorical: boolean): boolean {
  if (!log.isEnabled || (isHistorical && fix.timestampMillis < log.startMillis)) {
    return false;
  }
  const [latestFix] = log.fixes;
  const elapsedMillis = latestFix ? fix.timestampMillis - getFixMillis(latestFix) : Infinity;
  // A live fix from long before the latest one means that the phone's clock was set back.
  const gapMillis = isHistorical ? elapsedMillis : Math.abs(elapsedMillis);
  return gapMillis >= getIntervalMillis(log) - EARLY_FIX_TOLERANCE_MILLIS;
}

export function appendFix(fixes: LoggedFix[], fix: Fix, batteryPct: number | null): LoggedFix[] {
  const loggedFix: LoggedFix = {
    lat: fix.lat,
    lon: fix.lon,
    accM: fix.accuracyM,
    batteryPct,
    time: new Date(fix.timestampMillis).toISOString(),
    upload: 'pending',
  };
  return [loggedFix, ...fixes].slice(0, MAX_DEVICE_FIX_COUNT);
}

export function listPendingFixes({ fixes }: DeviceLog): LoggedFix[] {
  return fixes.filter(fix => fix.upload === 'pending');
}

/** Whether the server still has to issue a code or confirm a fix. */
export function hasUnsentWork(log: DeviceLog): boolean {
  return (log.isEnabled && log.code === null) || listPendingFixes(log).length > 0;
}

export function getUploadStatus(log: DeviceLog, canReachServer: boolean): UploadStatus {
  if (log.codeStatus === 'unknown') {
    return 'unknownCode';
  }
  if (hasUnsentWork(log)) {
    return canReachServer ? 'uploading' : 'waiting';
  }
  if (!log.isEnabled) {
    return 'off';
  }
  return log.uploadMillis === null ? 'locating' : 'uploaded';
}
