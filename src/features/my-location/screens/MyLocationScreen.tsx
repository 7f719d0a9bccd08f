import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { LocationGuard } from '../../../core/location/LocationGuard';
import { useLocationUpdates } from '../../../core/location/useLocation';
import { AppMap } from '../../../core/map/AppMap';
import { MapLayerButton } from '../../../core/map/MapLayerButton';
import { MapScreen, useMapHeaderHeight } from '../../../core/map/MapScreen';
import { useFollowPosition } from '../../../core/map/useFollowPosition';
import { MapButton } from '../../../shared/components/IconButton';
import { MapSheet } from '../../../shared/components/MapSheet';
import { colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import type { MapHandle, MapLayer } from '../../../shared/services/map';
import { LocationPanel } from '../components/LocationPanel';

function LocationMap() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const map = useRef<MapHandle>(null);
  const headerHeight = useMapHeaderHeight();
  const [layer, setLayer] = useState<MapLayer>('standard');
  const [sheetHeight, setSheetHeight] = useState(0);
  const [bannerSize, handleBannerLayout] = useElementSize();
  const { stopFollowing, locateButton } = useFollowPosition(map);
  useLocationUpdates();

  return (
    <MapScreen
      title={t('myLocation.title')}
      map={
        <AppMap
          ref={map}
          layer={layer}
          padding={{ top: headerHeight + bannerSize.height, bottom: sheetHeight }}
          onGesture={stopFollowing}
        />
      }
      buttons={
        <>
          <MapLayerButton layer={layer} onChange={setLayer} />
          <MapButton
            icon="compass-outline"
            label={t('myLocation.openCompass')}
            onPress={() => navigation.navigate('Compass')}
          />
          {locateButton}
        </>
      }
    >
      <View
        onLayout={handleBannerLayout}
        style={[styles.banner, { top: headerHeight + spacing.sm }]}
      >
        <LocationBanner />
      </View>
      <MapSheet onHeightChange={setSheetHeight}>
        <LocationPanel map={map} />
      </MapSheet>
    </MapScreen>
  );
}

export function MyLocationScreen() {
  const { t } = useTranslation();
  return (
    <LocationGuard title={t('myLocation.title')} explanation={t('myLocation.explanation')}>
      <LocationMap />
    </LocationGuard>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg + sizes.touchTarget + spacing.sm,
    borderRadius: radii.inset,
    backgroundColor: colors.surface,
  },
});
