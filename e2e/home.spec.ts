import { expect, type Locator, type Page, test } from '@playwright/test';

import { openHome } from './preview';

const HOLD_MILLIS = 800;

async function getCenter(locator: Locator): Promise<[number, number]> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box`);
  }
  return [box.x + box.width / 2, box.y + box.height / 2];
}

/** The grid ignores touches during its first frames, until it has positioned its cells absolutely. */
function isPositioned(tile: Element): boolean {
  let cell: Element | null = tile;
  while (cell && cell.clientWidth < 2 * tile.clientWidth) {
    if (getComputedStyle(cell).position === 'absolute') {
      return true;
    }
    cell = cell.parentElement;
  }
  return false;
}

async function dragTile(page: Page, source: Locator, target: Locator): Promise<void> {
  await expect.poll(() => source.evaluate(isPositioned)).toBe(true);
  await source.hover();
  const targetCenter = await getCenter(target);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MILLIS);
  await page.mouse.move(...targetCenter, { steps: 25 });
  await page.waitForTimeout(HOLD_MILLIS);
  await page.mouse.up();
}

async function listTileIds(page: Page): Promise<(string | null)[]> {
  const tiles = page.getByTestId(/^tile-/);
  await tiles.first().waitFor();
  return tiles.evaluateAll(elements => elements.map(tile => tile.getAttribute('data-testid')));
}

test('a dragged tile keeps its new index after a reload', async ({ page }) => {
  await openHome(page);
  const [firstBanner, secondBanner, first, second, third, ...others] = await listTileIds(page);
  const expectedIds = [firstBanner, secondBanner, second, third, first, ...others];
  await page.getByRole('button', { name: 'Edit tools' }).click();

  await dragTile(page, page.getByLabel(/, 1 of \d+$/), page.getByLabel(/, 3 of \d+$/));
  await expect(page.getByLabel(/^Speedometer, 3 of/)).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect.poll(() => listTileIds(page)).toEqual(expectedIds);
  await page.reload();

  expect(await listTileIds(page)).toEqual(expectedIds);
});
