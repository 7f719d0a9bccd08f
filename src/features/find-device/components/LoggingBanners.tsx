import { useTranslation } from 'react-i18next';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { Banner } from '../../../shared/components/Banner';
import { selectCanTrackInBackground } from '../../../store/locationStore';
import type { CodeActions } from '../hooks/useCodeActions';
import { useDeviceLog } from '../hooks/useDeviceLog';

/** While logging is on: requests fixes, so that a due one is logged at once, and says what limits them. */
function LocationAccessBanners() {
  const { t } = useTranslation();
  const { location } = useRuntime();
  useLocationUpdates();
  const { isUsable, needsOpenApp, hasTrackerFailed } = useLocation(state => ({
    isUsable: state.permission === 'granted' && state.isLocationEnabled && state.isPrecise,
    needsOpenApp: state.permission === 'granted' && !selectCanTrackInBackground(state),
    hasTrackerFailed: state.hasTrackerFailed,
  }));
  return (
    <>
      {!isUsable && <LocationBanner />}
      {needsOpenApp && (
        <Banner
          tone="warning"
          icon="map-marker-alert-outline"
          title={t('findDevice.logging.backgroundTitle')}
          message={t(
            hasTrackerFailed
              ? 'findDevice.logging.trackerFailedMessage'
              : 'findDevice.logging.backgroundMessage',
          )}
          onPress={() => location.enableBackgroundTracking()}
        />
      )}
    </>
  );
}

/** Everything that would keep this phone from being found, each with the way to fix it. */
export function LoggingBanners({ actions }: { actions: CodeActions }) {
  const { t } = useTranslation();
  const { isEnabled, code, codeStatus } = useDeviceLog(log => log);
  return (
    <>
      {codeStatus === 'unknown' && (
        <Banner
          tone="danger"
          icon="key-remove"
          title={t('findDevice.code.unknownTitle')}
          message={t('findDevice.code.unknownMessage')}
          onPress={actions.replaceUnknownCode}
        />
      )}
      {isEnabled && <LocationAccessBanners />}
      {isEnabled && code !== null && codeStatus === 'unsaved' && (
        <Banner
          tone="accent"
          icon="key-variant"
          title={t('findDevice.code.saveTitle')}
          message={t('findDevice.code.saveReminder')}
          onPress={() => actions.setSheet('save')}
        />
      )}
    </>
  );
}
