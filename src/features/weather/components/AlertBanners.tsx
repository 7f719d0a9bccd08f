import { Banner } from '../../../shared/components/Banner';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAlerts } from '../hooks/useAlerts';
import { getAlertIcon, getAlertTitle, getAlertTone } from '../utils/alerts';
import { BannerBacking } from './BannerBacking';

export function AlertBanners() {
  const navigation = useAppNavigation();
  const report = useAlerts();
  return report?.alerts.map(alert => (
    <BannerBacking key={alert.id}>
      <Banner
        tone={getAlertTone(alert)}
        icon={getAlertIcon(alert)}
        title={getAlertTitle(alert)}
        message={report.format.summarizeAlert(alert)}
        onPress={() => navigation.navigate('WeatherAlert', { alertId: alert.id })}
      />
    </BannerBacking>
  ));
}
