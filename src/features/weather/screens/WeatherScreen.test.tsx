import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { createWeatherAlert } from '../../../../test/FakeWeatherSource';
import { createOfflinePhone, openWeather, seedCache } from '../../../../test/openWeather';
import { advanceTimers, renderApp, runEvent, terminateApp } from '../../../../test/renderApp';
import { MINUTE_MILLIS } from '../utils/durations';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-15T12:30:00Z')));

describe('forecast', () => {
  it('shows the current conditions and where they are for', async () => {
    await openWeather();

    expect(screen.getByText('Helsinki · Updated just now')).toBeOnTheScreen();
    expect(screen.getByText('Partly cloudy · Feels like 14°')).toBeOnTheScreen();
    expect(screen.getByText('22 km/h')).toBeOnTheScreen();
  });

  it('shows imperial units', async () => {
    await openWeather({}, { settings: { units: 'imperial' } });

    expect(screen.getByText('Partly cloudy · Feels like 57°')).toBeOnTheScreen();
    expect(screen.getByText('29.77 inHg')).toBeOnTheScreen();
  });

  it('names the scale and band of the air quality', async () => {
    await openWeather({ weather: { aqi: 160, aqiScale: 'us' } });

    expect(screen.getByText('US AQI')).toBeOnTheScreen();
    expect(screen.getByText('Unhealthy')).toBeOnTheScreen();
  });

  it('shows a missing value as a dash', async () => {
    const daily = [{ date: '2027-01-15', minC: null, maxC: 4, code: 3, precipProb: null }];

    await openWeather({ weather: { daily } });

    expect(
      screen.getByLabelText('Today, Overcast, low –, high 4°, chance of rain –'),
    ).toBeOnTheScreen();
  });

  it('shows a dash for a day whose chance of rain is unknown', async () => {
    const daily = [{ date: '2027-01-15', minC: 1, maxC: 4, code: 3, precipProb: null }];

    await openWeather({ weather: { daily } });

    expect(screen.getByLabelText(/^Today, /)).toHaveTextContent(/–/);
  });

  it('labels days and hours in the time zone of the forecast', async () => {
    jest.setSystemTime(Date.parse('2027-01-15T03:00:00Z'));
    const day = { minC: 5, maxC: 18, code: 0, precipProb: 0 };
    const daily = [
      { ...day, date: '2027-01-14' },
      { ...day, date: '2027-01-15' },
    ];

    await openWeather({ weather: { timeZone: 'America/Phoenix', utcOffsetS: -7 * 3600, daily } });

    expect(screen.getByText(/^Thursday,? 14 January$/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Today|Thu|Fri)$/).map(text => text.props.children)).toEqual([
      'Today',
      'Fri',
    ]);
    expect(screen.getAllByText(/^\d\d:00$/)[0]).toHaveTextContent('20:00');
  });
});

describe('refreshing', () => {
  it.each([
    [29, 1],
    [30, 2],
  ])('after %d minutes has made %d requests', async (minutes, expectedCount) => {
    const { weatherSource } = await openWeather();
    jest.setSystemTime(Date.now() + (minutes - 0.5) * MINUTE_MILLIS);

    await advanceTimers(30_000);

    expect(weatherSource.weatherRequests).toHaveLength(expectedCount);
  });

  it.each([
    [4.9, 1],
    [5.1, 2],
  ])('after moving %d km has made %d requests', async (distanceKm, expectedCount) => {
    const { weatherSource, emitFix } = await openWeather();

    await emitFix({ lat: 60.16952 + distanceKm / 111.195 });

    expect(weatherSource.weatherRequests).toHaveLength(expectedCount);
  });

  it('refreshes on pull', async () => {
    const { weatherSource } = await openWeather();
    weatherSource.weather = { townName: 'Espoo' };

    await runEvent(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(screen.getByText('Espoo · Updated just now')).toBeOnTheScreen();
  });

  it('does not ask a failing server at every fix', async () => {
    const { weatherSource, emitFix } = await openWeather({ errorKind: 'serverError' });

    await emitFix();

    expect(weatherSource.weatherRequests).toHaveLength(1);
  });

  it('loads the forecast on Retry', async () => {
    const { weatherSource, user } = await openWeather({ errorKind: 'serverError' });
    weatherSource.errorKind = null;

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Helsinki · Updated just now')).toBeOnTheScreen();
  });

  it('loads the forecast when the connection returns', async () => {
    const { phone } = await openWeather({}, { phone: createOfflinePhone() });

    await runEvent(() => phone.connectivity.set(true));

    expect(screen.getByText('Helsinki · Updated just now')).toBeOnTheScreen();
  });
});

describe('without a new forecast', () => {
  it('shows the cache with its age after a relaunch in airplane mode', async () => {
    const { phone } = await openWeather();
    await terminateApp(phone);
    phone.connectivity.set(false);
    jest.setSystemTime(Date.parse('2027-01-15T15:30:00Z'));

    await renderApp({ route: 'Weather', phone });

    expect(screen.getByText('Updated 3 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Last saved forecast for Helsinki')).toBeOnTheScreen();
    expect(screen.getByText('Partly cloudy · Feels like 14°')).toBeOnTheScreen();
  });

  it('leaves out past hours', async () => {
    await openWeather(
      { errorKind: 'timeout' },
      { seed: seedCache({ fetchedAt: '2027-01-15T09:30:00Z' }) },
    );

    expect(screen.getAllByLabelText(/^(Now|\d\d:00), /)).toHaveLength(21);
  });

  it('leaves out expired alerts', async () => {
    jest.setSystemTime(Date.parse('2027-01-15T15:00:00Z'));
    const alerts = [
      createWeatherAlert({
        id: 'a',
        event: 'Alert A',
        start: '2027-01-15T10:00:00Z',
        end: '2027-01-15T14:00:00Z',
      }),
      createWeatherAlert({
        id: 'b',
        event: 'Alert B',
        start: '2027-01-15T13:00:00Z',
        end: '2027-01-15T18:00:00Z',
      }),
    ];

    await openWeather(
      {},
      {
        phone: createOfflinePhone(),
        seed: seedCache({ fetchedAt: '2027-01-15T13:00:00Z', alerts }),
      },
    );

    expect(screen.getAllByText(/^Alert [AB]$/).map(text => text.props.children)).toEqual([
      'Alert B',
    ]);
    expect(screen.getByText('Updated 2 h ago')).toBeOnTheScreen();
  });

  it('replaces the sun advice with the age of the UV index', async () => {
    await openWeather(
      {},
      {
        phone: createOfflinePhone(),
        seed: seedCache({ fetchedAt: '2027-01-15T03:00:00Z', uv: 0 }),
      },
    );

    expect(screen.getByText('WHO scale\nAs of 9 h ago')).toBeOnTheScreen();
    expect(screen.queryByText('Little risk of burning')).toBeNull();
  });

  it('says that the cached forecast is for another town', async () => {
    await openWeather(
      { errorKind: 'unreachable' },
      { seed: seedCache({ lat: 61.5, townName: 'Tampere' }) },
    );

    expect(
      screen.getByText('Last saved forecast for Tampere. You have moved since.'),
    ).toBeOnTheScreen();
  });

  it('asks for a connection when there is no cache', async () => {
    await openWeather({}, { phone: createOfflinePhone() });

    expect(screen.getByText('Weather needs a connection')).toBeOnTheScreen();
  });

  it('shows the cache with location denied', async () => {
    const phone = new FakePhone();
    phone.permissions.statuses.location = 'blocked';

    await openWeather({}, { phone, seed: seedCache({}) });

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(screen.getByText('Partly cloudy · Feels like 14°')).toBeOnTheScreen();
  });

  it('says that a refused country is not served', async () => {
    await openWeather({ errorKind: 'refused' });

    expect(screen.getByText('Not available in your region')).toBeOnTheScreen();
  });
});

describe('Home tile', () => {
  it('shows the temperature and the UV index', async () => {
    await openWeather({}, { route: 'Home' });

    expect(screen.getByText('16° UV 3')).toBeOnTheScreen();
  });

  it('shows the age of an old reading', async () => {
    await openWeather(
      {},
      {
        route: 'Home',
        phone: createOfflinePhone(),
        seed: seedCache({ fetchedAt: '2027-01-15T09:30:00Z' }),
      },
    );

    expect(screen.getByText('16° 3 h ago')).toBeOnTheScreen();
  });
});
