import { type AppRuntime, definePerRuntime } from '../../core/runtime/appRuntime';
import { confirmDestructiveAction, showConfirmation } from '../../core/runtime/userActions';
import { i18n } from '../../i18n';
import type { LatLon } from '../../shared/types/geo';
import { createId } from '../../shared/utils/createId';
import { createSerialQueue } from '../../shared/utils/serialQueue';
import type { Draft } from './createDraftStore';
import { type AreaShape, getMeasureStores } from './store';
import { measureShape } from './utils/measureShape';

/** Saves run one at a time, so that a repeated submit updates the shape that the first one created. */
const getSaveQueue = definePerRuntime(createSerialQueue);

export function hasUnsavedChanges(
  { points, savedId }: Draft<LatLon>,
  shapes: AreaShape[],
): boolean {
  const savedVertices = shapes.find(shape => shape.id === savedId)?.vertices ?? [];
  const isEqual =
    points.length === savedVertices.length &&
    points.every(
      ({ lat, lon }, index) =>
        lat === savedVertices[index]?.lat && lon === savedVertices[index]?.lon,
    );
  return points.length > 0 && !isEqual;
}

/** Saves the draft over the shape that it came from, or as a new one. Resolves to false when nothing was saved. */
export function saveDraft(runtime: AppRuntime, name: string): Promise<boolean> {
  return getSaveQueue(runtime)(() => writeDraft(runtime, name));
}

async function writeDraft(runtime: AppRuntime, name: string): Promise<boolean> {
  const { shapes, areaDraft } = getMeasureStores(runtime);
  const { points, savedId } = areaDraft.getState();
  const { status, areaM2, perimeterM } = measureShape(points);
  const { id, createdAt } = shapes.getState().items.find(shape => shape.id === savedId) ?? {
    id: createId(),
    createdAt: new Date().toISOString(),
  };
  const isSaved =
    status === 'valid' &&
    (await shapes.put({ id, name, vertices: points, areaM2, perimeterM, createdAt }));
  if (isSaved) {
    areaDraft.reset({ points, savedId: id });
    showConfirmation(runtime, i18n.t('distanceArea.area.saved', { name }));
  }
  return isSaved;
}

/** Makes a saved shape the draft, asking first when that would discard unsaved points. */
export async function openShape(runtime: AppRuntime, shapeId: string): Promise<void> {
  const { shapes, areaDraft } = getMeasureStores(runtime);
  const { items } = shapes.getState();
  const shape = items.find(({ id }) => id === shapeId);
  if (!shape) {
    return;
  }
  const mayReplace =
    !hasUnsavedChanges(areaDraft.getState(), items) ||
    (await confirmDestructiveAction(runtime, {
      title: i18n.t('distanceArea.shapes.discardTitle'),
      message: i18n.t('distanceArea.shapes.discardMessage', { name: shape.name }),
      confirmLabel: i18n.t('distanceArea.shapes.discard'),
    }));
  if (mayReplace) {
    areaDraft.reset({ points: shape.vertices, savedId: shape.id });
  }
}

export async function deleteShape(runtime: AppRuntime, { id, name }: AreaShape): Promise<void> {
  const { shapes, areaDraft } = getMeasureStores(runtime);
  const isConfirmed = await confirmDestructiveAction(runtime, {
    title: i18n.t('distanceArea.shapes.deleteTitle', { name }),
    message: i18n.t('distanceArea.shapes.deleteMessage'),
  });
  const draft = areaDraft.getState();
  const isDraftOfShape = draft.savedId === id && !hasUnsavedChanges(draft, shapes.getState().items);
  if (isConfirmed && (await shapes.remove(id)) && isDraftOfShape) {
    areaDraft.reset({ points: [], savedId: null });
  }
}
