import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { seedPro } from './support/pro';
import { seedProject } from './support/seedProject';

const ANALYSIS_TIMEOUT_MS = 120_000;

test.use({ hasRealAnalyzer: true });

test('a Pro holder goes from consent to applied cloud hints', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { photoCount: 8 });
  await seedPro(device, server);
  await device.pushRoute(`/projects/${projectId}`);
  await getButton(page, 'AI review').click();
  await page.getByRole('radio', { name: /^Cloud/ }).click();
  await getButton(page, 'Check 8 photos in the cloud').click();
  await expect(page.getByRole('dialog', { name: 'Upload 8 previews?' })).toBeVisible();
  expect(server.listRequests().filter(({ path }) => path.startsWith('/ai/review'))).toEqual([]);

  await getButton(page, 'Upload and check').click();

  await expect(page.getByText('1 blurry · 1 similar group')).toBeVisible({
    timeout: ANALYSIS_TIMEOUT_MS,
  });
  await expect(page.getByText('2 faces')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Similar group 3' })).toBeVisible();
  await expect.poll(() => server.listStoredFiles()).toEqual([]);
});
