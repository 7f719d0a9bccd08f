import { once } from 'node:events';
import { photonUpstream } from './photon';
import { createUpstreamServer } from './server';

let server;

beforeEach(async () => {
  server = createUpstreamServer([photonUpstream]).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function send(path, options) {
  return fetch(`http://127.0.0.1:${server.address().port}${path}`, options);
}

function setFault(fault) {
  return send('/control/photon', { method: 'PUT', body: JSON.stringify(fault) });
}

async function getFirstMatch(path) {
  const { features } = await (await send(path)).json();
  return features[0]?.properties;
}

describe('the fake Photon', () => {
  it('ranks the exact house first', async () => {
    const match = await getFirstMatch('/photon/api?q=Kaivokatu+1');

    expect(match).toMatchObject({ street: 'Kaivokatu', housenumber: '1' });
  });

  it('finds a landmark by a prefix, and names it in the requested language', async () => {
    const match = await getFirstMatch('/photon/api?q=Helsingin+tuomiok&lang=en');

    expect(match.name).toBe('Helsinki Cathedral');
  });

  it('has no address outside central Helsinki', async () => {
    expect(await getFirstMatch('/photon/reverse?lat=48.858&lon=2.294')).toBeUndefined();
  });
});

describe('the control route', () => {
  it('fails only the requests that contain the given text', async () => {
    await setFault({ status: 500, match: 'Kaivokatu 2' });

    const responses = [await send('/photon/api?q=Kaivokatu+2'), await send('/photon/api?q=Kiasma')];

    expect(responses.map(response => response.status)).toEqual([500, 200]);
  });

  it('restores a failing fake', async () => {
    await setFault({ status: 500 });

    await send('/control/photon', { method: 'DELETE' });

    expect((await send('/photon/api?q=Kiasma')).status).toBe(200);
  });

  it('rejects an unknown option', async () => {
    expect((await setFault({ delay: 100 })).status).toBe(400);
  });
});
