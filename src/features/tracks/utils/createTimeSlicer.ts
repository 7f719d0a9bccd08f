const SLICE_MILLIS = 16;

/** Await it between units of work. It rejects once the work has been aborted. */
export type YieldIfDue = () => Promise<void>;

/** Lets long work share the JavaScript thread: the result yields to the event loop about once a frame. */
export function createTimeSlicer(signal?: AbortSignal): YieldIfDue {
  let sliceStartMillis = performance.now();
  return async () => {
    if (performance.now() - sliceStartMillis >= SLICE_MILLIS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMillis = performance.now();
    }
    if (signal?.aborted) {
      throw Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
    }
  };
}
