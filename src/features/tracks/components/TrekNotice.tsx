import { useTranslation } from 'react-i18next';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Banner } from '../../../shared/components/Banner';
import { joinQuantity } from '../../../shared/utils/formatter';
import { MAX_ACCURACY_M } from '../../../shared/utils/odometer';
import { selectCanTrackInBackground, selectLiveFix } from '../../../store/locationStore';

/** Says what keeps a trek from being recorded, now or with the screen off. */
export function TrekNotice() {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const { formatAccuracy } = useFormatter();
  const isWeak = useLocation(
    state => state.isPrecise && (selectLiveFix(state)?.accuracyM ?? 0) > MAX_ACCURACY_M,
  );
  const isForegroundOnly = useLocation(
    state => state.permission === 'granted' && !selectCanTrackInBackground(state),
  );
  const hasTrackerFailed = useLocation(state => state.hasTrackerFailed);
  return (
    <>
      <LocationBanner />
      {isWeak && (
        <Banner
          tone="warning"
          icon="signal-cellular-1"
          title={t('tracks.trekking.weakTitle')}
          message={t('tracks.trekking.weakMessage', {
            accuracy: joinQuantity(formatAccuracy(MAX_ACCURACY_M)),
          })}
        />
      )}
      {isForegroundOnly && (
        <Banner
          tone="warning"
          icon="cellphone-lock"
          title={t('tracks.trekking.foregroundTitle')}
          message={t(
            `tracks.trekking.${hasTrackerFailed ? 'trackerFailedMessage' : 'foregroundMessage'}`,
          )}
          onPress={() => location.enableBackgroundTracking()}
        />
      )}
    </>
  );
}
