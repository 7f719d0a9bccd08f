import { i18n } from '../../i18n';
import type { Sharing } from '../../shared/services/sharing';
import type { NamedPosition } from '../../shared/types/geo';
import { buildShareText } from '../../shared/utils/shareText';
import type { AppRuntime } from './appRuntime';

/** Runs a share action, and tells the user when it fails. */
export async function runShare(
  runtime: AppRuntime,
  share: (sharing: Sharing) => Promise<void>,
): Promise<void> {
  try {
    await share(runtime.services.sharing);
  } catch {
    runtime.stores.toasts.show({ message: i18n.t('common.shareFailed'), tone: 'danger' });
  }
}

export function sharePosition(
  runtime: AppRuntime,
  position: Omit<NamedPosition, 'altitudeM'>,
): Promise<void> {
  const text = buildShareText(position, runtime.stores.settings.getState().coordinateFormat);
  return runShare(runtime, sharing => sharing.shareText(text));
}

/** Confirms a finished action with a vibration and a toast. */
export function showConfirmation(runtime: AppRuntime, message: string): void {
  runtime.services.vibration.vibrate('confirm');
  runtime.stores.toasts.show({ message, tone: 'success' });
}

export function copyText(runtime: AppRuntime, text: string): void {
  runtime.services.clipboard.copyText(text);
  showConfirmation(runtime, i18n.t('common.copied'));
}

/** Asks before a destructive action. `confirmLabel` defaults to "Delete". */
export function confirmDestructiveAction(
  runtime: AppRuntime,
  {
    title,
    message,
    confirmLabel = i18n.t('common.delete'),
  }: { title: string; message: string; confirmLabel?: string },
): Promise<boolean> {
  const cancelLabel = i18n.t('common.cancel');
  return runtime.services.dialogs.confirm({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive: true,
  });
}
