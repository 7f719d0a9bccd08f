import { z } from 'zod';

import { type AppRuntime, definePerRuntime } from '../../core/runtime/appRuntime';
import { createMemoryStore } from '../../shared/storage/createMemoryStore';
import { createPersistedStore } from '../../shared/storage/createPersistedStore';
import { fixSchema, latLonSchema, nameSchema } from '../../shared/utils/schemas';
import { MAX_RADIUS_M, MIN_RADIUS_M } from './utils/radius';

const alarmSchema = z.object({
  id: z.string(),
  placeLat: latLonSchema.shape.lat,
  placeLon: latLonSchema.shape.lon,
  label: nameSchema,
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  state: z.enum(['armed', 'triggered', 'off']),
  createdAt: z.iso.datetime(),
  armedMillis: z.number(),
  triggeredMillis: z.number().nullable(),
});

/** `seenMillis` is on the phone's clock, like `armedMillis`. A fix's own timestamp may be satellite time. */
const observationSchema = z.object({ fix: fixSchema, seenMillis: z.number() });

export type GpsAlarm = z.infer<typeof alarmSchema>;
export type AlarmDraft = Omit<GpsAlarm, 'state' | 'armedMillis' | 'triggeredMillis'>;
export type Observation = z.infer<typeof observationSchema>;

export const ARMING_ID_PREFIX = 'gps-alarm:';

/** An alarm that triggered longer ago is still shown when the app opens, but its sound is not restarted. */
const MAX_RESUME_AGE_MILLIS = 30 * 60_000;

export const getAlarmStores = definePerRuntime(({ persistence }) => ({
  /** Not a collection store: an alarm's state must change at once, even when the write fails. */
  alarms: createPersistedStore<{ items: GpsAlarm[] }>(persistence, {
    key: 'gpsAlarms',
    version: 1,
    schema: z.object({ items: z.array(alarmSchema) }),
    initialState: { items: [] },
  }),
  /** The start of the path to the next fix. It is stored, because that fix may reach a new process. */
  path: createPersistedStore<{ start: Observation | null }>(persistence, {
    key: 'gpsAlarmPath',
    version: 1,
    schema: z.object({ start: observationSchema.nullable() }),
    initialState: { start: null },
  }),
  test: createMemoryStore(persistence, { isRinging: false }),
}));

export function listAlarms(runtime: AppRuntime, state?: GpsAlarm['state']): GpsAlarm[] {
  const { items } = getAlarmStores(runtime).alarms.getState();
  return state ? items.filter(alarm => alarm.state === state) : items;
}

/** The triggered alarms that must ring again if the process or the phone restarts. */
export function listResumableAlarms(runtime: AppRuntime): GpsAlarm[] {
  return listAlarms(runtime, 'triggered').filter(
    alarm => Date.now() - (alarm.triggeredMillis ?? 0) < MAX_RESUME_AGE_MILLIS,
  );
}

export function findAlarm(runtime: AppRuntime, id: string | undefined): GpsAlarm | null {
  return listAlarms(runtime).find(alarm => alarm.id === id) ?? null;
}

/** Adds or replaces the alarm `id`, or removes it when `alarm` is null. Resolves to false when the write fails. */
export function writeAlarm(
  runtime: AppRuntime,
  id: string,
  alarm: GpsAlarm | null,
): Promise<boolean> {
  return getAlarmStores(runtime).alarms.update(({ items }) => ({
    items: items.filter(item => item.id !== id).concat(alarm ?? []),
  }));
}

/** The ID of an alarm's geofence and notification. It changes with each arming, so late events match nothing. */
export function getArmingId({ id, armedMillis }: GpsAlarm): string {
  return `${ARMING_ID_PREFIX}${id}:${armedMillis}`;
}
