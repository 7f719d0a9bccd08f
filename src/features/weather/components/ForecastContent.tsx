import { useTranslation } from 'react-i18next';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useCanLocate } from '../../../core/location/useCanLocate';
import { Banner } from '../../../shared/components/Banner';
import { describeAge } from '../../../shared/utils/describe';
import type { Forecast } from '../hooks/useForecast';
import { hasRecentConditions } from '../utils/forecast';
import { AlertBanners } from './AlertBanners';
import { AlertStatusNote } from './AlertStatusNote';
import { Attributions } from './Attributions';
import { BannerBacking } from './BannerBacking';
import { CurrentConditions } from './CurrentConditions';
import { DailyCard } from './DailyCard';
import { HourlyCard } from './HourlyCard';
import { IndexCards } from './IndexCards';
import { WeatherActions } from './WeatherActions';

type Props = { forecast: Forecast; isUpdateFailing: boolean };

export function ForecastContent({ forecast, isUpdateFailing }: Props) {
  const { t } = useTranslation();
  const { cache, nowMillis, format, isElsewhere } = forecast;
  // An approximate or old fix is good enough for a forecast, so only missing access is pointed out.
  const hasLocationAccess = useCanLocate();
  const labelValues = {
    town: format.townName,
    age: describeAge(nowMillis - Date.parse(cache.fetchedAt)),
  };
  const isSavedCopy = isUpdateFailing || isElsewhere || !hasRecentConditions(cache, nowMillis);
  return (
    <>
      {!hasLocationAccess && (
        <BannerBacking>
          <LocationBanner />
        </BannerBacking>
      )}
      {isSavedCopy && (
        <BannerBacking>
          <Banner
            tone="neutral"
            icon={isUpdateFailing ? 'cloud-off-outline' : 'clock-outline'}
            title={t('weather.updated', labelValues)}
            message={t(isElsewhere ? 'weather.savedElsewhere' : 'weather.saved', labelValues)}
          />
        </BannerBacking>
      )}
      <AlertBanners />
      <AlertStatusNote />
      <CurrentConditions
        forecast={forecast}
        caption={isSavedCopy ? format.townName : t('weather.townUpdated', labelValues)}
      />
      <HourlyCard forecast={forecast} />
      <DailyCard forecast={forecast} />
      <IndexCards forecast={forecast} />
      <WeatherActions areAlertsCovered={cache.alertStatus !== 'notCovered'} />
      <Attributions attributions={cache.attributions} />
    </>
  );
}
