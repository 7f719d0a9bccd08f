import { screen } from '@testing-library/react-native';

import { createFakeServerServices } from '../../../dev/fakes/createFakeServerServices';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import { renderApp, terminateApp } from '../../../test/renderApp';
import { createAppRuntime } from '../../app/createAppRuntime';

async function openOnboarding(phone = new FakePhone()) {
  phone.permissions.setAll('requestable');
  const app = await renderApp({ phone, settings: { isOnboarded: false } });
  async function pressButtons(...names: string[]) {
    for (const name of names) {
      await app.user.press(screen.getByRole('button', { name }));
    }
  }
  return { ...app, pressButtons };
}

it('requests foreground and background location separately', async () => {
  const { phone, pressButtons } = await openOnboarding();

  await pressButtons('Get started', 'Allow while using the app', 'Allow in the background');

  expect(phone.permissions.requestedNames).toEqual(['location', 'backgroundLocation']);
});

it('discloses background use before requesting it', async () => {
  const { phone, pressButtons } = await openOnboarding();

  await pressButtons('Get started', 'Allow while using the app');

  expect(
    screen.getByText(/collects location data .* even when the app is closed or not in use/),
  ).toBeOnTheScreen();
  expect(phone.permissions.requestedNames).toEqual(['location']);
});

it('reaches Home when background location is skipped', async () => {
  const { phone, pressButtons } = await openOnboarding();

  await pressButtons('Get started', 'Allow while using the app', 'Not now', 'Start exploring');

  expect(screen.getByRole('button', { name: 'Edit tools' })).toBeOnTheScreen();
  expect(phone.permissions.statuses.backgroundLocation).toBe('requestable');
});

it('skips the background step when foreground location is denied', async () => {
  const { phone, pressButtons } = await openOnboarding();
  phone.permissions.promptAnswer = 'blocked';

  await pressButtons('Get started', 'Allow while using the app');

  expect(screen.getByText('Choose your units')).toBeOnTheScreen();
});

it('goes back to the step that was shown last', async () => {
  const { pressButtons } = await openOnboarding();

  await pressButtons('Get started', 'Not now', 'Back');

  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
});

it('preselects the units of the phone’s region', async () => {
  const phone = new FakePhone();
  phone.deviceInfo.usesMetricSystem = false;
  const { pressButtons } = await openOnboarding(phone);

  await pressButtons('Get started', 'Not now');

  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

it('stores the chosen units and its own completion', async () => {
  const { phone, user, pressButtons } = await openOnboarding();
  await pressButtons('Get started', 'Not now');
  await user.press(screen.getByRole('radio', { name: 'Imperial' }));
  await pressButtons('Start exploring');
  await terminateApp(phone);

  const runtime = createAppRuntime({ ...phone, ...createFakeServerServices() });
  await runtime.ready;

  expect(runtime.stores.settings.getState()).toMatchObject({
    isOnboarded: true,
    units: 'imperial',
  });
});
