import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { FakeResponse, FakeUpstream } from './types';

const faultSchema = z.strictObject({
  delayMillis: z.number().min(0).max(120_000).default(0),
  status: z.number().int().min(200).max(599).optional(),
  /** Limits the fault to requests whose decoded URL contains this text. */
  match: z.string().default(''),
});

type UpstreamState = {
  upstream: FakeUpstream;
  faultsByMatch: Map<string, z.infer<typeof faultSchema>>;
  requestCount: number;
};

const NOT_FOUND: FakeResponse = { status: 404, body: { message: 'No route matches the path.' } };

/**
 * Serves each fake under `/<name>`. `PUT /control/<name>` makes it slow or failing,
 * `DELETE` restores it, and `GET` counts its requests.
 */
export function createUpstreamServer(upstreams: FakeUpstream[]): Server {
  const states = new Map<string, UpstreamState>(
    upstreams.map(upstream => [
      upstream.name,
      { upstream, faultsByMatch: new Map(), requestCount: 0 },
    ]),
  );

  async function routeRequest(request: IncomingMessage): Promise<FakeResponse> {
    const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
    const [, firstSegment = '', secondSegment = ''] = url.pathname.split('/');
    const isControl = firstSegment === 'control';
    const state = states.get(isControl ? secondSegment : firstSegment);
    if (!state) {
      return NOT_FOUND;
    }
    return isControl ? handleControl(state, request, url) : handleUpstream(state, url);
  }

  return createServer(async (request, response) => {
    const {
      status = 200,
      contentType = 'application/json',
      body,
    }: FakeResponse = await routeRequest(request).catch(error => ({
      status: error instanceof z.ZodError || error instanceof SyntaxError ? 400 : 500,
      body: { message: String(error) },
    }));
    response.writeHead(status, { 'Content-Type': contentType });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

async function handleControl(
  state: UpstreamState,
  request: IncomingMessage,
  url: URL,
): Promise<FakeResponse> {
  const match = url.searchParams.get('match');
  if (request.method === 'PUT') {
    const fault = faultSchema.parse(await json(request));
    state.faultsByMatch.set(fault.match, fault);
  } else if (request.method === 'DELETE' && match !== null) {
    state.faultsByMatch.delete(match);
  } else if (request.method === 'DELETE') {
    state.faultsByMatch.clear();
  }
  return { body: { requestCount: state.requestCount, faults: [...state.faultsByMatch.values()] } };
}

async function handleUpstream(state: UpstreamState, url: URL): Promise<FakeResponse> {
  state.requestCount += 1;
  const query = [...url.searchParams].map(([name, value]) => `${name}=${value}`).join('&');
  const decodedUrl = `${url.pathname}?${query}`;
  const fault = [...state.faultsByMatch.values()].find(({ match }) => decodedUrl.includes(match));
  if (fault) {
    await sleep(fault.delayMillis);
  }
  if (fault?.status) {
    return { status: fault.status, body: { message: 'Simulated failure.' } };
  }
  const handler = state.upstream.routes[url.pathname.slice(`/${state.upstream.name}`.length)];
  return handler ? handler(url) : NOT_FOUND;
}
