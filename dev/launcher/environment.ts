import type { FakeUpstream } from '../upstreams/types';

type Environment = Record<string, string | undefined>;

export const PORTS = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  UPSTREAMS_PORT: Number(process.env.UPSTREAMS_PORT ?? 8001),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 5173),
};

export const API_HOST = process.env.API_HOST ?? '127.0.0.1';

const DEVELOPMENT_VALUES: Environment = {
  SECRET_KEY: 'development-only-key-that-protects-nothing-0123456789',
  REQUIRE_HTTPS: 'false',
  // 10.0.2.2 is the Android emulator's address for this computer.
  ALLOWED_HOSTS: `localhost,127.0.0.1,10.0.2.2,${API_HOST}`,
  CORS_ORIGIN_PATTERNS: String.raw`^http://(localhost|127\.0\.0\.1)(:\d+)?$`,
  // Every browser tab and flow on this computer counts as one client.
  THROTTLE_RATES: 'geocode=6000/min,health=6000/min',
  PYTHONUNBUFFERED: '1',
};

/** The environment of Django and Celery. The shell's own variables override the defaults. */
export function createServerEnvironment(
  upstreams: FakeUpstream[],
  upstreamsUrl = `http://127.0.0.1:${PORTS.UPSTREAMS_PORT}`,
): Environment {
  const layers: Environment[] = [
    DEVELOPMENT_VALUES,
    ...upstreams.map(upstream => upstream.getEnvironment(`${upstreamsUrl}/${upstream.name}`)),
    process.env,
  ];
  const throttleRates = layers.flatMap(layer => layer.THROTTLE_RATES || []).join(',');
  return Object.assign({}, ...layers, { THROTTLE_RATES: throttleRates });
}
