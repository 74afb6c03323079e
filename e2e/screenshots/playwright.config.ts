import { defineConfig } from '@playwright/test';

import type { WorkerOptions } from '../support/fixtures';

export default defineConfig<object, WorkerOptions>({
  // captureState writes pictures in this project, and runs axe in any other.
  projects: [{ name: 'screenshots' }],
  testMatch: '**/*.spec.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/globalSetup.ts',
  reporter: 'list',
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    photoDirectory: process.env.DEV_PHOTO_DIRECTORY,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
  },
});
