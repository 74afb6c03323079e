import type { Locator, Page } from '@playwright/test';

import type { ApiReviewer } from '../../test/support/apiReviewer.mts';
import type { Device } from './device';
import type { SeededProject } from './seedProject';

/** `votePattern` has one character for each photo: `k` for keep, `s` for skip, `-` for no vote. */
export async function castVotePattern(
  reviewer: ApiReviewer,
  photos: SeededProject['photos'],
  votePattern: string,
): Promise<void> {
  for (const value of ['keep', 'skip'] as const) {
    const photoIds = photos
      .filter((_, index) => votePattern[index] === value[0])
      .map(({ id }) => id);
    if (photoIds.length > 0) {
      await reviewer.castVotes(photoIds, value);
    }
  }
}

/** Polls now, which saves waiting for the next interval. */
export function refreshShare({ page }: Device, projectId: string): Promise<void> {
  return page.evaluate((id) => window.services.sharing.refreshShare(id), projectId);
}

/** Submits the open target sheet. */
export async function submitTarget(page: Page, targetCount: number): Promise<void> {
  await page.getByRole('textbox', { name: 'Target' }).fill(String(targetCount));
  await page.getByRole('button', { name: /^(Save|Continue)$/ }).click();
}

export function getShortlistRow(page: Page): Locator {
  return page.getByRole('button', { name: /^Your shortlist/ });
}
