import NativeTrigpoint from '../specs/NativeTrigpoint';
import { createGnss } from './gnss';

jest.mock('../specs/NativeTrigpoint', () => ({
  startGnss: jest.fn(),
  stopGnss: jest.fn(),
  onGnssStatus: jest.fn(() => ({ remove: jest.fn() })),
  onGnssTime: jest.fn(() => ({ remove: jest.fn() })),
}));

it.each([
  [1, 'gps'],
  [3, 'glonass'],
  [6, 'galileo'],
  [99, 'unknown'],
])('names constellation type %i %s', (constellationType, constellation) => {
  const listener = jest.fn();
  createGnss().subscribeToSignals(listener);

  NativeTrigpoint.onGnssStatus.mock.lastCall[0]({
    signals: [{ constellationType, satelliteId: 4 }],
  });

  expect(listener).toHaveBeenCalledWith([{ constellation, satelliteId: 4 }]);
});

it('keeps the receiver on until the last subscription ends', () => {
  const gnss = createGnss();
  const unsubscribeFromSignals = gnss.subscribeToSignals(jest.fn());
  const unsubscribeFromTime = gnss.subscribeToTime(jest.fn());

  unsubscribeFromSignals();
  expect(NativeTrigpoint.stopGnss).not.toHaveBeenCalled();
  unsubscribeFromTime();
  expect(NativeTrigpoint.stopGnss).toHaveBeenCalledTimes(1);
});
