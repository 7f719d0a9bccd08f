import { FakeDeviceLogServer } from '../../../../dev/fakes/FakeDeviceLogServer';
import { keepStreamOpen } from './keepStreamOpen';

function watchUnknownCode() {
  const closeSeconds: number[] = [];
  const startMillis = Date.now();
  const stop = keepStreamOpen(new FakeDeviceLogServer(), 'K7QM4XTD', {
    onOpen: jest.fn(),
    onFixes: jest.fn(),
    onClose: () => closeSeconds.push(Math.round((Date.now() - startMillis) / 1000)),
  });
  return { closeSeconds, stop };
}

it('doubles the delay between attempts, up to 30 s', () => {
  const { closeSeconds } = watchUnknownCode();

  jest.advanceTimersByTime(100_000);

  expect(closeSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('makes no attempt after it has been stopped', () => {
  const { closeSeconds, stop } = watchUnknownCode();
  jest.advanceTimersByTime(500);

  stop();
  jest.advanceTimersByTime(100_000);

  expect(closeSeconds).toEqual([0]);
});
