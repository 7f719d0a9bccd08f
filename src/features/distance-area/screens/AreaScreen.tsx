import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { MapButton } from '../../../shared/components/IconButton';
import { colors } from '../../../shared/constants/theme';
import type { LatLon } from '../../../shared/types/geo';
import type { ScreenProps } from '../../../shared/types/navigation';
import { joinQuantity } from '../../../shared/utils/formatter';
import { AreaFigures } from '../components/AreaFigures';
import { CaptureButton } from '../components/CaptureButton';
import { MeasureScreen, type MeasureScreenHandle } from '../components/MeasureScreen';
import { PointMenu } from '../components/PointMenu';
import { ShapeNameSheet } from '../components/ShapeNameSheet';
import { useDraftPoints } from '../hooks/useDraftPoints';
import { usePositionCapture } from '../hooks/usePositionCapture';
import { hasUnsavedChanges, openShape, saveDraft } from '../shapeActions';
import { getMeasureStores } from '../store';
import { formatBoundaryLength } from '../utils/formatArea';
import { measureShape, MIN_VERTEX_COUNT } from '../utils/measureShape';

const AVERAGED_FIX_COUNT = 5;

function createVertex({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}

export function AreaScreen({ navigation, route }: ScreenProps<'Area'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { areaDraft, shapes } = getMeasureStores(runtime);
  const draft = useStore(areaDraft);
  const savedShapes = useStore(shapes, state => state.items);
  const { points, addPoint, createMarkers } = useDraftPoints(areaDraft, createVertex);
  const measurement = useMemo(() => measureShape(points), [points]);
  const screen = useRef<MeasureScreenHandle>(null);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const [isNaming, setIsNaming] = useState(false);

  const capture = usePositionCapture(AVERAGED_FIX_COUNT, position => {
    addPoint(createVertex(position));
    screen.current?.showAllPoints();
    const accuracy = joinQuantity(formatter.formatAccuracy(position.accuracyM));
    runtime.stores.toasts.show({
      message: t('distanceArea.position.added', { accuracy }),
      tone: 'success',
    });
  });

  const shapeId = route.params?.shapeId;
  useEffect(() => {
    if (shapeId !== undefined) {
      navigation.setParams({ shapeId: undefined });
      openShape(runtime, shapeId).then(() => screen.current?.showAllPoints());
    }
  }, [navigation, runtime, shapeId]);

  const savedShape = savedShapes.find(shape => shape.id === draft.savedId);
  const isSaved =
    savedShape !== undefined && points.length > 0 && !hasUnsavedChanges(draft, savedShapes);
  const hasOutline = points.length >= MIN_VERTEX_COUNT;
  const markers = createMarkers(
    index => ({ kind: index === points.length - 1 ? 'dot' : 'vertex' }),
    setMenuIndex,
  );

  return (
    <>
      <MeasureScreen
        ref={screen}
        title={t('distanceArea.area.name')}
        draft={areaDraft}
        legs={measurement.status === 'crossing' ? [] : measurement.sides}
        formatLength={lengthM => formatBoundaryLength(formatter, lengthM)}
        markers={markers}
        lines={hasOutline ? [] : [{ id: 'side', kind: 'thin', points }]}
        polygons={
          hasOutline
            ? [
                {
                  id: 'shape',
                  vertices: points,
                  color: measurement.status === 'crossing' ? colors.warning : colors.accent,
                },
              ]
            : []
        }
        headerButton={
          <MapButton
            icon="folder-outline"
            label={t('distanceArea.shapes.title')}
            onPress={() => navigation.navigate('AreaShapes')}
          />
        }
        onMapPress={addPoint}
      >
        <AreaFigures
          label={savedShape?.name ?? t('distanceArea.area.area')}
          status={
            capture.fixCount === null
              ? null
              : t('distanceArea.position.averaging', {
                  done: capture.fixCount,
                  total: AVERAGED_FIX_COUNT,
                })
          }
          measurement={measurement}
          pointCount={points.length}
        />
        {capture.hasFailed && <LocationBanner />}
        <ButtonRow>
          <CaptureButton capture={capture} />
          {isSaved ? (
            <Button icon="plus" label={t('distanceArea.shapes.new')} onPress={areaDraft.clear} />
          ) : (
            <Button
              icon="check"
              label={t('common.save')}
              isDisabled={measurement.status !== 'valid' || capture.fixCount !== null}
              onPress={() => setIsNaming(true)}
            />
          )}
        </ButtonRow>
      </MeasureScreen>
      {menuIndex !== null && (
        <PointMenu draft={areaDraft} index={menuIndex} onClose={() => setMenuIndex(null)} />
      )}
      {isNaming && (
        <ShapeNameSheet
          title={t(savedShape ? 'distanceArea.area.saveChanges' : 'distanceArea.area.saveShape')}
          initialName={
            savedShape?.name ??
            t('distanceArea.area.defaultName', { number: savedShapes.length + 1 })
          }
          onSubmit={name => saveDraft(runtime, name)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
