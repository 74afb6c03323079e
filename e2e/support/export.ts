import type { Page } from '@playwright/test';
import type { DevServer } from '@shortroll/dev-server';

import type { Device } from './device';
import { seedPro } from './pro';
import { seedProject, type ProjectSeed, type SeededProject } from './seedProject';

const START_BUTTONS = { Album: 'Save album', ZIP: 'Create ZIP', CSV: 'Create CSV' };

/** Unlocks Pro, creates a project and opens its Export screen. */
export async function openExport(
  device: Device,
  server: DevServer,
  seed: ProjectSeed,
): Promise<SeededProject> {
  await seedPro(device, server);
  const project = await seedProject(device, seed);
  await device.pushRoute(`/projects/${project.projectId}/export`);
  return project;
}

export async function startExport(page: Page, format: keyof typeof START_BUTTONS): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${format}`) }).click();
  await page.getByRole('button', { name: START_BUTTONS[format] }).click();
}

/** The browser's share sheet downloads the file. */
export async function shareExportedFile(page: Page): Promise<{ name: string; path: string }> {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share or save' }).click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), path: await download.path() };
}
