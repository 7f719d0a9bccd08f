import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import {
  confirmDestructiveAction,
  copyText,
  runShare,
  showConfirmation,
} from '../../../core/runtime/userActions';
import { getDeviceLogger } from '../controllers/DeviceLogger';
import { getDeviceLogSync } from '../controllers/DeviceLogSync';
import { getDeviceLogStore } from '../store';
import { formatCode } from '../utils/pairingCode';

/** `save` waits for a code: the sheet shows once there is an unsaved one. */
export type CodeSheetName = 'save' | 'options' | 'mail';

export type CodeActions = ReturnType<typeof useCodeActions>;

/** What the user does with this phone's code, from switching logging on to replacing the code. */
export function useCodeActions() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [sheet, setSheet] = useState<CodeSheetName | null>(null);
  const [isRenewing, setIsRenewing] = useState(false);
  const log = getDeviceLogStore(runtime);
  const server = getDeviceLogSync(runtime);

  async function markSaved(): Promise<void> {
    await log.update(({ codeStatus }) => ({
      codeStatus: codeStatus === 'unsaved' ? 'saved' : codeStatus,
    }));
  }

  async function requestPermissions(): Promise<void> {
    const { location, services, stores } = runtime;
    if (
      stores.location.getState().permission !== 'granted' &&
      !(await location.requestPermission('location'))
    ) {
      return;
    }
    if (stores.location.getState().backgroundPermission === 'requestable') {
      await location.requestPermission('backgroundLocation');
    }
    // Android shows that logging is on in a notification.
    if (services.deviceInfo.platform === 'android') {
      await services.permissions.request('notifications');
    }
  }

  return {
    sheet,
    setSheet,
    isRenewing,

    async switchOn(): Promise<void> {
      if (await getDeviceLogger(runtime).switchOn()) {
        runtime.services.vibration.vibrate('confirm');
        await requestPermissions();
        setSheet('save');
      }
    },

    copyCode(code: string): Promise<void> {
      copyText(runtime, formatCode(code));
      return markSaved();
    },

    shareCode(code: string): Promise<void> {
      return runShare(runtime, async sharing => {
        await sharing.shareText(t('findDevice.code.shareText', { code: formatCode(code) }));
        await markSaved();
      });
    },

    /** Rejects with an `ApiError`. */
    async mailCode(code: string, address: string): Promise<void> {
      await runtime.services.deviceLogApi.mailCode(code, address);
      showConfirmation(runtime, t('findDevice.mail.sent'));
      await markSaved();
    },

    async renewCode(): Promise<void> {
      const isConfirmed = await confirmDestructiveAction(runtime, {
        title: t('findDevice.code.newTitle'),
        message: t('findDevice.code.newMessage'),
        confirmLabel: t('findDevice.code.new'),
      });
      if (!isConfirmed) {
        return;
      }
      setIsRenewing(true);
      try {
        await server.revokeCode();
      } catch {
        runtime.stores.toasts.show({ message: t('findDevice.code.newFailed'), tone: 'danger' });
        return;
      } finally {
        setIsRenewing(false);
      }
      setSheet('save');
      if (!log.getState().isEnabled) {
        showConfirmation(runtime, t('findDevice.code.erased'));
      }
    },

    replaceUnknownCode(): Promise<void> {
      setSheet('save');
      return server.replaceUnknownCode();
    },
  };
}
