import { captureState } from '../support/captureState';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { expectPreviewLoaded, openSharingHost, seedJoinedReview } from '../support/reviewer';

const STATE_ROUTE = { method: 'GET', path: '/state' } as const;

test('accessibility: reviewer loading, error and empty states', async ({ openDevice, server }) => {
  const { host: device, code } = await openSharingHost(openDevice, server, { photoCount: 1 });
  const { page } = device;
  server.addFault({ ...STATE_ROUTE, effect: 'fail' });
  const shareId = await seedJoinedReview(device, code);
  await device.pushRoute(`/reviews/${shareId}`);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'reviewer', 'load-failed');

  server.clearFaults();
  server.addFault({ ...STATE_ROUTE, delayMs: 60_000 });
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'reviewer', 'loading');

  server.clearFaults();
  await expectPreviewLoaded(page);
  await device.pushRoute(`/reviews/${shareId}/shortlist`);
  await expect(page.getByText('No shortlist yet')).toBeVisible();
  await captureState(page, 'reviewer', 'shortlist-empty');
});
