import type { AppRuntime } from '../../../core/runtime/appRuntime';
import { getFormatter } from '../../../core/runtime/useFormatter';
import { showConfirmation } from '../../../core/runtime/userActions';
import { i18n } from '../../../i18n';
import { joinQuantity } from '../../../shared/utils/formatter';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { type AlarmDraft, findAlarm, getAlarmStores, type GpsAlarm, writeAlarm } from '../store';
import { getZone } from '../utils/zones';
import { getAlarmRinger } from './AlarmRinger';

/** Stops any ringing, then replaces or removes the alarm. A change that cannot be stored is reverted. */
async function commitAlarm(
  runtime: AppRuntime,
  id: string,
  alarm: GpsAlarm | null,
): Promise<boolean> {
  if (findAlarm(runtime, id)?.state === 'triggered') {
    await getAlarmRinger(runtime).switchOff(id);
  }
  const previousAlarm = findAlarm(runtime, id);
  const isStored = await writeAlarm(runtime, id, alarm);
  if (!isStored) {
    await writeAlarm(runtime, id, previousAlarm);
  }
  return isStored;
}

/** Arms without any prompt. Resolves to false when the alarm could not be stored. */
export function saveArmedAlarm(runtime: AppRuntime, draft: AlarmDraft): Promise<boolean> {
  return commitAlarm(runtime, draft.id, {
    ...draft,
    state: 'armed',
    armedMillis: Date.now(),
    triggeredMillis: null,
  });
}

async function requestNotifications({ services }: AppRuntime): Promise<void> {
  if ((await services.permissions.check('notifications')) === 'requestable') {
    await services.permissions.request('notifications');
  }
}

/** Resolves to false without location access. The other two permissions only limit how the alarm rings. */
async function requestPermissions(runtime: AppRuntime): Promise<boolean> {
  const { location, stores } = runtime;
  if (
    stores.location.getState().permission !== 'granted' &&
    !(await location.requestPermission('location'))
  ) {
    stores.toasts.show({
      message: i18n.t('gpsAlarm.arming.needsLocation'),
      tone: 'warning',
      action: {
        label: i18n.t('common.openSettings'),
        onPress: () => runtime.services.permissions.openAppSettings(),
      },
    });
    return false;
  }
  await requestNotifications(runtime);
  if (stores.location.getState().backgroundPermission === 'requestable') {
    await location.requestPermission('backgroundLocation');
  }
  return true;
}

async function confirmIfInside(runtime: AppRuntime, draft: AlarmDraft): Promise<boolean> {
  const { fix } = runtime.stores.location.getState();
  const distanceM = fix ? computeDistanceM(fix, getZone(draft).center) : Infinity;
  if (distanceM > draft.radiusM) {
    return true;
  }
  return runtime.services.dialogs.confirm({
    title: i18n.t('gpsAlarm.arming.insideTitle'),
    message: i18n.t('gpsAlarm.arming.insideMessage', {
      label: draft.label,
      distance: joinQuantity(getFormatter(runtime).formatDistance(distanceM)),
    }),
    confirmLabel: i18n.t('gpsAlarm.arming.insideConfirm'),
    cancelLabel: i18n.t('common.cancel'),
  });
}

/** Requests the missing permissions, and asks first inside the radius. Resolves to whether the alarm is armed. */
export async function armAlarm(runtime: AppRuntime, draft: AlarmDraft): Promise<boolean> {
  const isArmed =
    (await requestPermissions(runtime)) &&
    (await confirmIfInside(runtime, draft)) &&
    (await saveArmedAlarm(runtime, draft));
  if (isArmed) {
    showConfirmation(runtime, i18n.t('gpsAlarm.arming.armed'));
  }
  return isArmed;
}

export async function deleteAlarm(runtime: AppRuntime, alarm: GpsAlarm): Promise<void> {
  const restoreAlarm = (): Promise<boolean> =>
    alarm.state === 'armed'
      ? saveArmedAlarm(runtime, alarm)
      : commitAlarm(runtime, alarm.id, { ...alarm, state: 'off' });
  if (await commitAlarm(runtime, alarm.id, null)) {
    runtime.stores.toasts.show({
      message: i18n.t('gpsAlarm.list.deleted'),
      action: { label: i18n.t('common.undo'), onPress: restoreAlarm },
    });
  }
}

export async function testAlarm(runtime: AppRuntime): Promise<void> {
  await requestNotifications(runtime);
  await getAlarmRinger(runtime).startTest();
}

/** The monitor and the ringer stop once no alarm is left. */
export async function deleteAllAlarms(runtime: AppRuntime): Promise<void> {
  await getAlarmRinger(runtime).stopTest();
  await getAlarmStores(runtime).alarms.update({ items: [] });
}
