import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: 'generateImage.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/globalSetup.ts',
  reporter: 'list',
  timeout: 300_000,
  use: { actionTimeout: 20_000, deviceScaleFactor: 2 },
});
