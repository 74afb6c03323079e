import { expect, test } from './support/fixtures';
import { getButton } from './support/getButton';
import { runDeviceAnalysis } from './support/hints';
import { expectCurrentPhoto, swipePhoto } from './support/pager';
import { seedPro } from './support/pro';
import { seedProject } from './support/seedProject';

test('acceptance 05: on-device AI flags a blurred photo in airplane mode without a request', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device, {
    filenamePrefix: 'trip',
    photoCount: 5,
  });
  expect(photos[4]!.filename).toContain('blurred');
  await device.pushRoute(`/projects/${projectId}`);
  await expectCurrentPhoto(page, 'Photo 1 of 5, Undecided');
  await device.setAirplaneMode(true);
  const requestUrls = device.recordRequests();

  await getButton(page, 'AI review').click();
  await getButton(page, 'Check 5 photos').click();

  await expect(page.getByRole('radio', { name: 'Flagged blurry 1' })).toBeVisible();
  await getButton(page, 'Show photo 5').click();
  await expect(page.getByText('Blurry', { exact: true })).toBeVisible();
  await expectCurrentPhoto(page, 'Photo 5 of 5, Undecided');
  expect(requestUrls).toEqual([]);
});

test('acceptance 09: a free user who taps Cloud gets the Pro screen', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { photoCount: 1 });
  await device.pushRoute(`/projects/${projectId}`);
  await getButton(page, 'AI review').click();

  await page.getByRole('button', { name: /^Cloud/ }).click();

  await expect(page.getByRole('heading', { name: /From shortlist/ })).toBeVisible();
});

test('the host swipes during an on-device run, which resumes after a restart', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId, photos } = await seedProject(device, {
    filenamePrefix: 'trip',
    photoCount: 5,
  });
  await device.updateSettings({ stalledAssetIds: [photos[2]!.assetId, photos[3]!.assetId] });
  await device.pushRoute(`/projects/${projectId}`);
  await getButton(page, 'AI review').click();
  await getButton(page, 'Check 5 photos').click();
  await getButton(page, 'Keep reviewing').click();
  await expect(getButton(page, 'AI review, 40% done')).toBeVisible();
  await swipePhoto(page, 'right');
  await expectCurrentPhoto(page, 'Photo 2 of 5, Undecided');

  await device.restartApp(`/projects/${projectId}`);
  await device.updateSettings({ stalledAssetIds: [] });

  await expect(page.getByRole('radio', { name: 'Flagged blurry 1' })).toBeVisible();
});

test('a double tap on the start button does not stop the run', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { filenamePrefix: 'trip_05', photoCount: 1 });
  await device.pushRoute(`/projects/${projectId}`);
  await getButton(page, 'AI review').click();

  await getButton(page, 'Check 1 photo').dblclick();

  await expect(page.getByRole('radio', { name: 'Flagged blurry 1' })).toBeVisible();
});

test('the suggestion is below a photo that fills the pager', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  const { projectId } = await seedProject(device, { filenamePrefix: 'trip_05', photoCount: 1 });
  await runDeviceAnalysis(page, projectId);
  await page.setViewportSize({ width: 390, height: 568 });

  await device.pushRoute(`/projects/${projectId}`);

  const suggestion = page.getByText('AI: skip · Looks blurry');
  await expect(async () => {
    const photoBox = (await page.getByTestId('current-card').boundingBox())!;
    expect((await suggestion.boundingBox())!.y).toBeGreaterThan(photoBox.y + photoBox.height);
  }).toPass();
});

test('a redeemer deletes cloud data without signing in', async ({ openDevice, server }) => {
  const device = await openDevice();
  const { page } = device;
  await seedPro(device, server);
  await device.pushRoute('/account/delete-cloud-data');

  await getButton(page, 'Delete cloud data').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Cloud data deleted')).toBeVisible();
  expect(server.listRequests()).toContainEqual({ method: 'DELETE', path: '/ai/cloud-data' });
});
