import { AxiosError } from 'axios';

import { createHttpClient } from '../../../shared/api/httpClient';
import { createHttpDeviceLogApi } from './httpDeviceLogApi';

const CODE = 'K7QM4XTD';
const FIX = { lat: 60, lon: 25, accM: 5, batteryPct: null, time: '2027-01-10T12:00:00.123456Z' };

function createApi(status = 200, data: unknown = '') {
  const client = createHttpClient('https://api.example.test/v1/');
  client.defaults.adapter = async config => {
    const response = { status, data, config, statusText: '', headers: {} };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError('Unexpected status', undefined, config, undefined, response);
    }
    return response;
  };
  return createHttpDeviceLogApi(client);
}

function openFakeStream() {
  const socket = { onopen: jest.fn(), onclose: jest.fn(), onmessage: jest.fn(), close: jest.fn() };
  const createSocket = jest.fn(() => socket);
  Object.assign(globalThis, { WebSocket: createSocket });
  const listener = { onOpen: jest.fn(), onFixes: jest.fn(), onClose: jest.fn() };
  const closeStream = createApi().openStream(CODE, listener);
  return { socket, createSocket, listener, closeStream };
}

it('takes status 204 as the confirmation of an upload', async () => {
  await expect(createApi(204).uploadFixes(CODE, [FIX])).resolves.toBeUndefined();
});

it.each([
  ['an unknown code', 404, { code: 'unknown_code' }, 'notFound'],
  ['an invalid fix', 400, { code: 'invalid' }, 'invalidRequest'],
  ['throttling', 429, { code: 'throttled' }, 'throttled'],
  ['a captive portal’s page', 200, '<html>', 'serverError'],
  ['a proxy’s 404', 404, '<html>', 'serverError'],
  ['a refused Host header', 400, { code: 'bad_request' }, 'serverError'],
])('classifies the response to an upload for %s', async (_, status, body, expectedKind) => {
  await expect(createApi(status, body).uploadFixes(CODE, [FIX])).rejects.toMatchObject({
    kind: expectedKind,
  });
});

it('lists fixes whose times have microseconds', async () => {
  await expect(createApi(200, [FIX]).listFixes(CODE)).resolves.toEqual([FIX]);
});

it('rejects a list that is not an array of fixes', async () => {
  await expect(createApi(200, '<html>').listFixes(CODE)).rejects.toThrow();
});

it('opens the stream over TLS below the path of the API', () => {
  expect(openFakeStream().createSocket).toHaveBeenCalledWith(
    'wss://api.example.test/v1/devices/K7QM4XTD/fixes/stream',
  );
});

it('delivers the fixes of a stream message', () => {
  const { socket, listener } = openFakeStream();

  socket.onmessage({ data: JSON.stringify([FIX]) });

  expect(listener.onFixes).toHaveBeenCalledWith([FIX]);
});

it('closes the stream after an invalid message', () => {
  const { socket } = openFakeStream();

  socket.onmessage({ data: 'not JSON' });

  expect(socket.close).toHaveBeenCalled();
});

it('does not report a close that the caller asked for', () => {
  const { socket, listener, closeStream } = openFakeStream();
  socket.close.mockImplementation(() => socket.onclose?.());

  closeStream();

  expect(listener.onClose).not.toHaveBeenCalled();
});
