import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationGuard } from '../../../core/location/LocationGuard';
import { useServices } from '../../../core/runtime/RuntimeContext';
import { Button } from '../../../shared/components/Button';
import { FullState } from '../../../shared/components/FullState';
import { OpenSettingsScreen } from '../../../shared/components/OpenSettingsScreen';
import { Screen } from '../../../shared/components/Screen';
import { colors } from '../../../shared/constants/theme';
import { PhotoComposer } from '../components/PhotoComposer';
import { useCameraPermission } from '../hooks/useCameraPermission';

export function PhotoShareScreen() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestAccess } = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const title = t('myLocation.photo.title');

  if (status === null) {
    return <Screen title={title}>{null}</Screen>;
  }
  if (status === 'requestable') {
    return (
      <Screen
        title={title}
        footer={
          <Button icon="camera" label={t('myLocation.photo.allow')} onPress={requestAccess} />
        }
      >
        <FullState
          icon="camera"
          title={t('myLocation.photo.requestTitle')}
          message={t('myLocation.photo.deniedMessage')}
        />
      </Screen>
    );
  }
  if (status === 'blocked') {
    return (
      <OpenSettingsScreen
        screenTitle={title}
        icon="camera-off"
        title={t('myLocation.photo.deniedTitle')}
        message={t('myLocation.photo.deniedMessage')}
        steps={[
          t('myLocation.photo.stepSettings'),
          t('myLocation.photo.stepAllow'),
          t('common.location.stepReturn'),
        ]}
        onOpenSettings={() => permissions.openAppSettings()}
      />
    );
  }
  if (isUnavailable) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => setIsUnavailable(false)}
          />
        }
      >
        <FullState
          icon="camera-off"
          color={colors.warning}
          title={t('myLocation.photo.unavailableTitle')}
          message={t('myLocation.photo.unavailableMessage')}
        />
      </Screen>
    );
  }
  return (
    <LocationGuard title={title} explanation={t('myLocation.photo.explanation')}>
      <PhotoComposer onCameraUnavailable={() => setIsUnavailable(true)} />
    </LocationGuard>
  );
}
