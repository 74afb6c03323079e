import path from 'node:path';

import { expect, test, type Page, type ViewportSize } from '@playwright/test';

import type { Preferences } from '@/services/core/preferenceService';

import { DEFAULT_SETTINGS } from '../../dev/devSettings';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { findSeriousViolations } from './accessibility';
import { waitForStableScreen } from './waitForStableScreen';

interface Presentation {
  viewport: ViewportSize;
  language: Preferences['language'];
}

const OUTPUT_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.SCREENSHOT_DIRECTORY ?? 'screenshots',
);
const VIEWPORT = process.env.SCREENSHOT_VIEWPORT;
const LANGUAGE = process.env.SCREENSHOT_LANGUAGE as Preferences['language'] | undefined;

/** Some states follow an on-device analysis. */
const TEXT_TIMEOUT_MS = 60_000;

/** Shorter phones have a home button and no notch. */
const MIN_NOTCHED_PHONE_HEIGHT = 750;
const HOME_BUTTON_PHONE_INSETS = { top: 20, bottom: 0 };

function parseViewport(value: string): ViewportSize {
  const [width, height] = value.split('x').map(Number);
  if (!width || !height) {
    throw new Error(`SCREENSHOT_VIEWPORT must look like 320x568, received "${value}"`);
  }
  return { width, height };
}

async function applyPresentation(page: Page, { viewport, language }: Presentation): Promise<void> {
  const isNotched = viewport.height >= MIN_NOTCHED_PHONE_HEIGHT;
  const safeAreaInsets = isNotched ? DEFAULT_SETTINGS.safeAreaInsets : HOME_BUTTON_PHONE_INSETS;
  await page.setViewportSize(viewport);
  await page.evaluate((changes) => window.preview.updateSettings(changes), { safeAreaInsets });
  // Bypasses SQLite, which the captured state may have stalled or failed to open.
  await page.evaluate((changes) => window.services?.preferences.store.setState(changes), {
    language,
  });
}

async function runInEachTheme(
  page: Page,
  action: (theme: string) => Promise<unknown>,
): Promise<void> {
  for (const theme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme: theme });
    await waitForStableScreen(page);
    await action(theme);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

async function writeScreenshots(page: Page, name: string): Promise<void> {
  const original: Presentation = {
    viewport: page.viewportSize()!,
    language: await page.evaluate(() => window.services?.preferences.store.getState().language),
  };
  await applyPresentation(page, {
    viewport: VIEWPORT ? parseViewport(VIEWPORT) : original.viewport,
    language: LANGUAGE ?? original.language,
  });
  await runInEachTheme(page, (theme) =>
    page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${theme}.png`),
      style: '.system-notice { display: none; }',
    }),
  );
  await applyPresentation(page, original);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  await runInEachTheme(page, async (theme) => {
    expect.soft(await findSeriousViolations(page), `axe findings in ${name}-${theme}`).toEqual([]);
  });
}

/**
 * Records the visible state in light and dark. `npm run screenshots` writes
 * `<screen>-<state>-<theme>.png`; `npm run test:e2e` runs axe-core instead.
 */
export async function captureState(page: Page, screen: string, state: string): Promise<void> {
  const { title, project } = test.info();
  expect(title, 'title of a test that calls captureState').toMatch(/^accessibility/);
  const recordState = project.name === 'screenshots' ? writeScreenshots : checkAccessibility;
  await recordState(page, `${screen}-${state}`);
}

/** Waits until `expectedText` is visible, then calls `captureState`. */
export async function captureWhenVisible(
  page: Page,
  screen: string,
  state: string,
  expectedText: string | RegExp,
): Promise<void> {
  const text = page.getByText(expectedText).filter({ visible: true }).last();
  await expect(text).toBeVisible({ timeout: TEXT_TIMEOUT_MS });
  await captureState(page, screen, state);
}
