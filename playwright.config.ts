import { defineConfig } from '@playwright/test';

import { API_URL, PORTS } from './e2e/preview';
import { CHROMIUM_LAUNCH_OPTIONS } from './scripts/chromium';

/** The flows use their own database and Redis index on the configured servers, apart from `npm run dev`. */
function replacePath(url: string, path: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${path}`);
}

const previewUrl = process.env.E2E_PREVIEW_URL;

const serverEnvironment = {
  DATABASE_URL:
    process.env.E2E_DATABASE_URL ??
    replacePath(process.env.DATABASE_URL ?? 'postgresql://', 'trigpoint_e2e'),
  REDIS_URL:
    process.env.E2E_REDIS_URL ??
    replacePath(process.env.REDIS_URL ?? 'redis://localhost:6379', '9'),
  API_PORT: String(PORTS.api),
  UPSTREAMS_PORT: String(PORTS.upstreams),
};

const apiServer = {
  command: 'npm run dev:server',
  url: `${API_URL}/health`,
  env: serverEnvironment,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 } as const,
};

export default defineConfig({
  testDir: 'e2e',
  outputDir: `out/e2e/${PORTS.api}`,
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORTS.preview}`,
    viewport: { width: 390, height: 844 },
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  globalSetup: previewUrl ? undefined : './e2e/globalSetup.ts',
  webServer: apiServer,
});
