export type Throttle = {
  /** Runs the task now, or once at the end of the current interval. */
  schedule(): void;
  runNow(): void;
  cancel(): void;
};

/**
 * Runs `task` at most once per `intervalMillis`, with a trailing run. Each call compares the clock rather than relying
 * on the timer, because Android suspends JavaScript timers in the background while fixes still arrive.
 * `task` returns false when it had nothing to do; such a run does not delay the next one.
 */
export function createThrottle(task: () => boolean, intervalMillis: number): Throttle {
  let lastRunMillis = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function runNow(): void {
    cancel();
    if (task()) {
      lastRunMillis = Date.now();
    }
  }

  function schedule(): void {
    const elapsedMillis = Date.now() - lastRunMillis;
    // A negative value means that the clock was set back.
    if (elapsedMillis >= intervalMillis || elapsedMillis < 0) {
      runNow();
    } else {
      timer ??= setTimeout(runNow, intervalMillis - elapsedMillis);
    }
  }

  return { schedule, runNow, cancel };
}
