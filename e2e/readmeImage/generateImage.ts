import path from 'node:path';

import type { Page } from '@playwright/test';
import type { DevServer } from '@shortroll/dev-server';

import { ROOT_DIRECTORY } from '../../dev/paths';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { runDeviceAnalysis } from '../support/hints';
import { dragPhoto } from '../support/pager';
import { castVotePattern, refreshShare } from '../support/results';
import { seedProject } from '../support/seedProject';
import { joinAsReviewer, seedSession, seedShare } from '../support/sharing';
import { waitForStableScreen } from '../support/waitForStableScreen';
import { writeScreenRow } from './writeScreenRow';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'docs/images/screens.png');
const TARGET_COUNT = 12;

/** One character for each wedding photo of the generated library, as in `castVotePattern`. */
const HOST_DECISION_PATTERN = 'kkkksskskkssks';
const VOTE_PATTERNS_BY_NAME = {
  Zoë: 'kkskssksskkkkkkssskskkkk',
  Ana: 'kkkkssksksskkskssskskkks',
  Grandma: 'kkkksskssskskkkssk',
  Tom: 'kksksskskksskss',
};
const COMMENTED_PHOTO_INDEX = HOST_DECISION_PATTERN.length;

async function seedSharedWedding(device: Device, server: DevServer): Promise<string> {
  const project = await seedProject(device, { photoCount: 24 });
  const { projectId, photos } = project;
  await runDeviceAnalysis(device.page, projectId);
  await seedSession(device, server);
  const { code } = await seedShare(device, project);
  for (const [displayName, votePattern] of Object.entries(VOTE_PATTERNS_BY_NAME)) {
    const reviewer = await joinAsReviewer(server.url, code, { displayName });
    await castVotePattern(reviewer, photos, votePattern);
    if (votePattern.length === photos.length) {
      await reviewer.addNote(photos[COMMENTED_PHOTO_INDEX]!.id, 'This is the one.');
      await reviewer.finishRound();
    }
  }
  await refreshShare(device, projectId);
  await device.page.evaluate(
    (input) => window.services.projects.setTargetCount(input.projectId, input.targetCount),
    { projectId, targetCount: TARGET_COUNT },
  );
  return projectId;
}

async function captureScreen(page: Page, expectedText: string): Promise<Buffer> {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await waitForStableScreen(page);
  return page.screenshot();
}

async function captureCompare(device: Device): Promise<Buffer> {
  const { projectId } = await seedProject(device, {
    title: 'Coast and mountains',
    filenamePrefix: 'trip',
    photoCount: 10,
    keepCount: 4,
    skipCount: 3,
  });
  await runDeviceAnalysis(device.page, projectId);
  await device.pushRoute(`/projects/${projectId}/compare`);
  const screenshot = await captureScreen(device.page, 'Keep this, skip the rest');
  await getButton(device.page, 'Close').click();
  return screenshot;
}

async function captureSwipe(page: Page): Promise<Buffer> {
  for (const symbol of HOST_DECISION_PATTERN) {
    await getButton(page, symbol === 'k' ? 'Keep' : 'Skip').click();
  }
  await waitForStableScreen(page);
  await dragPhoto(page, 108);
  const screenshot = await captureScreen(page, '15 of 24');
  await page.mouse.up();
  return screenshot;
}

test('writes the row of screens for the README', async ({ openDevice, server }) => {
  // The Share screen would otherwise show a loopback address.
  server.dependencies.settings.PUBLIC_URL = 'https://shortroll.example';
  const device = await openDevice();
  const { page } = device;
  const compare = await captureCompare(device);

  await device.pushRoute(`/projects/${await seedSharedWedding(device, server)}`);
  const review = await captureSwipe(page);

  await getButton(page, 'Share').click();
  const share = await captureScreen(page, 'Grandma');
  await getButton(page, 'Back').click();

  await getButton(page, 'Results').click();
  const results = await captureScreen(page, 'Favorites');
  await getButton(page, 'Back').click();

  await getButton(page, 'Back').click();
  const projects = await captureScreen(page, '4 reviewing');

  await writeScreenRow([projects, review, share, compare, results], OUTPUT_PATH);
});
