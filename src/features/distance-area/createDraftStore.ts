import { z, type ZodType } from 'zod';

import { createPersistedStore } from '../../shared/storage/createPersistedStore';
import type { Persistence } from '../../shared/storage/persistence';
import type { ReadableStore } from '../../shared/storage/readableStore';

const MAX_UNDO_COUNT = 100;

/** `savedId` names the saved record that the points came from. */
export type Draft<Point> = { points: Point[]; savedId: string | null };

export type DraftStore<Point> = ReadableStore<Draft<Point> & { canUndo: boolean }> & {
  load(): Promise<boolean>;
  addPoint(point: Point): void;
  replacePoint(index: number, point: Point): void;
  removePoint(index: number): void;
  clear(): void;
  /** Reverts the latest edit. Edits from before a restart are not kept, so it then removes the last point. */
  undo(): void;
  /** Replaces the draft and forgets its edits. */
  reset(draft: Draft<Point>): void;
};

/** An emptied draft is detached from its saved record, so that the next shape does not overwrite it. */
function excludePoint<Point>({ points, savedId }: Draft<Point>, index: number): Draft<Point> {
  const remainingPoints = points.filter((_, otherIndex) => otherIndex !== index);
  return { points: remainingPoints, savedId: remainingPoints.length > 0 ? savedId : null };
}

/** The points on a measuring screen. Each edit is stored, so they survive leaving the screen and a restart. */
export function createDraftStore<Point>(
  persistence: Persistence,
  key: string,
  pointSchema: ZodType<Point>,
): DraftStore<Point> {
  const { update, ...store } = createPersistedStore<Draft<Point> & { canUndo: boolean }>(
    persistence,
    {
      key,
      version: 1,
      schema: z
        .object({ points: z.array(pointSchema), savedId: z.string().nullable() })
        .transform(draft => ({ ...draft, canUndo: draft.points.length > 0 })),
      initialState: { points: [], savedId: null, canUndo: false },
    },
  );
  let history: Draft<Point>[] = [];
  persistence.addEraseListener(() => {
    history = [];
  });

  function setDraft({ points, savedId }: Draft<Point>): void {
    update({ points, savedId, canUndo: history.length > 0 || points.length > 0 });
  }

  function edit(change: Partial<Draft<Point>>): void {
    history = [...history, store.getState()].slice(-MAX_UNDO_COUNT);
    setDraft({ ...store.getState(), ...change });
  }

  const getPoints = (): Point[] => store.getState().points;

  return {
    ...store,
    addPoint: point => edit({ points: [...getPoints(), point] }),
    replacePoint: (index, point) =>
      edit({
        points: getPoints().map((other, otherIndex) => (otherIndex === index ? point : other)),
      }),
    removePoint: index => edit(excludePoint(store.getState(), index)),
    clear: () => edit({ points: [], savedId: null }),
    undo() {
      setDraft(history.pop() ?? excludePoint(store.getState(), getPoints().length - 1));
    },
    reset(draft) {
      history = [];
      setDraft(draft);
    },
  };
}
