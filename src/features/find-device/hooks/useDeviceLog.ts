import { useStore } from 'zustand';

import { useIsOnline, useRuntime } from '../../../core/runtime/RuntimeContext';
import { getDeviceLogSync } from '../controllers/DeviceLogSync';
import {
  type DeviceLog,
  getDeviceLogStore,
  getRememberedDevices,
  type RememberedDevice,
} from '../store';
import { getUploadStatus, type UploadStatus } from '../utils/logRules';

export function useDeviceLog<Selection>(selector: (log: DeviceLog) => Selection): Selection {
  return useStore(getDeviceLogStore(useRuntime()), selector);
}

export function useUploadStatus(): UploadStatus {
  const hasFailed = useStore(getDeviceLogSync(useRuntime()).status, status => status.hasFailed);
  const isOnline = useIsOnline();
  return useDeviceLog(log => getUploadStatus(log, isOnline && !hasFailed));
}

export function useRememberedDevices(): RememberedDevice[] {
  return useStore(getRememberedDevices(useRuntime()), state => state.items);
}
