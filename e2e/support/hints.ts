import type { Page } from '@playwright/test';
import { MAX_AI_PHOTOS_PER_RUN } from '@shortroll/contract';
import type { DevServer } from '@shortroll/dev-server';

import { createRequestSender, requireSuccess } from '../../server/test/support/apiClient';

/** Runs the on-device analysis to its end, without the UI. */
export function runDeviceAnalysis(page: Page, projectId: string): Promise<void> {
  return page.evaluate((id) => window.services.deviceAnalysis.runAnalysis(id), projectId);
}

/** Reserves `photoCount` photos of the Pro holder's daily quota, as another project's runs would. */
export async function reserveQuota(
  page: Page,
  server: DevServer,
  photoCount: number,
): Promise<void> {
  const sendRequest = createRequestSender(server.url);
  const token = await page.evaluate(() => window.services.pro.runWithToken(async (value) => value));
  for (
    let unreservedCount = photoCount;
    unreservedCount > 0;
    unreservedCount -= MAX_AI_PHOTOS_PER_RUN
  ) {
    const length = Math.min(unreservedCount, MAX_AI_PHOTOS_PER_RUN);
    const photoIds = Array.from({ length }, () => crypto.randomUUID());
    await requireSuccess(sendRequest('POST', '/ai/review', { token, body: { photoIds } }));
  }
}
