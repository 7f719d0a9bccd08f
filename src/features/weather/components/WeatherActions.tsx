import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core/runtime/RuntimeContext';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Toggle } from '../../../shared/components/Toggle';
import { colors } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAlertSwitches } from '../hooks/useAlertSwitches';

/** The two alert switches, and the way to the map. */
export function WeatherActions({ areAlertsCovered }: { areAlertsCovered: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { permissions } = useServices();
  const { isRainOn, isSevereOn, isMuted, setAlertOn } = useAlertSwitches();
  return (
    <>
      {isMuted && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title={t('weather.switches.notificationsOffTitle')}
          message={t('weather.switches.notificationsOffMessage')}
          onPress={() => permissions.openAppSettings()}
        />
      )}
      <Card variant="list">
        <ListRow
          icon="umbrella-outline"
          tint={colors.tintSky}
          title={t('weather.switches.rain')}
          subtitle={t('weather.switches.rainDetail')}
          isMultiline
          action={
            <Toggle
              label={t('weather.switches.rain')}
              isOn={isRainOn}
              onChange={isOn => setAlertOn('rainAlert', isOn)}
            />
          }
        />
        <ListRow
          icon="alert-outline"
          tint={colors.tintSky}
          title={t('weather.switches.severe')}
          subtitle={t(
            areAlertsCovered
              ? 'weather.switches.severeDetail'
              : 'weather.switches.severeNotCovered',
          )}
          isMultiline
          hasDivider
          action={
            <Toggle
              label={t('weather.switches.severe')}
              isOn={isSevereOn}
              onChange={isOn => setAlertOn('severeAlert', isOn)}
            />
          }
        />
        <ListRow
          icon="map-outline"
          tint={colors.tintSky}
          title={t('weather.map.title')}
          subtitle={t('weather.map.detail')}
          hasDivider
          hasChevron
          onPress={() => navigation.navigate('WeatherMap')}
        />
      </Card>
      {(isRainOn || isSevereOn) && (
        <AppText variant="small" color={colors.textMuted} isCentered>
          {t('weather.switches.note')}
        </AppText>
      )}
    </>
  );
}
