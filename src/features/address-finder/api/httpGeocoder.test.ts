import { AxiosError } from 'axios';

import { createHttpClient } from '../../../shared/api/httpClient';
import { createHttpGeocoder } from './httpGeocoder';

function createGeocoder(adapter) {
  const client = createHttpClient('https://api.example');
  client.defaults.adapter = adapter;
  return createHttpGeocoder(client);
}

it('rounds the bias position to about 1 km before sending it', async () => {
  const adapter = jest.fn(async () => ({ status: 200, data: {} }));

  await createGeocoder(adapter).search('Ateneum', { bias: { lat: 60.16952, lon: 24.94545 } });

  expect(adapter.mock.calls[0][0].params).toEqual({
    text: 'Ateneum',
    lang: 'en',
    lat: 60.17,
    lon: 24.95,
  });
});

it.each([
  [451, 'refused'],
  [429, 'throttled'],
  [503, 'serverError'],
])('reports HTTP %i as %s', async (status, kind) => {
  const geocoder = createGeocoder(config =>
    Promise.reject(new AxiosError('failed', 'ERR', config, null, { status })),
  );

  await expect(geocoder.search('Ateneum')).rejects.toMatchObject({ kind });
});

it.each([
  ['ETIMEDOUT', 'timeout'],
  ['ERR_NETWORK', 'unreachable'],
])('reports %s as %s', async (code, kind) => {
  const geocoder = createGeocoder(() => Promise.reject(new AxiosError('failed', code)));

  await expect(geocoder.reverse(60, 24)).rejects.toMatchObject({ kind });
});
