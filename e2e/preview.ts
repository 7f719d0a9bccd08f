import type { Page } from '@playwright/test';

const basePort = Number(process.env.E2E_PORT ?? 8900);

export const PORTS = { api: basePort, upstreams: basePort + 1, preview: basePort + 2 };
export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const UPSTREAMS_URL = `http://127.0.0.1:${PORTS.upstreams}`;

/** Opens a fresh install that uses the real server. */
export async function openFreshInstall(page: Page): Promise<void> {
  await page.goto(`/?api=${API_URL}`);
  await page.waitForFunction(() => window.preview !== undefined);
}

/** Opens Home on a phone that has finished onboarding and granted every permission. Its storage survives a reload. */
export async function openHome(page: Page): Promise<void> {
  await openFreshInstall(page);
  await page.evaluate(async () => {
    const { phone, runtime } = window.preview!;
    await runtime.ready;
    phone.permissions.setAll('granted');
    await runtime.location.refreshAccess();
    await runtime.stores.settings.update({ isOnboarded: true });
  });
}
