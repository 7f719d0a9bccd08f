import { createFix } from '../../../dev/fakes/fakeLocation';
import { createWeatherAlert, FakeWeatherSource } from '../../../test/FakeWeatherSource';
import { startRuntime, terminateProcess } from '../../../test/startRuntime';
import { getWeatherPreferences } from './store';
import { DAY_MILLIS, HOUR_MILLIS, MINUTE_MILLIS } from './utils/durations';
import { getWeatherUpdater } from './WeatherUpdater';

const RAIN_ON = { rainAlert: { enabled: true, lastNotifiedAt: null } };
const SEVERE_ON = { severeAlert: { enabled: true, notified: [] } };

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-15T12:30:00Z')));

async function startWithFix(preferences, sourceOptions = {}) {
  const weatherSource = new FakeWeatherSource(sourceOptions);
  const { phone, runtime } = await startRuntime({ weatherSource });
  runtime.stores.location.setState({ fix: createFix() });
  await getWeatherPreferences(runtime).update(preferences);
  await jest.advanceTimersByTimeAsync(0);
  return { phone, runtime, weatherSource };
}

async function relaunchInBackground(phone, weatherSource) {
  terminateProcess(phone);
  phone.appLifecycle.value = false;
  return startRuntime({ phone, weatherSource });
}

function listTitles(phone) {
  return phone.notifications.history.map(notification => notification.title);
}

describe('rain alert', () => {
  it('notifies from a background launch, at the last known position', async () => {
    const { phone, weatherSource } = await startWithFix(RAIN_ON);
    await relaunchInBackground(phone, weatherSource);

    await phone.backgroundFetch.runTask();

    expect(weatherSource.weatherRequests).toMatchObject([{ lat: 60.17, lon: 24.95 }]);
    expect(phone.notifications.history).toMatchObject([
      { channel: 'rain', title: 'Rain likely from 16:00', body: '70% chance near Helsinki' },
    ]);
  });

  it('notifies at most once in 3 hours, also across launches', async () => {
    const { phone, weatherSource } = await startWithFix(RAIN_ON);
    const counts: number[] = [];

    for (let hour = 0; hour < 4; hour += 1) {
      await relaunchInBackground(phone, weatherSource);
      await phone.backgroundFetch.runTask();
      counts.push(phone.notifications.history.length);
      jest.setSystemTime(Date.now() + HOUR_MILLIS);
    }

    expect(counts).toEqual([1, 1, 1, 2]);
  });

  it('stays silent when rain is more than 2 hours away', async () => {
    jest.setSystemTime(Date.parse('2027-01-15T12:00:00Z'));
    const { phone } = await startWithFix(RAIN_ON);

    await phone.backgroundFetch.runTask();

    expect(listTitles(phone)).toEqual([]);
  });

  it('does not use the cached forecast of an area that the user has left', async () => {
    const { phone, runtime, weatherSource } = await startWithFix(RAIN_ON);
    await getWeatherUpdater(runtime).refresh();
    runtime.stores.location.setState({ fix: createFix({ lat: 61.5 }) });
    weatherSource.errorKind = 'unreachable';

    await phone.backgroundFetch.runTask();

    expect(listTitles(phone)).toEqual([]);
  });

  it('is scheduled again at every launch', async () => {
    const { phone, weatherSource } = await startWithFix(RAIN_ON);
    phone.backgroundFetch.isScheduled = false;

    await relaunchInBackground(phone, weatherSource);

    expect(phone.backgroundFetch.isScheduled).toBe(true);
  });

  it('stops the check and forgets the position when switched off', async () => {
    const { phone, runtime } = await startWithFix(RAIN_ON);

    await getWeatherPreferences(runtime).update({
      rainAlert: { enabled: false, lastNotifiedAt: null },
    });

    expect(phone.backgroundFetch.isScheduled).toBe(false);
    expect(getWeatherPreferences(runtime).getState().lastPosition).toBeNull();
  });
});

describe('severe alerts', () => {
  const serveAlert = severity => ({ weather: { alerts: [createWeatherAlert({ severity })] } });

  it('notifies of a new alert at the next 5-minute poll', async () => {
    const { phone, weatherSource } = await startWithFix(SEVERE_ON);
    Object.assign(weatherSource, serveAlert('severe'));

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MILLIS);

    expect(weatherSource.alertRequests).toHaveLength(1);
    expect(phone.notifications.history).toMatchObject([
      {
        channel: 'severeWeather',
        title: 'Strong wind warning',
        body: 'Helsinki: Gusts up to 65 km/h · 16:00 to 21:00',
      },
    ]);
  });

  it('notifies from the background check', async () => {
    const { phone, weatherSource } = await startWithFix(SEVERE_ON);
    await relaunchInBackground(phone, weatherSource);
    Object.assign(weatherSource, serveAlert('extreme'));
    jest.setSystemTime(Date.now() + HOUR_MILLIS);

    await phone.backgroundFetch.runTask();

    expect(listTitles(phone)).toEqual(['Strong wind warning']);
  });

  it('notifies once across polls and launches', async () => {
    const { phone, weatherSource } = await startWithFix(SEVERE_ON, serveAlert('severe'));
    await jest.advanceTimersByTimeAsync(HOUR_MILLIS);
    await relaunchInBackground(phone, weatherSource);

    await phone.backgroundFetch.runTask();

    expect(listTitles(phone)).toHaveLength(1);
  });

  it.each([
    ['severe', 'extreme', 2],
    ['extreme', 'severe', 1],
    ['moderate', 'severe', 1],
    ['minor', 'moderate', 0],
  ])(
    'an alert that changes from %s to %s notifies %d times',
    async (first, second, expectedCount) => {
      const { phone, weatherSource } = await startWithFix(SEVERE_ON, serveAlert(first));
      Object.assign(weatherSource, serveAlert(second));

      await jest.advanceTimersByTimeAsync(5 * MINUTE_MILLIS);

      expect(listTitles(phone)).toHaveLength(expectedCount);
    },
  );

  it('does not notify while only the rain alert is on', async () => {
    const { phone } = await startWithFix(RAIN_ON, serveAlert('extreme'));

    await phone.backgroundFetch.runTask();

    expect(listTitles(phone)).toEqual(['Rain likely from 16:00']);
  });

  it('notifies while the forecast is down', async () => {
    const { phone } = await startWithFix(SEVERE_ON, {
      ...serveAlert('severe'),
      isForecastDown: true,
    });

    expect(listTitles(phone)).toEqual(['Strong wind warning']);
  });

  it('does not poll in the background', async () => {
    const { phone, weatherSource } = await startWithFix(SEVERE_ON);
    phone.appLifecycle.set(false);

    await jest.advanceTimersByTimeAsync(20 * MINUTE_MILLIS);

    expect(weatherSource.alertRequests).toEqual([]);
  });

  it('keeps known alerts when the server cannot read any', async () => {
    const { runtime, weatherSource } = await startWithFix(SEVERE_ON, serveAlert('severe'));
    weatherSource.weather = { alerts: [], alertStatus: 'failing' };

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MILLIS);

    expect(runtime.stores.weather.getState().cache).toMatchObject({
      alerts: [{ id: 'wind' }],
      alertStatus: 'failing',
    });
  });
});

describe('refusal', () => {
  async function startRefused() {
    const context = await startWithFix({}, { errorKind: 'refused' });
    await getWeatherUpdater(context.runtime).refresh();
    context.weatherSource.errorKind = null;
    return context;
  }

  it('keeps the tool unavailable after a relaunch', async () => {
    const { phone, weatherSource } = await startRefused();

    const { runtime } = await relaunchInBackground(phone, weatherSource);

    expect(runtime.stores.unavailableTools.getState().toolIds).toEqual(['weather']);
  });

  it('is checked again when the country changes', async () => {
    const { runtime } = await startRefused();

    await runtime.stores.settings.update({ countryCode: 'SE' });
    await jest.advanceTimersByTimeAsync(0);

    expect(runtime.stores.unavailableTools.getState().toolIds).toEqual([]);
  });

  it.each([
    [DAY_MILLIS - HOUR_MILLIS, ['weather']],
    [DAY_MILLIS, []],
  ])('after %d ms leaves these tools unavailable: %j', async (elapsedMillis, expected) => {
    const { runtime } = await startRefused();
    jest.setSystemTime(Date.now() + elapsedMillis);

    await jest.advanceTimersByTimeAsync(MINUTE_MILLIS);

    expect(runtime.stores.unavailableTools.getState().toolIds).toEqual(expected);
  });
});

it('discards an answer that arrives after Delete all data', async () => {
  const { runtime } = await startWithFix(SEVERE_ON, { delayMillis: 3000 });

  await runtime.deleteAllData();
  await jest.advanceTimersByTimeAsync(3000);

  expect(runtime.stores.weather.getState().cache).toBeNull();
});
