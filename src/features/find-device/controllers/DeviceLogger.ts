import type { LocationRegistration } from '../../../core/location/LocationManager';
import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { i18n } from '../../../i18n';
import type { PersistedStore } from '../../../shared/storage/createPersistedStore';
import type { Fix } from '../../../shared/types/geo';
import { type DeviceLog, getDeviceLogStore, getRememberedDevices } from '../store';
import { appendFix, getIntervalMillis, isFixDue } from '../utils/logRules';
import { type DeviceLogSync, getDeviceLogSync } from './DeviceLogSync';

/** How long an upload keeps a background process running. iOS allows 30 s, of which the fix may take 20 s. */
const UPLOAD_WAIT_MILLIS = 10_000;
const MAX_BATTERY_LAG_MILLIS = 120_000;

function waitWithTimeout(task: Promise<void>, timeoutMillis: number): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMillis);
    task.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Writes this phone's position to its log at the chosen interval, and starts the uploads. */
class DeviceLogger {
  private readonly log: PersistedStore<DeviceLog>;
  private readonly server: DeviceLogSync;
  private registration: LocationRegistration | null = null;

  constructor(private readonly runtime: AppRuntime) {
    this.log = getDeviceLogStore(runtime);
    this.server = getDeviceLogSync(runtime);
  }

  async start(): Promise<void> {
    this.log.subscribe((log, previousLog) => {
      if (log.isEnabled !== previousLog.isEnabled || log.intervalMin !== previousLog.intervalMin) {
        this.updateRegistration();
      }
    });
    this.runtime.stores.device.subscribe((device, previousDevice) => {
      const hasReconnected = device.isOnline && !previousDevice.isOnline;
      if (hasReconnected || (device.isForeground && !previousDevice.isForeground)) {
        this.server.sync();
      }
    });
    await Promise.all([this.log.load(), getRememberedDevices(this.runtime).load()]);
    this.updateRegistration();
    // After a failure here, fixes are still logged: every sync binds again before it uploads.
    await this.server.bindToPhone().catch(() => undefined);
    this.server.sync();
  }

  /** Resolves to false, and leaves logging off, when the choice could not be stored. */
  async switchOn(): Promise<boolean> {
    if (!(await this.log.update({ isEnabled: true, startMillis: Date.now() }))) {
      await this.switchOff();
      return false;
    }
    this.server.sync();
    return true;
  }

  switchOff(): Promise<boolean> {
    return this.log.update({ isEnabled: false });
  }

  private updateRegistration(): void {
    const log = this.log.getState();
    this.registration?.release();
    this.registration = log.isEnabled
      ? this.runtime.location.register({
          intervalMillis: getIntervalMillis(log),
          distanceFilterM: 0,
          background: { label: i18n.t('findDevice.title'), isContinuous: false },
          onFix: (fix, { isReplay }) => this.handleFix(fix, isReplay),
        })
      : null;
  }

  private async handleFix(fix: Fix, isReplay: boolean): Promise<boolean> {
    // A stale fix comes from the system's cache, so like a replayed one it can predate the log.
    const isHistorical = isReplay || this.runtime.stores.location.getState().isStale;
    return !isFixDue(this.log.getState(), fix, isHistorical) || this.logFix(fix, isHistorical);
  }

  private async logFix(fix: Fix, isHistorical: boolean): Promise<boolean> {
    const batteryPct = await this.readBatteryPct(fix, isHistorical);
    const isStored = await this.log.update(log => ({
      // Logging may have been switched off during the battery reading.
      fixes: log.isEnabled ? appendFix(log.fixes, fix, batteryPct) : log.fixes,
    }));
    const upload = this.server.sync();
    if (!this.runtime.stores.device.getState().isForeground) {
      this.runtime.location.extendWakeUp(waitWithTimeout(upload, UPLOAD_WAIT_MILLIS));
    }
    return isStored;
  }

  /** The current level says nothing about the time of an old fix. */
  private async readBatteryPct(fix: Fix, isHistorical: boolean): Promise<number | null> {
    const isOld = isHistorical && Date.now() - fix.timestampMillis > MAX_BATTERY_LAG_MILLIS;
    return isOld ? null : this.runtime.services.battery.getBatteryPct().catch(() => null);
  }
}

export const getDeviceLogger = definePerRuntime(runtime => new DeviceLogger(runtime));
