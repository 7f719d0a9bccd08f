import { screen } from '@testing-library/react-native';

import { FakeGeocoder } from '../dev/fakes/FakeGeocoder';
import { advanceTimers, ANIMATION_MILLIS, renderApp } from './renderApp';

export const KIASMA = { lat: 60.17204, lon: 24.93674 };

export async function openMyLocation(options: Parameters<typeof renderApp>[0] = {}) {
  const geocoder = new FakeGeocoder();
  const app = await renderApp({ route: 'MyLocation', geocoder, ...options });
  await app.emitFix();
  await advanceTimers(ANIMATION_MILLIS);
  async function pressButton(name: string | RegExp) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers(ANIMATION_MILLIS);
  }
  return { ...app, geocoder, pressButton };
}
