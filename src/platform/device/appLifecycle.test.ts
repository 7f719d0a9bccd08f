import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

it('reports the current state, then changes other than a system prompt', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
