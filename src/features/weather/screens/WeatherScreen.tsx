import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { LocationGuard } from '../../../core/location/LocationGuard';
import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useIsOnline, useRuntime } from '../../../core/runtime/RuntimeContext';
import { Button } from '../../../shared/components/Button';
import { Fade } from '../../../shared/components/Fade';
import { FullState } from '../../../shared/components/FullState';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { colors } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { AlertBanners } from '../components/AlertBanners';
import { AlertStatusNote } from '../components/AlertStatusNote';
import { ForecastContent } from '../components/ForecastContent';
import { ForecastSkeleton } from '../components/ForecastSkeleton';
import { useForecast } from '../hooks/useForecast';
import { useWeatherUpdates } from '../hooks/useWeatherUpdates';
import { getWeatherPreferences } from '../store';
import { getWeatherUpdater } from '../WeatherUpdater';

function Sky({ isDay }: { isDay: boolean | null }) {
  return (
    <Fade edge="top" color={colors.skyTop} opacity={isDay === false ? 0.5 : 1} style={styles.sky} />
  );
}

type NoForecastProps = { isRetrying: boolean; onRetry(): void };

function NoForecastScreen({ isRetrying, onRetry }: NoForecastProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasFix = useLocation(state => state.fix !== null);
  const errorKind = useStore(getWeatherUpdater(useRuntime()).state, state => state.errorKind);
  const title = t('weather.title');

  if (isOnline && errorKind === null) {
    return (
      <Screen title={title} background={<Sky isDay={null} />}>
        {hasFix ? (
          <ForecastSkeleton title={t('weather.states.loadingTitle')} />
        ) : (
          <ForecastSkeleton
            title={t('common.location.waitingTitle')}
            message={t('common.location.waitingMessage')}
          />
        )}
      </Screen>
    );
  }
  const cause =
    !isOnline || errorKind === 'unreachable' || errorKind === 'timeout' ? 'offline' : 'failed';
  return (
    <Screen
      title={title}
      footer={
        isOnline && (
          <Button icon="refresh" label={t('common.retry')} isBusy={isRetrying} onPress={onRetry} />
        )
      }
    >
      <AlertBanners />
      <AlertStatusNote />
      <FullState
        icon={cause === 'offline' ? 'cloud-off-outline' : 'cloud-alert-outline'}
        color={colors.tintSky}
        title={t(`weather.states.${cause}Title`)}
        message={t(`weather.states.${cause}Message`)}
      />
    </Screen>
  );
}

export function WeatherScreen({ navigation }: ScreenProps<'Weather'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const updater = getWeatherUpdater(runtime);
  useLocationUpdates();
  useWeatherUpdates({ includesAlerts: true });
  const forecast = useForecast();
  const isOnline = useIsOnline();
  const hasFailed = useStore(updater.state, state => state.errorKind !== null);
  const isRefused = useStore(getWeatherPreferences(runtime), state => state.refusal !== null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const title = t('weather.title');

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await updater.refresh();
    setIsRefreshing(false);
  }

  if (isRefused) {
    return (
      <Screen title={title}>
        <FullState
          icon="earth-off"
          color={colors.textSecondary}
          title={t('common.unavailableInRegion')}
          message={t('weather.states.refusedMessage')}
        />
      </Screen>
    );
  }
  if (forecast === null) {
    return (
      <LocationGuard title={title} explanation={t('weather.locationExplanation')}>
        <NoForecastScreen isRetrying={isRefreshing} onRetry={refresh} />
      </LocationGuard>
    );
  }
  return (
    <Screen
      title={title}
      headerTrailing={
        <IconButton
          icon="map-outline"
          label={t('weather.map.open')}
          onPress={() => navigation.navigate('WeatherMap')}
        />
      }
      background={<Sky isDay={forecast.cache.current.isDay} />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    >
      <ForecastContent forecast={forecast} isUpdateFailing={!isOnline || hasFailed} />
    </Screen>
  );
}

const styles = StyleSheet.create({ sky: { height: 340 } });
