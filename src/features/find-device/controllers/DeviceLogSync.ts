import type { StoreApi } from 'zustand';

import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { i18n } from '../../../i18n';
import { getApiErrorKind } from '../../../shared/api/apiError';
import type { DeviceLogApi } from '../../../shared/services/deviceLogApi';
import { createMemoryStore } from '../../../shared/storage/createMemoryStore';
import type { PersistedStore } from '../../../shared/storage/createPersistedStore';
import { createSerialQueue } from '../../../shared/utils/serialQueue';
import {
  type DeviceLog,
  getDeviceLogStore,
  getRememberedDevices,
  type LoggedFix,
  WITHOUT_CODE,
} from '../store';
import { getIntervalMillis, hasUnsentWork, listPendingFixes } from '../utils/logRules';

type SyncStatus = { hasFailed: boolean };

/** Everything that this phone's log asks of the server. Operations run one at a time, so none sees a code change. */
export class DeviceLogSync {
  readonly status: StoreApi<SyncStatus>;
  private readonly log: PersistedStore<DeviceLog>;
  private readonly api: DeviceLogApi;
  private readonly enqueue = createSerialQueue();
  private queuedSync: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly runtime: AppRuntime) {
    this.status = createMemoryStore<SyncStatus>(runtime.persistence, { hasFailed: false });
    this.log = getDeviceLogStore(runtime);
    this.api = runtime.services.deviceLogApi;
  }

  /** Gets a code, uploads the queue and erases abandoned logs. After a failure it runs again in one interval. */
  sync(): Promise<void> {
    this.queuedSync ??= this.enqueue(async () => {
      this.queuedSync = null;
      clearTimeout(this.retryTimer);
      const hasFailed = !(await this.sendUnsentWork().catch(() => false));
      this.status.setState({ hasFailed });
      if (hasFailed) {
        this.retryTimer = setTimeout(() => this.sync(), getIntervalMillis(this.log.getState()));
      }
    });
    return this.queuedSync;
  }

  /** Binds the log to this phone. A log restored from another phone's backup becomes a remembered device. */
  async bindToPhone(): Promise<void> {
    const { isEnabled, code, fixes, deviceId: ownerId } = this.log.getState();
    if (!isEnabled && code === null && fixes.length === 0) {
      return;
    }
    const deviceId = await this.runtime.services.deviceInfo.getDeviceId();
    if (ownerId === null) {
      await this.log.update({ deviceId });
    } else if (ownerId !== deviceId) {
      if (code !== null) {
        const name = i18n.t('findDevice.devices.previousPhone');
        await getRememberedDevices(this.runtime).put({ id: code, name });
      }
      await this.log.update({ ...WITHOUT_CODE, deviceId, fixes: [], startMillis: Date.now() });
    }
  }

  /** Finds out whether the server still knows the code, without downloading the log. */
  checkCode(): Promise<void> {
    return this.enqueue(async () => {
      const { code } = this.log.getState();
      if (code !== null) {
        await this.api
          .listFixes(code, { recordedAfter: new Date().toISOString() })
          .catch(
            error =>
              getApiErrorKind(error) === 'notFound' && this.log.update({ codeStatus: 'unknown' }),
          );
      }
    });
  }

  /** Erases the code and the log, here and on the server. It rejects, and changes nothing, if the server fails. */
  async revokeCode(): Promise<void> {
    await this.enqueue(async () => {
      await this.bindToPhone();
      const { code } = this.log.getState();
      if (code !== null) {
        await this.eraseServerLog(code);
      }
      await this.log.update({ ...WITHOUT_CODE, fixes: [], startMillis: Date.now() });
    });
    await this.sync();
  }

  /** Replaces a code that the server has lost, and uploads the phone's log to the new one. */
  async replaceUnknownCode(): Promise<void> {
    await this.enqueue(() =>
      this.log.update(({ fixes }) => ({
        ...WITHOUT_CODE,
        fixes: fixes.map(fix => ({ ...fix, upload: 'pending' })),
      })),
    );
    await this.sync();
  }

  /** Drops the code and the log. The code stays in `codesToErase` until the server has erased it. */
  async abandonCode(): Promise<void> {
    await this.enqueue(async () => {
      await this.bindToPhone();
      await this.log.update(({ code, codesToErase }) => ({
        ...WITHOUT_CODE,
        fixes: [],
        codesToErase: code === null ? codesToErase : [...codesToErase, code],
      }));
    });
    await this.sync();
  }

  /** Resolves to false while offline, and rejects when a request fails. */
  private async sendUnsentWork(): Promise<boolean> {
    await this.bindToPhone();
    const log = this.log.getState();
    const needsUpload = hasUnsentWork(log) && log.codeStatus !== 'unknown';
    if (!needsUpload && log.codesToErase.length === 0) {
      return true;
    }
    // iOS reports no connectivity changes to an app in the background, so there the request is always tried.
    const { isOnline, isForeground } = this.runtime.stores.device.getState();
    if (!isOnline && isForeground) {
      return false;
    }
    if (needsUpload) {
      const code = log.code ?? (await this.registerDevice());
      await this.uploadFixes(code, listPendingFixes(this.log.getState()));
    }
    for (const code of log.codesToErase) {
      await this.eraseServerLog(code);
      await this.log.update(({ codesToErase }) => ({
        codesToErase: codesToErase.filter(otherCode => otherCode !== code),
      }));
    }
    return true;
  }

  private async registerDevice(): Promise<string> {
    const code = await this.api.registerDevice();
    await this.log.update({ code });
    return code;
  }

  private async uploadFixes(code: string, batch: LoggedFix[]): Promise<void> {
    if (batch.length === 0) {
      return;
    }
    try {
      await this.api.uploadFixes(
        code,
        batch.map(({ lat, lon, accM, batteryPct, time }) => ({ lat, lon, accM, batteryPct, time })),
      );
      await this.log.update({
        fixes: this.markFixes(batch, 'confirmed'),
        uploadMillis: Date.now(),
      });
    } catch (error) {
      const kind = getApiErrorKind(error);
      if (kind === 'notFound') {
        await this.log.update({ codeStatus: 'unknown' });
      } else if (kind === 'invalidRequest') {
        await this.isolateRejectedFixes(code, batch);
      } else {
        throw error;
      }
    }
  }

  /** The server rejects a batch as a whole, so the batch is halved until the invalid fixes are alone. */
  private async isolateRejectedFixes(code: string, batch: LoggedFix[]): Promise<void> {
    if (batch.length === 1) {
      await this.log.update({ fixes: this.markFixes(batch, 'rejected') });
      return;
    }
    const middleIndex = Math.floor(batch.length / 2);
    await this.uploadFixes(code, batch.slice(0, middleIndex));
    await this.uploadFixes(code, batch.slice(middleIndex));
  }

  private markFixes(batch: LoggedFix[], upload: LoggedFix['upload']): LoggedFix[] {
    const times = new Set(batch.map(fix => fix.time));
    return this.log.getState().fixes.map(fix => (times.has(fix.time) ? { ...fix, upload } : fix));
  }

  private async eraseServerLog(code: string): Promise<void> {
    try {
      await this.api.deleteDevice(code);
    } catch (error) {
      if (getApiErrorKind(error) !== 'notFound') {
        throw error;
      }
    }
  }
}

export const getDeviceLogSync = definePerRuntime(runtime => new DeviceLogSync(runtime));
