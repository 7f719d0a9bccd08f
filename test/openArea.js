import { screen } from '@testing-library/react-native';

import { getMeasureStores } from '../src/features/distance-area/store';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from './renderApp';

/** 100 m of arc on a sphere with a radius of 6,371 km. */
export const SIDE_DEG = 0.000899322;
export const SQUARE = [
  { lat: 0, lon: 10 },
  { lat: 0, lon: 10 + SIDE_DEG },
  { lat: SIDE_DEG, lon: 10 + SIDE_DEG },
  { lat: SIDE_DEG, lon: 10 },
];
export const MEADOW = {
  id: 'meadow',
  name: 'Meadow',
  vertices: SQUARE,
  areaM2: 10_000,
  perimeterM: 400,
  createdAt: '2026-09-06T09:00:00.000Z',
};

export async function openArea({ points = [], shapes = [], ...options } = {}) {
  const app = await renderApp({
    route: 'Area',
    seed: runtime => Promise.all(shapes.map(getMeasureStores(runtime).shapes.put)),
    ...options,
  });
  for (const point of points) {
    await runEvent(() => app.phone.map.props.onPress(point));
  }
  const press = async name => {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers(ANIMATION_MILLIS);
  };
  const saveName = async name => {
    await app.user.clear(screen.getByLabelText('Name'));
    await app.user.type(screen.getByLabelText('Name'), name, { submitEditing: true });
    await advanceTimers(ANIMATION_MILLIS);
  };
  const { areaDraft, shapes: shapeStore } = getMeasureStores(app.runtime);
  return {
    ...app,
    press,
    saveName,
    getPoints: () => areaDraft.getState().points,
    getShapes: () => shapeStore.getState().items,
  };
}
