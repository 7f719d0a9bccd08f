import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import type { LatLon, NamedPosition } from '../../../shared/types/geo';
import type { ScreenProps } from '../../../shared/types/navigation';
import { CaptureButton } from '../components/CaptureButton';
import { DistanceFigures } from '../components/DistanceFigures';
import { MeasureScreen, type MeasureScreenHandle } from '../components/MeasureScreen';
import { PointMenu } from '../components/PointMenu';
import { PointStrip } from '../components/PointStrip';
import { useDraftPoints } from '../hooks/useDraftPoints';
import { usePositionCapture } from '../hooks/usePositionCapture';
import { getMeasureStores } from '../store';
import { listLegs } from '../utils/legs';

/** A tapped or dragged point has no name and no known elevation. */
function createMapPoint({ lat, lon }: LatLon): NamedPosition {
  return { lat, lon, name: null, address: null, altitudeM: null };
}

export function DistanceScreen({ navigation, route }: ScreenProps<'Distance'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { distanceDraft } = getMeasureStores(useRuntime());
  const { points, addPoint, createMarkers } = useDraftPoints(distanceDraft, createMapPoint);
  const screen = useRef<MeasureScreenHandle>(null);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);

  const addAndShowPoint = useCallback(
    (point: NamedPosition) => {
      addPoint(point);
      screen.current?.showAllPoints();
    },
    [addPoint],
  );

  const capture = usePositionCapture(1, position =>
    addAndShowPoint({
      ...createMapPoint(position),
      name: t('distanceArea.position.name'),
      altitudeM: position.altitudeM,
    }),
  );

  const pickedPosition = route.params?.pickedPosition;
  useEffect(() => {
    if (pickedPosition) {
      navigation.setParams({ pickedPosition: undefined });
      addAndShowPoint(pickedPosition);
    }
  }, [addAndShowPoint, navigation, pickedPosition]);

  const legs = listLegs(points);
  const markers = createMarkers(index => ({ kind: 'number', number: index + 1 }), setMenuIndex);

  return (
    <>
      <MeasureScreen
        ref={screen}
        title={t('distanceArea.distance.name')}
        draft={distanceDraft}
        legs={legs}
        formatLength={formatDistance}
        markers={markers}
        lines={[{ id: 'legs', kind: 'thin', points }]}
        onMapPress={position => addPoint(createMapPoint(position))}
      >
        <DistanceFigures
          status={capture.fixCount === null ? null : t('common.location.waitingTitle')}
          points={points}
          legs={legs}
        />
        <PointStrip points={points} legs={legs} onPointPress={setMenuIndex} />
        {capture.hasFailed && <LocationBanner />}
        <ButtonRow>
          <CaptureButton capture={capture} />
          <Button
            icon="star-outline"
            label={t('distanceArea.distance.addPlace')}
            onPress={() =>
              navigation.navigate('PositionPicker', {
                returnRoute: 'Distance',
                initialSource: 'places',
              })
            }
          />
        </ButtonRow>
      </MeasureScreen>
      {menuIndex !== null && (
        <PointMenu draft={distanceDraft} index={menuIndex} onClose={() => setMenuIndex(null)} />
      )}
    </>
  );
}
