import { screen } from '@testing-library/react-native';

import { renderApp, runEvent } from '../../test/renderApp';

it('tells the user when a write fails', async () => {
  const { phone, runtime } = await renderApp();
  phone.storage.failsWrites = true;

  await runEvent(() => runtime.stores.settings.update({ units: 'imperial' }));

  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
});
