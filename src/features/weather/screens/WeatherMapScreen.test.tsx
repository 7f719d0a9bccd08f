import { screen } from '@testing-library/react-native';

import { createFix } from '../../../../dev/fakes/fakeLocation';
import { createWeatherCache } from '../../../../test/FakeWeatherSource';
import { openWeather, seedCache } from '../../../../test/openWeather';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../../test/renderApp';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-15T12:30:00Z')));

async function openMap(sourceOptions = {}, renderOptions = {}) {
  const app = await openWeather(sourceOptions, { route: 'WeatherMap', ...renderOptions });
  await advanceTimers(ANIMATION_MILLIS);
  return app;
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(text => text.props.children[0]);
}

it('opens with the precipitation overlay and its time', async () => {
  const { phone } = await openMap();

  expect(phone.map.props.tileOverlay?.urlTemplate).toContain('/precipitation/');
  expect(screen.getByText('Forecast for 14:00')).toBeOnTheScreen();
});

it('switches the overlay and the legend to temperature', async () => {
  const { phone, user } = await openMap({}, { settings: { units: 'imperial' } });

  await user.press(screen.getByRole('radio', { name: 'Temperature' }));

  expect(phone.map.props.tileOverlay?.urlTemplate).toContain('/temperature/');
  expect(listTexts(/^−?\d+°$/)).toEqual(['−4°', '14°', '32°', '50°', '68°', '86°', '104°']);
});

it.each([
  ['metric', ['0.1', '0.5', '1', '4', '10', '25+']],
  ['imperial', ['0.004', '0.02', '0.04', '0.2', '0.4', '1+']],
])('labels precipitation in %s units', async (units, expected) => {
  await openMap({}, { settings: { units } });

  expect(listTexts(/^[\d.]+\+?$/)).toEqual(expected);
});

it('removes the overlay and says why when the connection is lost', async () => {
  const { phone } = await openMap();

  await runEvent(() => phone.connectivity.set(false));

  expect(phone.map.props.tileOverlay).toBeUndefined();
  expect(screen.getByText('Weather Map needs a connection')).toBeOnTheScreen();
});

it('loads the overlay on Retry', async () => {
  const { phone, user, weatherSource } = await openMap({ errorKind: 'serverError' });
  weatherSource.errorKind = null;

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTimers(0);

  expect(phone.map.props.tileOverlay?.urlTemplate).toContain('/precipitation/');
});

it('limits the zoom when the overlay arrives after the user has zoomed in', async () => {
  const center = { lat: 60, lon: 25 };
  const { phone } = await openMap({ delayMillis: 5000 });
  await runEvent(() => phone.map.props.onCameraChange({ center, zoom: 14 }));

  await advanceTimers(5000);

  expect(phone.map.cameraMoves.at(-1)).toEqual({ points: [center], zoom: 10 });
});

describe('"Dry here now"', () => {
  it('is shown when the conditions and this hour are dry', async () => {
    await openMap();

    expect(screen.getByText('Dry here now')).toBeOnTheScreen();
  });

  it('is not shown when rain is likely this hour', async () => {
    const hourly = createWeatherCache().hourly.map(hour => ({ ...hour, precipProb: 80 }));

    await openMap({ weather: { hourly } });

    expect(screen.getByText('This hour’s forecast')).toBeOnTheScreen();
  });

  it('is not shown without a position', async () => {
    await renderApp({ route: 'WeatherMap', seed: seedCache({}) });

    await advanceTimers(ANIMATION_MILLIS);

    expect(screen.getByText('This hour’s forecast')).toBeOnTheScreen();
  });
});

it('does not move the map while the app is in the background', async () => {
  const { phone, runtime } = await openMap();
  await runEvent(() => phone.appLifecycle.set(false));
  const moveCount = phone.map.cameraMoves.length;

  await runEvent(() => runtime.stores.location.setState({ fix: createFix({ lat: 60.18 }) }));

  expect(phone.map.cameraMoves).toHaveLength(moveCount);
});
