import { screen } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import { advanceTimers, ANIMATION_MILLIS, renderApp, terminateApp } from '../../../test/renderApp';
import type { AppRuntime } from '../../core/runtime/appRuntime';

const savePlace = (runtime: AppRuntime) =>
  runtime.stores.places.put({
    id: 'camp',
    name: 'Camp',
    lat: 60,
    lon: 24,
    alt: null,
    address: null,
    note: '',
    createdAt: '2026-06-01T12:00:00.000Z',
  });

it.each([
  ['Imperial', { units: 'imperial' }],
  ['Magnetic north', { northRef: 'magnetic' }],
  ['MGRS', { coordinateFormat: 'mgrs' }],
  ['Balanced', { batteryMode: 'balanced' }],
])('keeps %s after a relaunch', async (name, expectedSettings) => {
  const { user, phone } = await renderApp({ route: 'Settings' });
  await user.press(screen.getByRole('radio', { name }));
  await terminateApp(phone);

  const { runtime } = await renderApp({ phone });

  expect(runtime.stores.settings.getState()).toMatchObject(expectedSettings);
});

it('deletes every stored value and returns to onboarding', async () => {
  const { user, phone } = await renderApp({ route: 'Settings', seed: savePlace });

  await user.press(screen.getByRole('button', { name: /Delete all data/ }));
  await advanceTimers(ANIMATION_MILLIS);

  expect([...phone.storage.values.keys()]).toEqual([]);
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { user, phone, runtime } = await renderApp({ route: 'Settings', seed: savePlace });
  phone.dialogs.isConfirmed = false;

  await user.press(screen.getByRole('button', { name: /Delete all data/ }));

  expect(phone.dialogs.shown).toHaveLength(1);
  expect(runtime.stores.places.getState().items).toHaveLength(1);
});

it('lists every runtime dependency on the licences screen', async () => {
  await renderApp({ route: 'Licenses' });

  const missingNames = Object.keys(dependencies).filter(name => !screen.queryByText(name));

  expect(missingNames).toEqual([]);
});

it('shows the licence text of a package', async () => {
  const { user } = await renderApp({ route: 'Licenses' });

  await user.press(screen.getByText('zustand'));
  await advanceTimers(ANIMATION_MILLIS);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
