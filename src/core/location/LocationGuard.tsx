import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/components/Button';
import { FullState } from '../../shared/components/FullState';
import { OpenSettingsScreen } from '../../shared/components/OpenSettingsScreen';
import { Screen } from '../../shared/components/Screen';
import { useRuntime } from '../runtime/RuntimeContext';
import { useLocation } from './useLocation';

type Props = {
  /** The tool's name, for the header. */
  title: string;
  /** What the tool needs the position for, as a sentence. */
  explanation: string;
  children: ReactNode;
};

/** Shows `children` while location is allowed and switched on, and otherwise a screen that leads there. */
export function LocationGuard({ title, explanation, children }: Props) {
  const { t } = useTranslation();
  const { location, services } = useRuntime();
  const permission = useLocation(state => state.permission);
  const isLocationEnabled = useLocation(state => state.isLocationEnabled);
  const openAppSettings = (): Promise<void> => services.permissions.openAppSettings();

  if (!isLocationEnabled) {
    return (
      <OpenSettingsScreen
        screenTitle={title}
        icon="crosshairs-off"
        title={t('common.location.disabledTitle')}
        message={t('common.location.disabledMessage')}
        steps={[
          t('common.location.stepLocationSettings'),
          t('common.location.stepSwitchOn'),
          t('common.location.stepReturn'),
        ]}
        onOpenSettings={() => services.permissions.openLocationSettings()}
      />
    );
  }
  if (permission === 'blocked') {
    return (
      <OpenSettingsScreen
        screenTitle={title}
        icon="map-marker-off"
        title={t('common.location.deniedTitle')}
        message={explanation}
        steps={[
          t('common.location.stepSettings'),
          t('common.location.stepAllow'),
          t('common.location.stepPrecise'),
        ]}
        onOpenSettings={openAppSettings}
      />
    );
  }
  if (permission === 'requestable') {
    const footer = (
      <>
        <Button
          icon="crosshairs-gps"
          label={t('common.location.allow')}
          onPress={() => location.requestPermission('location')}
        />
        <Button variant="plain" label={t('common.openSettings')} onPress={openAppSettings} />
      </>
    );
    return (
      <Screen title={title} footer={footer}>
        <FullState
          icon="map-marker-radius"
          title={t('common.location.requestTitle')}
          message={explanation}
        />
      </Screen>
    );
  }
  return children;
}
