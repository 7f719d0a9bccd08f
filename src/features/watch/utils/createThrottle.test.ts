import { createThrottle } from './createThrottle';

function createUsedThrottle() {
  const task = jest.fn(() => true);
  const throttle = createThrottle(task, 1000);
  throttle.schedule();
  task.mockClear();
  return { task, throttle };
}

it('merges the calls within an interval into one trailing run', () => {
  const { task, throttle } = createUsedThrottle();

  throttle.schedule();
  throttle.schedule();
  jest.advanceTimersByTime(5000);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs on the next call when timers are suspended', () => {
  const { task, throttle } = createUsedThrottle();
  throttle.schedule();

  jest.setSystemTime(Date.now() + 1000);
  throttle.schedule();

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs at once after the clock is set back', () => {
  const { task, throttle } = createUsedThrottle();

  jest.setSystemTime(Date.now() - 3_600_000);
  throttle.schedule();

  expect(task).toHaveBeenCalledTimes(1);
});

it('drops the trailing run when cancelled', () => {
  const { task, throttle } = createUsedThrottle();
  throttle.schedule();

  throttle.cancel();
  jest.advanceTimersByTime(5000);

  expect(task).not.toHaveBeenCalled();
});

it('does not start an interval with a run that had nothing to do', () => {
  const task = jest.fn(() => false);
  const throttle = createThrottle(task, 1000);

  throttle.schedule();
  throttle.schedule();

  expect(task).toHaveBeenCalledTimes(2);
});
