import { expect, type Page, test } from '@playwright/test';

import { openHome } from './preview';

async function openWeather(page: Page): Promise<void> {
  await openHome(page);
  await page.getByRole('button', { name: /Weather/ }).click();
  await expect(page.getByText(/^Helsinki · Updated/)).toBeVisible();
}

/** Waits until the server has drawn a tile of the layer from complete data, and the map shows it. */
async function expectOverlay(
  page: Page,
  layerId: string,
  action: () => Promise<void>,
): Promise<void> {
  const tileResponse = page.waitForResponse(new RegExp(`/weather/tiles/\\d+/${layerId}/7/`));
  await action();
  const response = await tileResponse;
  expect(response.headers()).toMatchObject({
    'content-type': 'image/png',
    'cache-control': expect.stringContaining('immutable'),
  });
  await expect(page.locator(`img[src="${response.url()}"]`)).toHaveJSProperty('naturalWidth', 256);
}

test('the forecast shows hours, days and air quality', async ({ page }) => {
  await openWeather(page);

  await expect(page.getByLabel(/^(Now|\d\d:00), .+, −?\d+°, chance of rain \d+%$/)).toHaveCount(24);
  await expect(page.getByLabel(/, low −?\d+°, high −?\d+°/)).toHaveCount(7);
  await expect(page.getByText('European AQI')).toBeVisible();
});

test('an alert from the CAP feed opens with its instruction', async ({ page }) => {
  await openWeather(page);

  await page.getByRole('button', { name: /Strong wind warning/ }).click();

  await expect(page.getByText(/^Secure loose objects outdoors/)).toBeVisible();
});

test('the Weather Map shows both overlays', async ({ page }) => {
  await openWeather(page);

  await expectOverlay(page, 'precipitation', () =>
    page.getByRole('button', { name: 'Open the map' }).click(),
  );
  await expectOverlay(page, 'temperature', () =>
    page.getByRole('radio', { name: 'Temperature' }).click(),
  );
});

test('the saved forecast shows after a reload without the server', async ({ page }) => {
  await openWeather(page);
  await page.route(/\/weather(\/alerts)?\?/, route => route.abort());

  await page.reload();
  await page.getByRole('button', { name: /Weather/ }).click();

  await expect(page.getByText(/^Helsinki · Updated/)).toBeVisible();
});
