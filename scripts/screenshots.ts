/**
 * Saves a PNG of each preview scenario to out/screenshots, and fails on a console error or an inaccessible control.
 * Usage: npm run screenshots -- [--small] [--imperial] [--jobs N] [--url <running preview>] [group | group/key ...]
 */
import { mkdirSync, readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { type Browser, chromium, type Page } from '@playwright/test';

import type { ScreenshotStep } from '../dev/scenarios/scenario';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
import { findControlProblems } from './findControlProblems';
import { servePreview } from './servePreview';

const OUTPUT_DIRECTORY = 'out/screenshots';
const SETTLE_MILLIS = 1200;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    small: { type: 'boolean' },
    imperial: { type: 'boolean' },
    url: { type: 'string' },
    jobs: { type: 'string', default: '2' },
  },
});
const viewport = options.small ? { width: 360, height: 640 } : { width: 390, height: 844 };
const fileSuffix = `${options.small ? '-small' : ''}${options.imperial ? '-imperial' : ''}`;

async function runStep(page: Page, step: ScreenshotStep): Promise<void> {
  if ('press' in step) {
    const name = step.press;
    const control = page
      .getByRole('button', { name })
      .or(page.getByRole('radio', { name }))
      .or(page.getByRole('switch', { name }));
    await control.first().click();
    await page.waitForTimeout(400);
  } else if ('fill' in step) {
    await page
      .getByLabel(step.fill)
      .and(page.locator('input:visible, textarea:visible'))
      .fill(step.text);
  } else if ('tapAt' in step) {
    await page.mouse.click(...step.tapAt, { delay: step.holdMillis ?? 30 });
    await page.waitForTimeout(500);
  } else if ('waitForText' in step) {
    await page.getByText(step.waitForText).filter({ visible: true }).first().waitFor();
  } else if ('scrollBy' in step) {
    await page.mouse.move(viewport.width / 2, viewport.height * 0.7);
    await page.mouse.wheel(0, step.scrollBy);
  } else {
    await page.waitForTimeout(step.waitMillis);
  }
}

async function captureScenario(page: Page, url: string, name: string): Promise<string[]> {
  const problems: string[] = [];
  page.removeAllListeners();
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => message.type() === 'error' && problems.push(message.text()));
  try {
    await page.goto(`${url}/?scenario=${name}${options.imperial ? '&units=imperial' : ''}`);
    await page.waitForFunction(() => window.preview !== undefined);
    await page.waitForTimeout(SETTLE_MILLIS);
    for (const step of await page.evaluate(() => window.preview?.scenario.steps ?? [])) {
      await runStep(page, step);
    }
    await page.waitForTimeout(SETTLE_MILLIS / 2);
    problems.push(...(await page.evaluate(findControlProblems)));
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name.replace('/', '-')}${fileSuffix}.png` });
  return [...new Set(problems)];
}

async function listScenarioNames(page: Page, url: string): Promise<string[]> {
  const allGroups = readdirSync('dev/scenarios')
    .filter(fileName => fileName.endsWith('.ts') && fileName !== 'scenario.ts')
    .map(fileName => fileName.replace('.ts', ''));
  const names: string[] = [];
  for (const selector of positionals.length > 0 ? positionals : allGroups) {
    if (selector.includes('/')) {
      names.push(selector);
    } else {
      await page.goto(url);
      await page.waitForFunction(() => window.loadScenarioGroup !== undefined);
      const keys = await page.evaluate(
        async group => Object.keys((await window.loadScenarioGroup(group)).scenarios),
        selector,
      );
      names.push(...keys.map(key => `${selector}/${key}`));
    }
  }
  return names;
}

async function openPage(browser: Browser): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 1.5,
    timezoneId: 'Europe/Helsinki',
  });
  page.setDefaultTimeout(45_000);
  return page;
}

async function captureAll(browser: Browser, url: string): Promise<void> {
  const pages = await Promise.all(
    Array.from({ length: Number(options.jobs) }, () => openPage(browser)),
  );
  const pendingNames = await listScenarioNames(pages[0] as Page, url);
  await Promise.all(
    pages.map(async page => {
      for (let name = pendingNames.shift(); name !== undefined; name = pendingNames.shift()) {
        const problems = await captureScenario(page, url, name);
        console.log([name, ...problems.map(problem => problem.slice(0, 600))].join('\n  '));
        process.exitCode ||= problems.length > 0 ? 1 : 0;
      }
    }),
  );
}

async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const server = options.url ? { url: options.url, close: () => undefined } : await servePreview();
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    await captureAll(browser, server.url);
  } finally {
    await browser.close();
    await server.close();
  }
}

main();
