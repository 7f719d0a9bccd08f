import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationUpdates } from '../../../core/location/useLocation';
import { AppMap } from '../../../core/map/AppMap';
import { MapScreen, useMapHeaderHeight } from '../../../core/map/MapScreen';
import { useFollowPosition } from '../../../core/map/useFollowPosition';
import { useIsOnline, useRuntime } from '../../../core/runtime/RuntimeContext';
import { useNow } from '../../../core/runtime/useNow';
import { getApiErrorKind } from '../../../shared/api/apiError';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { MapButton } from '../../../shared/components/IconButton';
import { InlineState } from '../../../shared/components/InlineState';
import { MapSheet } from '../../../shared/components/MapSheet';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { colors } from '../../../shared/constants/theme';
import type { MapCamera, MapHandle } from '../../../shared/services/map';
import type { WeatherLayer } from '../../../shared/services/weatherSource';
import { LayerLegend } from '../components/LayerLegend';
import { LayerSummary } from '../components/LayerSummary';
import { useWeatherLayers } from '../hooks/useWeatherLayers';
import { useWeatherUpdates } from '../hooks/useWeatherUpdates';
import { HOUR_MILLIS, isOlderThan, MINUTE_MILLIS } from '../utils/durations';
import { getWeatherUpdater } from '../WeatherUpdater';

const REGION_ZOOM = 7;
/** The server keeps the tiles of the current and the previous hour. */
const MAX_LAYER_AGE_MILLIS = 2 * HOUR_MILLIS;
const LAYER_ICONS = { precipitation: 'weather-pouring', temperature: 'thermometer' } as const;

function NoLayersState({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <InlineState
        icon="cloud-off-outline"
        title={t('weather.map.offlineTitle')}
        message={t('weather.map.offlineMessage')}
      />
    );
  }
  if (query.isFetching) {
    return <InlineState title={t('weather.map.loadingTitle')} />;
  }
  if (getApiErrorKind(query.error) === 'refused') {
    return (
      <InlineState
        icon="earth-off"
        title={t('common.unavailableInRegion')}
        message={t('weather.states.refusedMessage')}
      />
    );
  }
  return (
    <InlineState
      icon="cloud-alert-outline"
      tone="warning"
      title={t('weather.map.failedTitle')}
      message={t('weather.states.failedMessage')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </InlineState>
  );
}

export function WeatherMapScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  useLocationUpdates();
  useWeatherUpdates({ includesAlerts: false });
  const map = useRef<MapHandle>(null);
  const { stopFollowing, locateButton } = useFollowPosition(map, { zoom: REGION_ZOOM });
  const headerHeight = useMapHeaderHeight();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [layerId, setLayerId] = useState<WeatherLayer['id']>('precipitation');
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const query = useWeatherLayers();
  const isOnline = useIsOnline();
  const nowMillis = useNow(MINUTE_MILLIS);

  // Tiles that cannot load would look like dry weather, so the overlay is shown only while they can.
  const overlays =
    isOnline && query.isSuccess && !isOlderThan(query.data.validAt, MAX_LAYER_AGE_MILLIS, nowMillis)
      ? query.data
      : null;
  const layer = overlays?.layers.find(({ id }) => id === layerId);
  const position = getWeatherUpdater(runtime).getPosition();

  // Google Maps on iOS draws no overlay beyond its last zoom level, which would look like dry weather.
  const maxZoom = layer?.maxZoom ?? Infinity;
  useEffect(() => {
    if (camera && Math.round(camera.zoom) > maxZoom) {
      map.current?.moveTo(camera.center, maxZoom);
    }
  }, [camera, maxZoom]);

  return (
    <MapScreen
      title={t('weather.map.title')}
      map={
        <AppMap
          ref={map}
          layer="standard"
          initialCamera={
            position
              ? { center: { lat: position.lat, lon: position.lon }, zoom: REGION_ZOOM }
              : undefined
          }
          padding={{ top: headerHeight, bottom: sheetHeight }}
          tileOverlay={layer}
          onGesture={stopFollowing}
          onCameraChange={setCamera}
        />
      }
      buttons={
        <>
          <MapButton
            icon="plus"
            label={t('weather.map.zoomIn')}
            onPress={() => map.current?.zoomBy(1)}
          />
          <MapButton
            icon="minus"
            label={t('weather.map.zoomOut')}
            onPress={() => map.current?.zoomBy(-1)}
          />
          {locateButton}
        </>
      }
    >
      <MapSheet onHeightChange={setSheetHeight}>
        {overlays && layer ? (
          <>
            <SegmentedControl<WeatherLayer['id']>
              label={t('weather.map.layer')}
              options={overlays.layers.map(({ id }) => ({
                value: id,
                label: t(`weather.map.layers.${id}`),
                icon: LAYER_ICONS[id],
              }))}
              value={layerId}
              onChange={setLayerId}
            />
            <LayerSummary layerId={layerId} validAt={overlays.validAt} />
            <LayerLegend layer={layer} />
            <AppText variant="small" color={colors.textMuted} isCentered>
              {t('weather.map.footnote', { attribution: overlays.attribution })}
            </AppText>
          </>
        ) : (
          <NoLayersState query={query} />
        )}
      </MapSheet>
    </MapScreen>
  );
}
