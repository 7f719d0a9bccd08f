import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectReports(connectionStates) {
  const reports = [];
  createConnectivity().subscribe(isOnline => reports.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => emitState({ isConnected }));
  return reports;
}

it('reports the first state and each change, but no repetition', () => {
  expect(collectReports([false, false, true, true, false])).toEqual([false, true, false]);
});

it('reports an unknown state as online', () => {
  expect(collectReports([null])).toEqual([true]);
});

it('disables the reachability request', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
