import { type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppMap } from '../../../core/map/AppMap';
import { useMapHeaderHeight } from '../../../core/map/MapScreen';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { colors } from '../../../shared/constants/theme';
import { useLatestRef } from '../../../shared/hooks/useLatestRef';
import type { MapHandle, MapLayer, MapMarker, MapViewProps } from '../../../shared/services/map';
import type { LatLon } from '../../../shared/types/geo';
import { joinQuantity } from '../../../shared/utils/formatter';
import { computeDestination, computeDistanceM } from '../../../shared/utils/geodesy';
import type { AlarmForm } from '../hooks/useAlarmForm';
import { formatRadius, snapRadiusM } from '../utils/radius';
import { listZoneExtremes } from '../utils/zones';

const HANDLE_BEARING_DEG = 90;
const LABEL_RADIUS_FRACTION = 0.53;
/** In a lower map, the radius label would cover the handle. */
const MIN_HEIGHT_FOR_LABEL = 220;

type Props = {
  map: RefObject<MapHandle | null>;
  form: AlarmForm;
  /** The camera is fitted again when this changes. Moving the pin keeps the user's own zoom. */
  pickedPosition: LatLon | undefined;
  layer: MapLayer;
  sheetHeight: number;
  onCameraTakeover(): void;
};

/** The destination's pin, and its circle with a handle that resizes it. */
export function EditorMap(props: Props) {
  const { map, form, pickedPosition, layer, sheetHeight, onCameraTakeover } = props;
  const { center, radiusM, setCenter, setRadiusM } = form;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const headerHeight = useMapHeaderHeight();
  const visibleHeight = useWindowDimensions().height - headerHeight - sheetHeight;
  const [draggedRadiusM, setDraggedRadiusM] = useState<number | null>(null);
  const [dropCount, setDropCount] = useState(0);

  const hasCenter = center !== null;
  const fitZoneRef = useLatestRef(() => {
    if (center) {
      onCameraTakeover();
      map.current?.fitTo(listZoneExtremes({ center, radiusM }));
    }
  });
  useEffect(() => fitZoneRef.current(), [fitZoneRef, hasCenter, pickedPosition, radiusM]);

  function buildOverlays(pin: LatLon): Pick<MapViewProps, 'circles' | 'lines' | 'markers'> {
    const shownRadiusM = draggedRadiusM ?? radiusM;
    const moveEast = (distanceM: number): LatLon =>
      computeDestination(pin, HANDLE_BEARING_DEG, distanceM);
    const measureRadiusM = (handle: LatLon): number =>
      snapRadiusM(computeDistanceM(pin, handle), formatter.units);
    const label: MapMarker = {
      id: 'radius',
      kind: 'label',
      text: joinQuantity(formatRadius(formatter, shownRadiusM)),
      position: moveEast(shownRadiusM * LABEL_RADIUS_FRACTION),
    };
    return {
      circles: [{ id: 'zone', center: pin, radiusM: shownRadiusM }],
      lines: [{ id: 'radius', kind: 'dotted', points: [pin, moveEast(shownRadiusM)] }],
      markers: [
        ...(visibleHeight >= MIN_HEIGHT_FOR_LABEL ? [label] : []),
        {
          id: 'stop',
          kind: 'pin',
          icon: 'bell',
          position: pin,
          isGlowing: true,
          accessibilityLabel: t('gpsAlarm.editor.pin'),
          onDragEnd: setCenter,
        },
        {
          // A new ID returns a dropped native marker to the circle, also when the radius is unchanged.
          id: `handle-${dropCount}`,
          kind: 'dot',
          color: colors.white,
          position: moveEast(radiusM),
          accessibilityLabel: t('gpsAlarm.editor.radiusHandle'),
          onDrag: handle => setDraggedRadiusM(measureRadiusM(handle)),
          onDragEnd(handle) {
            setDraggedRadiusM(null);
            setDropCount(count => count + 1);
            setRadiusM(measureRadiusM(handle));
          },
        },
      ],
    };
  }

  return (
    <AppMap
      ref={map}
      layer={layer}
      padding={{ top: headerHeight, bottom: sheetHeight }}
      onGesture={onCameraTakeover}
      onPress={setCenter}
      onLongPress={setCenter}
      {...(center && buildOverlays(center))}
    />
  );
}
