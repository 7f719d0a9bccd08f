import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMap, STREET_ZOOM } from '../../../core/map/AppMap';
import { MapLayerButton } from '../../../core/map/MapLayerButton';
import { useFollowPosition } from '../../../core/map/useFollowPosition';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import type { MapHandle, MapLayer, MapMarker } from '../../../shared/services/map';
import type { LatLon } from '../../../shared/types/geo';

type Props = { pin: LatLon | null; subtitle: string | null; onChange(pin: LatLon): void };

export function PickerMap({ pin, subtitle, onChange }: Props) {
  const { t } = useTranslation();
  const { formatPosition } = useFormatter();
  const map = useRef<MapHandle>(null);
  const [layer, setLayer] = useState<MapLayer>('standard');
  const { stopFollowing, locateButton } = useFollowPosition(map, { isInitiallyOn: pin === null });

  function movePin(position: LatLon): void {
    stopFollowing();
    onChange(position);
  }

  const markers: MapMarker[] = pin
    ? [
        {
          id: 'pin',
          kind: 'pin',
          icon: 'circle-medium',
          position: pin,
          accessibilityLabel: t('places.picker.pin'),
          onDragEnd: movePin,
        },
      ]
    : [];

  return (
    <Card variant="list" style={styles.card}>
      <View style={styles.map}>
        <AppMap
          ref={map}
          layer={layer}
          initialCamera={pin ? { center: pin, zoom: STREET_ZOOM } : undefined}
          markers={markers}
          onGesture={stopFollowing}
          onPress={movePin}
          onLongPress={movePin}
        />
        <View style={styles.buttons}>
          <MapLayerButton layer={layer} onChange={setLayer} />
          {locateButton}
        </View>
      </View>
      <ListRow
        icon={pin ? 'map-marker' : 'gesture-tap'}
        title={pin ? formatPosition(pin) : t('places.picker.mapHint')}
        subtitle={subtitle}
        isMultiline
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.xs },
  map: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', top: spacing.md, right: spacing.md, gap: spacing.sm },
});
