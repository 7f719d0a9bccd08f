import { useTranslation } from 'react-i18next';

import { Banner } from '../../shared/components/Banner';
import { describeAge } from '../../shared/utils/describe';
import { selectLocationStatus } from '../../store/locationStore';
import { useRuntime } from '../runtime/RuntimeContext';
import { useNow } from '../runtime/useNow';
import { useLocation } from './useLocation';

function StaleBanner() {
  const { t } = useTranslation();
  const nowMillis = useNow(10_000);
  const fixMillis = useLocation(state => state.fix?.timestampMillis ?? nowMillis);
  const title = t('common.location.staleTitle', { age: describeAge(nowMillis - fixMillis) });
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={title}
      message={t('common.location.staleMessage')}
    />
  );
}

/** Says why the position is missing, approximate or old. It renders nothing while the position is good. */
export function LocationBanner() {
  const { t } = useTranslation();
  const { location, services, stores } = useRuntime();
  const status = useLocation(selectLocationStatus);
  const isPrecise = useLocation(state => state.isPrecise);
  const isRequestable = useLocation(state => state.permission === 'requestable');
  const openAppSettings = (): Promise<void> => services.permissions.openAppSettings();

  async function requestPreciseLocation(): Promise<void> {
    await location.requestPermission('location');
    if (!stores.location.getState().isPrecise) {
      await openAppSettings();
    }
  }

  if (status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="map-marker-off"
        title={t('common.location.deniedTitle')}
        message={t(isRequestable ? 'common.location.allow' : 'common.openSettings')}
        onPress={isRequestable ? () => location.requestPermission('location') : openAppSettings}
      />
    );
  }
  if (status === 'disabled') {
    const openSettings = (): Promise<void> => services.permissions.openLocationSettings();
    return (
      <Banner
        tone="warning"
        icon="crosshairs-off"
        title={t('common.location.disabledTitle')}
        message={t('common.openSettings')}
        onPress={openSettings}
      />
    );
  }
  if (!isPrecise) {
    return (
      <Banner
        tone="warning"
        icon="map-marker-question-outline"
        title={t('common.location.approximateTitle')}
        message={t('common.location.approximateMessage')}
        onPress={requestPreciseLocation}
      />
    );
  }
  if (status === 'waiting') {
    return (
      <Banner
        tone="neutral"
        icon="crosshairs"
        title={t('common.location.waitingTitle')}
        message={t('common.location.waitingMessage')}
      />
    );
  }
  return status === 'stale' ? <StaleBanner /> : null;
}
