import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { getWeatherPreferences } from '../store';

type AlertKind = 'rainAlert' | 'severeAlert';

type AlertSwitches = {
  isRainOn: boolean;
  isSevereOn: boolean;
  /** True when an alert is on, but notifications have since been turned off. */
  isMuted: boolean;
  setAlertOn(kind: AlertKind, isOn: boolean): Promise<void>;
};

export function useAlertSwitches(): AlertSwitches {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { permissions } = runtime.services;
  const preferences = getWeatherPreferences(runtime);
  const isRainOn = useStore(preferences, state => state.rainAlert.enabled);
  const isSevereOn = useStore(preferences, state => state.severeAlert.enabled);
  const [canNotify, setCanNotify] = useState(true);

  useActiveEffect(
    useCallback(() => {
      permissions.check('notifications').then(status => setCanNotify(status === 'granted'));
    }, [permissions]),
  );

  async function setAlertOn(kind: AlertKind, isOn: boolean): Promise<void> {
    if (isOn) {
      const isGranted = (await permissions.request('notifications')) === 'granted';
      setCanNotify(isGranted);
      if (!isGranted) {
        runtime.stores.toasts.show({
          message: t('weather.switches.notificationsNeeded'),
          tone: 'warning',
          action: { label: t('common.openSettings'), onPress: () => permissions.openAppSettings() },
        });
        return;
      }
    }
    await preferences.update(state => ({ [kind]: { ...state[kind], enabled: isOn } }));
  }

  return { isRainOn, isSevereOn, isMuted: !canNotify && (isRainOn || isSevereOn), setAlertOn };
}
