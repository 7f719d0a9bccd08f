import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useLatestRef } from '../../../shared/hooks/useLatestRef';
import { createSerialQueue } from '../../../shared/utils/serialQueue';
import type { Trek } from '../trek/trek';
import { appendTail, loadStoredPath, type StoredPath, type TrekPath } from '../trek/trekPath';

/** The path of `trek`, updated with each point. Null without a trek, and until its chunks have been read. */
export function useTrekPath(trek: Trek | null): TrekPath | null {
  const { persistence } = useRuntime();
  const [enqueue] = useState(createSerialQueue);
  const [loaded, setLoaded] = useState<{ trek: Trek; path: TrekPath } | null>(null);
  const storedPath = useRef<StoredPath | null>(null);
  const trekRef = useLatestRef(trek);

  useEffect(() => {
    const requestedTrek = trekRef.current;
    enqueue(async () => {
      // During a replay, points arrive faster than they can be drawn.
      if (requestedTrek && requestedTrek.tail === trekRef.current?.tail) {
        storedPath.current = await loadStoredPath(persistence, requestedTrek, storedPath.current);
        setLoaded({ trek: requestedTrek, path: appendTail(storedPath.current, requestedTrek) });
      }
      // Persistence has reported the failure, and the next point tries again.
    }).catch(() => undefined);
  }, [enqueue, persistence, trek?.tail, trekRef]);

  return loaded && loaded.trek.id === trek?.id ? loaded.path : null;
}
