import { StyleSheet, View } from 'react-native';

import { AppMap, STREET_ZOOM } from '../../../core/map/AppMap';
import type { LatLon } from '../../../shared/types/geo';

const HEIGHT = 200;
/** Moves the pin's tip below the centre, so that the whole pin is centred. */
const PADDING = { top: 32 };

/** A still map with a pin. */
export function PositionPreview({ position: { lat, lon } }: { position: LatLon }) {
  return (
    <View aria-hidden style={styles.preview}>
      <AppMap
        key={`${lat},${lon}`}
        layer="standard"
        initialCamera={{ center: { lat, lon }, zoom: STREET_ZOOM }}
        isInteractive={false}
        showsPosition={false}
        padding={PADDING}
        markers={[{ id: 'place', kind: 'pin', icon: 'star', position: { lat, lon } }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
});
