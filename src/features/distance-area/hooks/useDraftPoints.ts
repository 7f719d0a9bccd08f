import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../../core/runtime/RuntimeContext';
import type { MapMarker, MapMarkerAppearance } from '../../../shared/services/map';
import type { LatLon } from '../../../shared/types/geo';
import type { DraftStore } from '../createDraftStore';

type DraftPoints<Point> = {
  /** The draft's points, with a dragged one at its current position. */
  points: Point[];
  addPoint(point: Point): void;
  /** A draggable marker for each point. */
  createMarkers(
    getAppearance: (index: number) => MapMarkerAppearance,
    onPress: (index: number) => void,
  ): MapMarker[];
};

/** A drag updates the figures as it goes, and becomes one edit of the draft when it ends. */
export function useDraftPoints<Point extends LatLon>(
  draft: DraftStore<Point>,
  createPoint: (position: LatLon) => Point,
): DraftPoints<Point> {
  const { t } = useTranslation();
  const { vibration } = useServices();
  const storedPoints = useStore(draft, state => state.points);
  const [drag, setDrag] = useState<{ index: number; point: Point } | null>(null);
  const points = useMemo(
    () => storedPoints.map((point, index) => (index === drag?.index ? drag.point : point)),
    [drag, storedPoints],
  );

  const addPoint = useCallback(
    (point: Point) => {
      vibration.vibrate('tick');
      draft.addPoint(point);
    },
    [draft, vibration],
  );

  return {
    points,
    addPoint,
    createMarkers: (getAppearance, onPress) =>
      points.map((point, index) => ({
        ...getAppearance(index),
        id: `point-${index}`,
        position: point,
        isGlowing: index === points.length - 1,
        accessibilityLabel: t('distanceArea.point', { number: index + 1 }),
        onPress: () => onPress(index),
        onDrag: position => setDrag({ index, point: createPoint(position) }),
        onDragEnd(position) {
          draft.replacePoint(index, createPoint(position));
          setDrag(null);
        },
      })),
  };
}
