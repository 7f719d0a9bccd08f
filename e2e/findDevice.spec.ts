import { expect, type Page, test } from '@playwright/test';

import { openHome, UPSTREAMS_URL } from './preview';

const INTERVAL_MILLIS = 15 * 60_000;
const START_MILLIS = Date.now() - 10 * INTERVAL_MILLIS;
const CODE_PATTERN = /^[0-9A-Z]{4} [0-9A-Z]{4}$/;

/** Opens Find Device on a phone whose only fixes are those of `logFix`. */
async function openFindDevice(page: Page): Promise<void> {
  await openHome(page);
  await page.evaluate(() => (window.preview!.simulator.hasSignal = false));
  await page.getByRole('button', { name: /Find Device/ }).click();
}

/** The phone's clock starts in the past, so that the server's is ahead of every logged fix. */
async function switchLoggingOn(page: Page): Promise<void> {
  await page.clock.setSystemTime(START_MILLIS);
  await page.getByRole('switch', { name: 'Log this phone’s location' }).click();
}

/** Copies the code from the sheet that follows switching on. */
async function copyCode(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  return page.getByText(CODE_PATTERN).first().innerText();
}

async function logFix(page: Page, intervalIndex: number, lat: number): Promise<void> {
  await page.clock.setSystemTime(START_MILLIS + (intervalIndex + 1) * INTERVAL_MILLIS);
  await page.evaluate(values => window.preview!.phone.emitFix(values), { lat });
}

async function viewCode(page: Page, code: string): Promise<void> {
  await openFindDevice(page);
  await page.getByRole('textbox', { name: 'The other device’s code' }).fill(code);
  await page.getByRole('button', { name: 'View' }).click();
}

test('fixes logged offline reach a second phone live after reconnecting', async ({
  page: owner,
  context,
  browser,
}) => {
  await openFindDevice(owner);
  await switchLoggingOn(owner);
  const code = await copyCode(owner);
  const viewer = await (await browser.newContext()).newPage();
  await viewCode(viewer, code.toLowerCase());
  await expect(viewer.getByText('Live', { exact: true })).toBeVisible();
  // With polling blocked, only the WebSocket can deliver the fixes.
  await viewer.route('**/devices/*/fixes', route => route.abort());

  await context.setOffline(true);
  await logFix(owner, 0, 60.171);
  await logFix(owner, 1, 60.172);
  await expect(owner.getByText('Waiting for connection')).toBeVisible();
  await expect(viewer.getByText('No positions yet')).toBeVisible();
  await context.setOffline(false);

  await expect(owner.getByText(/^Uploaded /)).toBeVisible();
  await expect(viewer.getByRole('button', { name: /±4 m, battery 78%/ })).toHaveText([
    /60\.17200/,
    /60\.17100/,
  ]);
  await viewer.context().close();
});

test('New code takes the log away from a phone that is viewing it', async ({
  page: owner,
  browser,
}) => {
  await openFindDevice(owner);
  await switchLoggingOn(owner);
  const code = await copyCode(owner);
  await logFix(owner, 0, 60.171);
  const viewer = await (await browser.newContext()).newPage();
  await viewCode(viewer, code);
  await expect(viewer.getByText('1 position', { exact: true })).toBeVisible();

  owner.once('dialog', dialog => dialog.accept());
  await owner.getByRole('button', { name: 'More code options' }).click();
  await owner.getByRole('button', { name: /New code/ }).click();

  await expect(viewer.getByText('Code not found')).toBeVisible();
  await viewer.context().close();
});

test('logging switched on offline gets a code that can be mailed', async ({
  page,
  context,
  request,
}) => {
  await openFindDevice(page);
  await expect(page.getByText('Logging off')).toBeVisible();
  await context.setOffline(true);
  await switchLoggingOn(page);
  await expect(page.getByText('Your code arrives with the first connection.')).toBeVisible();
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Email it to me' }).click();
  await page.getByRole('textbox', { name: 'Your email address' }).fill('owner@example.com');
  await page.getByRole('button', { name: 'Send' }).click();

  const code = await page.getByText(CODE_PATTERN).first().innerText();
  await expect
    .poll(async () => (await request.get(`${UPSTREAMS_URL}/mail/inbox`)).text())
    .toContain(code);
});
