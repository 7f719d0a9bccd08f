import { createWeatherCache } from '../../../../test/FakeWeatherSource';
import { createHttpClient } from '../../../shared/api/httpClient';
import { createHttpWeatherSource } from './httpWeatherSource';

const POSITION = { lat: 60.16952, lon: 24.94545, accuracyM: 4 };

function createSource(data) {
  const client = createHttpClient('https://api.test');
  const urls: string[] = [];
  client.defaults.adapter = async config => {
    urls.push(client.getUri(config));
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  return { source: createHttpWeatherSource(client), urls };
}

it('sends only the rounded position, the language and the country', async () => {
  const { source, urls } = createSource(createWeatherCache());

  await source.getWeather(POSITION, { countryCode: 'FI' });
  await source.getAlerts(POSITION, { countryCode: null });

  expect(urls).toEqual([
    'https://api.test/weather?lat=60.17&lon=24.95&lang=en&countryCode=FI',
    'https://api.test/weather/alerts?lat=60.17&lon=24.95&lang=en',
  ]);
});

it('rejects a Wi-Fi login page that answers 200', async () => {
  const { source } = createSource('<html>Sign in</html>');

  await expect(source.getWeather(POSITION, { countryCode: null })).rejects.toMatchObject({
    kind: 'serverError',
  });
});
