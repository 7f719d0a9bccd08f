import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { getAlarmStores, type GpsAlarm } from '../store';

/** The alarms in `state`, or all of them, newest first. */
export function useAlarms(state?: GpsAlarm['state']): GpsAlarm[] {
  return useStore(
    getAlarmStores(useRuntime()).alarms,
    useShallow(({ items }) =>
      items
        .filter(alarm => state === undefined || alarm.state === state)
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    ),
  );
}
