import { screen } from '@testing-library/react-native';

import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../../test/renderApp';

// One degree of arc is 111.195 km.
const ROUTE = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 1 },
  { lat: 2, lon: 1 },
];
const HUT = {
  id: 'hut',
  name: 'Hut',
  lat: 0,
  lon: 1,
  alt: 420,
  address: null,
  note: '',
  createdAt: '2026-09-06T09:00:00.000Z',
};

async function openDistance(points = []) {
  const app = await renderApp({
    route: 'Distance',
    seed: runtime => runtime.stores.places.put(HUT),
  });
  for (const point of points) {
    await runEvent(() => app.phone.map.props.onPress(point));
  }
  const press = async name => {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers(ANIMATION_MILLIS);
  };
  const addPosition = async fix => {
    await press('Add my position');
    await app.emitFix(fix);
  };
  const addHut = async () => {
    await press('Add place');
    await press(/Hut/);
  };
  return { ...app, press, addPosition, addHut };
}

it('asks for a second point', async () => {
  await openDistance(ROUTE.slice(0, 1));

  expect(screen.getByText('Add at least 2 points')).toBeOnTheScreen();
});

it('shows each leg and the total', async () => {
  await openDistance(ROUTE);

  expect(screen.getAllByText(/^[\d.]+ km$/).map(text => text.props.children[0])).toEqual([
    '333.6',
    '111.2',
    '222.4',
  ]);
});

it('shows a dash for the elevation of a tapped point', async () => {
  await openDistance(ROUTE.slice(0, 1));

  expect(screen.getByRole('button', { name: 'Point 1, elevation unknown' })).toHaveTextContent(/–/);
});

it('adds the current position with its elevation', async () => {
  const { addPosition } = await openDistance();

  await addPosition({ lat: 0, lon: 0, altitudeM: 120 });

  expect(screen.getByRole('button', { name: 'My position, elevation 120 m' })).toBeOnTheScreen();
});

it('does not add an old cached fix as the current position', async () => {
  const { addPosition } = await openDistance();

  await addPosition({ timestampMillis: Date.now() - 600_000 });

  expect(screen.queryByRole('button', { name: /^My position/ })).toBeNull();
});

it('adds a place with its elevation', async () => {
  const { addHut } = await openDistance();

  await addHut();

  expect(screen.getByRole('button', { name: 'Hut, elevation 420 m' })).toBeOnTheScreen();
});

it('shows how much higher the last point is', async () => {
  const { addPosition, addHut } = await openDistance();
  await addPosition({ lat: 0, lon: 0, altitudeM: 120 });

  await addHut();

  expect(screen.getByText('300 m')).toBeOnTheScreen();
  expect(screen.getByText('higher at the end')).toBeOnTheScreen();
});

it('forgets the name and elevation of a dragged point', async () => {
  const { phone, addHut } = await openDistance();
  await addHut();

  await runEvent(() => phone.map.props.markers[0].onDragEnd({ lat: 1, lon: 1 }));

  expect(screen.getByRole('button', { name: 'Point 1, elevation unknown' })).toBeOnTheScreen();
});

it('undoes the last point', async () => {
  const { phone, press } = await openDistance(ROUTE);

  await press('Undo');

  expect(phone.map.props.lines[0].points).toMatchObject(ROUTE.slice(0, 2));
});

it('clears every point', async () => {
  const { phone, press } = await openDistance(ROUTE);

  await press('Clear');

  expect(phone.map.props.markers).toEqual([]);
});

it('shows the total on the Home tile', async () => {
  const { press } = await openDistance(ROUTE);

  await press('Back');

  expect(screen.getByText('333.6 km')).toBeOnTheScreen();
});
