import { z } from 'zod';

import { definePerRuntime } from '../../core/runtime/appRuntime';
import { createCollectionStore } from '../../shared/storage/createCollectionStore';
import { createPersistedStore } from '../../shared/storage/createPersistedStore';
import { deviceFixSchema } from './utils/deviceFixes';

const loggedFixSchema = deviceFixSchema.extend({
  upload: z.enum(['pending', 'confirmed', 'rejected']),
});

const deviceLogSchema = z.object({
  isEnabled: z.boolean(),
  /** When logging was switched on or the log was erased. Earlier fixes are never logged. */
  startMillis: z.number(),
  intervalMin: z.int().min(5).max(60),
  /** The phone that this log and its code belong to. */
  deviceId: z.string().nullable(),
  code: z.string().nullable(),
  /** `unsaved` until the user has copied, shared or mailed the code. `unknown` once the server has lost it. */
  codeStatus: z.enum(['unsaved', 'saved', 'unknown']),
  /** Latest first, in the order of logging. The pending ones are the upload queue. */
  fixes: z.array(loggedFixSchema),
  uploadMillis: z.number().nullable(),
  /** Codes whose logs "Delete all data" could not erase from the server yet. */
  codesToErase: z.array(z.string()),
});

/** A remembered device's `id` is its code. */
const rememberedDeviceSchema = z.object({ id: z.string(), name: z.string() });

export type LoggedFix = z.infer<typeof loggedFixSchema>;
export type DeviceLog = z.infer<typeof deviceLogSchema>;
export type RememberedDevice = z.infer<typeof rememberedDeviceSchema>;

export const WITHOUT_CODE = {
  code: null,
  codeStatus: 'unsaved',
  uploadMillis: null,
} satisfies Partial<DeviceLog>;

const INITIAL_DEVICE_LOG: DeviceLog = {
  ...WITHOUT_CODE,
  isEnabled: false,
  startMillis: 0,
  intervalMin: 15,
  deviceId: null,
  fixes: [],
  codesToErase: [],
};

export const getDeviceLogStore = definePerRuntime(({ persistence }) =>
  createPersistedStore(persistence, {
    key: 'deviceLog',
    version: 1,
    schema: deviceLogSchema,
    initialState: INITIAL_DEVICE_LOG,
  }),
);

export const getRememberedDevices = definePerRuntime(({ persistence }) =>
  createCollectionStore(persistence, {
    name: 'rememberedDevices',
    version: 1,
    schema: rememberedDeviceSchema,
  }),
);
