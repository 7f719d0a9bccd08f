import { screen } from '@testing-library/react-native';

import { createWeatherAlert } from '../../../../test/FakeWeatherSource';
import { createOfflinePhone, openWeather, seedCache } from '../../../../test/openWeather';
import { runEvent } from '../../../../test/renderApp';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-15T12:30:00Z')));

it.each([
  ['notCovered', /no official warnings for this area/],
  ['failing', /cannot be checked right now/],
  ['incomplete', /could not be read/],
])('does not imply all clear when the status is %s', async (alertStatus, expectedText) => {
  await openWeather({ weather: { alertStatus } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not imply all clear from an old check', async () => {
  await openWeather(
    {},
    { phone: createOfflinePhone(), seed: seedCache({ fetchedAt: '2027-01-15T12:10:00Z' }) },
  );

  expect(screen.getByText(/Warnings last checked 20 min ago/)).toBeOnTheScreen();
});

it('does not imply all clear from a recent check of another area', async () => {
  await openWeather({}, { phone: createOfflinePhone(), seed: seedCache({ lat: 61.5 }) });

  expect(screen.getByText('Warnings near you have not been checked.')).toBeOnTheScreen();
});

it('does not imply all clear while there is no forecast', async () => {
  await openWeather({ isForecastDown: true, weather: { alertStatus: 'failing' } });

  expect(screen.getByText(/cannot be checked right now/)).toBeOnTheScreen();
});

it('does not imply that an opened alert has ended when warnings cannot be checked', async () => {
  await openWeather(
    {},
    {
      route: 'WeatherAlert',
      params: { alertId: 'wind' },
      phone: createOfflinePhone(),
      seed: seedCache({ alertStatus: 'failing' }),
    },
  );

  expect(screen.getByText(/cannot be checked right now/)).toBeOnTheScreen();
});

it('opens the details of an alert', async () => {
  const { user } = await openWeather({
    weather: { alerts: [createWeatherAlert({ instruction: 'Stay indoors.' })] },
  });

  await user.press(screen.getByText('Strong wind warning'));

  expect(screen.getByText('Stay indoors.')).toBeOnTheScreen();
});

it('opens an alert although there is no forecast', async () => {
  const { user } = await openWeather({
    isForecastDown: true,
    weather: { alerts: [createWeatherAlert()] },
  });

  await user.press(screen.getByText('Strong wind warning'));

  expect(screen.getByText('What to do')).toBeOnTheScreen();
});

it('opens an alert once when its notification press is reported twice', async () => {
  const { user, phone } = await openWeather({
    weather: { alerts: [createWeatherAlert({ severity: 'severe' })] },
  });
  await user.press(screen.getByRole('switch', { name: 'Severe weather alerts' }));
  const press = { type: 'press' as const, notificationId: phone.notifications.history[0]!.id };

  await runEvent(() => phone.notifications.events.emit(press));
  await runEvent(() => phone.notifications.events.emit(press));

  expect(screen.getAllByText('What to do', { includeHiddenElements: true })).toHaveLength(1);
});

it('says when an opened alert is no longer listed', async () => {
  await openWeather({}, { route: 'WeatherAlert', params: { alertId: 'ended' } });

  expect(screen.getByText('This warning is no longer listed')).toBeOnTheScreen();
});

it('leaves the rain alert off when notifications are refused', async () => {
  const { user, phone } = await openWeather();
  phone.permissions.statuses.notifications = 'blocked';

  await user.press(screen.getByRole('switch', { name: 'Rain alert' }));

  expect(screen.getByRole('switch', { name: 'Rain alert' })).not.toBeChecked();
  expect(screen.getByText('Weather alerts need notifications.')).toBeOnTheScreen();
});
