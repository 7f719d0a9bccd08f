import { type AppRuntime, definePerRuntime } from '../../../core/runtime/appRuntime';
import { showConfirmation } from '../../../core/runtime/userActions';
import { i18n } from '../../../i18n';
import { getDeviceLogStore } from '../store';
import { getDeviceLogger } from './DeviceLogger';
import { getDeviceLogSync } from './DeviceLogSync';

/** Find Device's part of "Delete all data". */
class DeviceLogEraser {
  private remainingCodes: string[] = [];

  constructor(private readonly runtime: AppRuntime) {
    const log = getDeviceLogStore(runtime);
    // Without its code, a log on the server could never be erased. This listener runs after the store's reset.
    runtime.persistence.addEraseListener(() => {
      if (this.remainingCodes.length > 0) {
        log.update({ codesToErase: this.remainingCodes });
        this.remainingCodes = [];
        this.reportRemainingLog();
      }
    });
  }

  async deleteData(): Promise<void> {
    await getDeviceLogger(this.runtime).switchOff();
    await getDeviceLogSync(this.runtime).abandonCode();
    this.remainingCodes = getDeviceLogStore(this.runtime).getState().codesToErase;
  }

  private async reportRemainingLog(): Promise<void> {
    const shouldRetry = await this.runtime.services.dialogs.confirm({
      title: i18n.t('findDevice.erase.failedTitle'),
      message: i18n.t('findDevice.erase.failedMessage'),
      confirmLabel: i18n.t('common.retry'),
      cancelLabel: i18n.t('common.close'),
    });
    await getDeviceLogSync(this.runtime).sync();
    if (shouldRetry) {
      this.reportRetry();
    }
  }

  private reportRetry(): void {
    if (getDeviceLogStore(this.runtime).getState().codesToErase.length === 0) {
      showConfirmation(this.runtime, i18n.t('findDevice.erase.done'));
    } else {
      this.runtime.stores.toasts.show({
        message: i18n.t('findDevice.erase.retryFailed'),
        tone: 'warning',
      });
    }
  }
}

export const getDeviceLogEraser = definePerRuntime(runtime => new DeviceLogEraser(runtime));
