import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../dev/fakes/fakeLocation';
import { computeDestination } from '../src/shared/utils/geodesy';
import type { Place } from '../src/store/placesStore';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from './renderApp';

export const getPositionNorth = (distanceM: number) =>
  computeDestination(DEFAULT_POSITION, 0, distanceM);

export function createPlace(name: string, northM: number, overrides: Partial<Place> = {}): Place {
  return {
    id: name,
    name,
    ...getPositionNorth(northM),
    alt: 12,
    address: null,
    note: '',
    createdAt: '2026-06-01T12:00:00.000Z',
    ...overrides,
  };
}

export const CAMP = createPlace('Camp', 300);

export async function openPlaces(places: Place[], options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    route: 'Places',
    seed: runtime => Promise.all(places.map(runtime.stores.places.put)),
    ...options,
  });
  await app.emitFix();
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await app.user.press(screen.getByRole('button', { name }));
      await advanceTimers(ANIMATION_MILLIS);
    }
  }
  return { ...app, pressButtons, getPlaces: () => app.runtime.stores.places.getState().items };
}

export const fillField = (label: string, text: string) =>
  runEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
