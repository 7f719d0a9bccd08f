import { expect, type Page, test } from '@playwright/test';

import { openHome, UPSTREAMS_URL } from './preview';

async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: /Search an address or place/ }).click();
  await page.getByRole('searchbox').fill(text);
}

const SEARCHES = [
  { text: 'Kaivokatu 2', resultName: /^1 .*Kaivokatu 2/, latitude: '60.170' },
  { text: 'Zurich', resultName: /^1 Z[uü]rich/, latitude: '47.3' },
  { text: '48.85837, 2.29448', resultName: /Coordinates/, latitude: '48.85837' },
];

for (const { text, resultName, latitude } of SEARCHES) {
  test(`a search for "${text}" ends in a place that survives a reload`, async ({ page }) => {
    await openHome(page);
    await searchFor(page, text);
    await page.getByRole('button', { name: resultName }).click();
    await expect(page.getByLabel('Selected position')).toBeVisible();
    await page.getByRole('button', { name: 'Save as Place' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Meeting point');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Edit Place' })).toBeVisible();

    await page.reload();
    await searchFor(page, '');
    await page.getByRole('button', { name: /^Meeting point./ }).click();

    await expect(page.getByText(latitude).filter({ visible: true })).toBeVisible();
  });
}

test('Retry repeats a search that timed out', async ({ page }) => {
  await openHome(page);
  await page.route('**/geocode/search*', () => undefined, { times: 1 });
  await searchFor(page, 'Ateneum');
  await expect(page.getByText('Search is taking too long')).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: /^1 .*Ateneum/ })).toBeVisible();
});

test('search falls back to towns when the street-level source fails', async ({ page, request }) => {
  await request.put(`${UPSTREAMS_URL}/control/photon`, { data: { status: 500, match: 'Tampere' } });
  await openHome(page);

  await searchFor(page, 'Tampere');

  await expect(page.getByText('Street search is not answering')).toBeVisible();
  await expect(page.getByRole('button', { name: /^1 Tampere/ })).toBeVisible();
});
