import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { createKeepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on until every caller has released it', () => {
  const keepAwake = createKeepAwake();
  const releaseFirst = keepAwake.acquire();
  const releaseSecond = keepAwake.acquire();

  releaseFirst();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
