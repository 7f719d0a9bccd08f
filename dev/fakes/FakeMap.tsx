import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapView, MapViewProps } from '../../src/shared/services/map';
import type { LatLon } from '../../src/shared/types/geo';

/** Records what screens draw, and lets a test act on the map through the latest props. */
export class FakeMap {
  readonly cameraMoves: { points: LatLon[]; zoom?: number }[] = [];
  readonly mountedProps: MapViewProps[] = [];
  loadsTiles = true;

  /** The props of the map that rendered last. */
  get props(): MapViewProps {
    const props = this.mountedProps.at(-1);
    if (!props) {
      throw new Error('No map is mounted');
    }
    return props;
  }

  readonly View: MapView = props => <FakeMapView map={this} mapProps={props} />;
}

function FakeMapView({ map, mapProps }: { map: FakeMap; mapProps: MapViewProps }) {
  const { ref, markers, onLoad } = mapProps;
  useImperativeHandle(ref, () => ({
    moveTo: (center, zoom) => map.cameraMoves.push({ points: [center], zoom }),
    fitTo: points => map.cameraMoves.push({ points }),
    zoomBy: zoomDelta => map.cameraMoves.push({ points: [], zoom: zoomDelta }),
    takeSnapshot: async () => '/cache/map.png',
  }));
  useEffect(() => {
    map.mountedProps.push(mapProps);
    return () => {
      map.mountedProps.splice(map.mountedProps.indexOf(mapProps), 1);
    };
  }, [map, mapProps]);
  useEffect(() => {
    if (map.loadsTiles) {
      onLoad?.();
    }
  }, [map, onLoad]);
  return (
    <View testID="map">
      {markers?.map(marker => (
        <Pressable
          key={marker.id}
          aria-label={marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}
        />
      ))}
    </View>
  );
}
