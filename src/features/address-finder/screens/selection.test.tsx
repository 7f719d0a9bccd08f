import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { FakeGeocoder } from '../../../../dev/fakes/FakeGeocoder';
import {
  advanceTimers,
  ANIMATION_MILLIS,
  renderApp,
  runEvent,
  terminateApp,
} from '../../../../test/renderApp';

const CATHEDRAL = { lat: 60.17042, lon: 24.95217 };
const PRESSED_POSITION = { lat: 60.16961, lon: 24.94551 };

async function chooseResult(text, options = {}) {
  const app = await renderApp({ route: 'AddressFinder', ...options });
  await runEvent(() => fireEvent.changeText(screen.getByRole('searchbox'), text));
  await advanceTimers(400);
  await advanceTimers(1);
  await app.user.press(screen.getByRole('button', { name: '1' }));
  await advanceTimers(ANIMATION_MILLIS);
  return app;
}

async function pressMap(behavior = {}) {
  const app = await renderApp({ route: 'AddressFinder', geocoder: new FakeGeocoder(behavior) });
  await runEvent(() => app.phone.map.props.onLongPress(PRESSED_POSITION));
  await advanceTimers(ANIMATION_MILLIS);
  return app;
}

async function savePlace({ user, runtime }) {
  await user.press(screen.getByRole('button', { name: 'Save as Place' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTimers(ANIMATION_MILLIS);
  return runtime.stores.places.getState().items[0];
}

afterEach(() => jest.restoreAllMocks());

it('pins the chosen result on the map', async () => {
  const { phone } = await chooseResult('Cathedral');

  expect(phone.map.props.markers).toMatchObject([{ kind: 'pin', position: CATHEDRAL }]);
});

it('shows the distance and bearing to the chosen result', async () => {
  const { emitFix } = await chooseResult('Cathedral');

  await emitFix({ lat: CATHEDRAL.lat + 0.002, lon: CATHEDRAL.lon });

  expect(screen.getByText('222 m')).toBeOnTheScreen();
  expect(screen.getByText('180°')).toBeOnTheScreen();
});

it('saves the chosen result as a place', async () => {
  const place = await savePlace(await chooseResult('Cathedral'));

  expect(place).toMatchObject({
    ...CATHEDRAL,
    name: 'Helsinki Cathedral',
    address: expect.stringContaining('Unioninkatu 29'),
  });
});

it('stores no street address for a town', async () => {
  const place = await savePlace(
    await chooseResult('Helsinki', { geocoder: new FakeGeocoder({ precision: 'town' }) }),
  );

  expect(place).toMatchObject({ name: 'Helsinki', address: null });
});

it('sets the chosen result as the compass target', async () => {
  const { user, runtime } = await chooseResult('Cathedral');

  await user.press(screen.getByRole('button', { name: 'Set compass target' }));

  expect(runtime.stores.compassTarget.getState().target).toMatchObject({
    ...CATHEDRAL,
    name: 'Helsinki Cathedral',
  });
});

it('shares the address, the coordinates and a geo: URI', async () => {
  const { user, phone } = await chooseResult('Cathedral');

  await user.press(screen.getByRole('button', { name: 'Share' }));

  expect(phone.sharing.texts).toEqual([
    'Helsinki Cathedral, Unioninkatu 29, 00170 Helsinki\n60.17042° N, 24.95217° E\ngeo:60.170420,24.952170',
  ]);
});

it('lists the chosen result as recent after a relaunch', async () => {
  const { phone } = await chooseResult('Cathedral');
  await terminateApp(phone);

  await renderApp({ route: 'AddressFinder', phone });

  expect(screen.getByText('Helsinki Cathedral')).toBeOnTheScreen();
});

it('clears the recent searches', async () => {
  const { user } = await chooseResult('Cathedral');
  await user.press(screen.getByRole('button', { name: 'Clear search text' }));

  await user.press(screen.getByRole('button', { name: 'Clear recent searches' }));

  expect(screen.queryByText('Helsinki Cathedral')).toBeNull();
});

it('closes the sheet first on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await chooseResult('Cathedral');

  await runEvent(addListener.mock.lastCall[1]);

  expect(screen.queryByText('Save as Place')).toBeNull();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Cathedral');
});

it('leaves the camera where the user moved it when the list closes', async () => {
  const { phone } = await chooseResult('Cathedral');
  await runEvent(() => fireEvent(screen.getByRole('searchbox'), 'focus'));
  await runEvent(() =>
    fireEvent(screen.getByText(/^Search data/), 'layout', {
      nativeEvent: { layout: { width: 358, height: 200 } },
    }),
  );
  await runEvent(() => phone.map.props.onGesture());
  const moveCount = phone.map.cameraMoves.length;

  await runEvent(() => phone.map.props.onPress(PRESSED_POSITION));

  expect(phone.map.cameraMoves).toHaveLength(moveCount);
});

it('looks up a long press and keeps the pressed coordinates', async () => {
  const place = await savePlace(await pressMap());

  expect(place).toMatchObject({
    ...PRESSED_POSITION,
    address: 'Mikonkatu 8, 00100 Helsinki, Finland',
  });
});

it('describes a town-level lookup as near the town, and stores no address', async () => {
  const place = await savePlace(await pressMap({ precision: 'town' }));

  expect(place).toMatchObject({ name: 'Near Helsinki', address: null });
});

it('shows coordinates only when the lookup is refused', async () => {
  await pressMap({ errorKind: 'refused' });

  expect(screen.getByText('Address not available: coordinates only')).toBeOnTheScreen();
  expect(screen.getByText('60.16961° N')).toBeOnTheScreen();
});
