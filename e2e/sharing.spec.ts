import type { DevServer } from '@shortroll/dev-server';
import sharp from 'sharp';

import { expect, test, type OpenDevice } from './support/fixtures';
import { deleteProject } from './support/projects';
import { seedProject } from './support/seedProject';
import {
  completeSignIn,
  createUniqueEmail,
  getReviewCodeButton,
  joinAsReviewer,
  seedSession,
  seedShare,
} from './support/sharing';

const FAULT_AFTER_TWO_PREVIEWS = {
  method: 'PUT',
  path: '/previews/',
  skipCount: 2,
  effect: 'fail',
} as const;

async function createHost(openDevice: OpenDevice, server: DevServer) {
  const earlierFiles = await server.listStoredFiles();
  const device = await openDevice();
  const project = await seedProject(device, { photoCount: 4 });
  return {
    device,
    page: device.page,
    project,
    sharePath: `/projects/${project.projectId}/share`,
    pressButton: (name: string) => device.page.getByRole('button', { name, exact: true }).click(),
    confirmDialog: (name: string) =>
      device.page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    listStoredFiles: async () =>
      (await server.listStoredFiles()).filter((path) => !earlierFiles.includes(path)),
  };
}

test('acceptance 06: a share shows a code and a link, and its files are at most 1600 px', async ({
  openDevice,
  server,
}) => {
  const { device, page, project, pressButton, listStoredFiles } = await createHost(
    openDevice,
    server,
  );
  await seedSession(device, server);
  await device.pushRoute(`/projects/${project.projectId}`);

  await pressButton('Share');
  await pressButton('Create link');

  await expect(getReviewCodeButton(page)).toBeVisible();
  await expect(page.getByText(/\/r\/[0-9a-f]{32}$/)).toBeVisible();
  const sizes = await Promise.all((await listStoredFiles()).map((path) => sharp(path).metadata()));
  const longEdges = sizes.map(({ width, height }) => Math.max(width, height));
  expect(longEdges.toSorted((left, right) => left - right)).toEqual([
    320, 320, 320, 320, 1600, 1600, 1600, 1600,
  ]);
});

test('sharing asks a signed-out host to sign in and then creates the link', async ({
  openDevice,
  server,
}) => {
  const { device, page, sharePath, pressButton } = await createHost(openDevice, server);
  await device.pushRoute(sharePath);

  await pressButton('Create link');
  await completeSignIn(page, server, createUniqueEmail());

  await expect(getReviewCodeButton(page)).toBeVisible();
});

test('sharing continues with the same options after a 401', async ({ openDevice, server }) => {
  const { device, page, sharePath, pressButton } = await createHost(openDevice, server);
  const email = await seedSession(device, server);
  await server.revokeSessions(email);
  await device.pushRoute(sharePath);
  await page.getByRole('switch').click();

  await pressButton('Create link');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await completeSignIn(page, server, email);

  await expect(getReviewCodeButton(page)).toBeVisible();
  await expect(page.getByRole('switch')).toBeChecked();
});

test('sharing resumes after a restart and sends only the missing previews', async ({
  openDevice,
  server,
}) => {
  const { device, page, project, sharePath, pressButton } = await createHost(openDevice, server);
  await seedSession(device, server);
  const lastPhoto = project.photos[3]!;
  await device.updateSettings({ stalledAssetIds: [lastPhoto.assetId] });
  await device.pushRoute(sharePath);
  await pressButton('Create link');
  await expect(page.getByText('3 of 4')).toBeVisible();
  const earlierRequestCount = server.listRequests().length;

  await device.restartApp(sharePath);
  await device.updateSettings({ stalledAssetIds: [] });

  await expect(getReviewCodeButton(page)).toBeVisible();
  const uploadedPhotoIds = server
    .listRequests()
    .slice(earlierRequestCount)
    .filter(({ method, path }) => method === 'PUT' && path.includes('/previews/'))
    .map(({ path }) => path.split('/').at(-1));
  expect(uploadedPhotoIds).toEqual([lastPhoto.id]);
});

test('sharing resumes a failed upload on request', async ({ openDevice, server }) => {
  const { device, page, sharePath, pressButton } = await createHost(openDevice, server);
  await seedSession(device, server);
  // The app does not retry this error by itself.
  server.addFault({ ...FAULT_AFTER_TWO_PREVIEWS, code: 'storage_quota_exceeded' });
  await device.pushRoute(sharePath);
  await pressButton('Create link');
  await expect(page.getByText('Upload interrupted')).toBeVisible();
  server.clearFaults();

  await pressButton('Resume upload');

  await expect(getReviewCodeButton(page)).toBeVisible();
});

test('sharing leaves no file when an interrupted upload is cancelled', async ({
  openDevice,
  server,
}) => {
  const host = await createHost(openDevice, server);
  await seedSession(host.device, server);
  server.addFault(FAULT_AFTER_TWO_PREVIEWS);
  await host.device.pushRoute(host.sharePath);
  await host.pressButton('Create link');
  await expect(host.page.getByText('Upload interrupted')).toBeVisible();

  await host.pressButton('Cancel upload');
  await host.confirmDialog('Cancel upload');

  await expect(host.page.getByRole('button', { name: 'Create link' })).toBeVisible();
  await expect.poll(host.listStoredFiles).toEqual([]);
});

test('sharing extends an expired review under the same code', async ({ openDevice, server }) => {
  const { device, page, project, sharePath, pressButton } = await createHost(openDevice, server);
  await seedSession(device, server);
  const { shareId, code } = await seedShare(device, project);
  await server.expireShare(shareId);
  await device.pushRoute(sharePath);
  await expect(page.getByText('This review has expired')).toBeVisible();

  await pressButton('Extend review');
  await pressButton('Save');

  await expect(getReviewCodeButton(page)).toHaveAccessibleName(`Copy review code ${code}`);
});

test('sharing shows a spinner and then a timeout when the server is slow', async ({
  openDevice,
  server,
}) => {
  const { device, page, sharePath, pressButton } = await createHost(openDevice, server);
  await seedSession(device, server);
  server.addFault({ method: 'POST', path: '^/shares$', delayMs: 60_000 });
  await device.pushRoute(sharePath);

  await pressButton('Create link');

  await expect(page.getByRole('button', { name: 'Creating link…' })).toBeDisabled();
  await expect(page.getByText('That took too long')).toBeVisible({ timeout: 25_000 });
  await expect(page.getByRole('button', { name: 'Create link' })).toBeEnabled();
});

test('sharing deletes the cloud data of a project that was deleted offline', async ({
  openDevice,
  server,
}) => {
  const { device, page, project, listStoredFiles } = await createHost(openDevice, server);
  await seedSession(device, server);
  await seedShare(device, project);
  await device.setOffline(true);
  await deleteProject(page, 'Lakeside wedding');
  await expect(page.getByText('Cloud deletion pending')).toBeVisible();
  await device.restartApp();

  await device.setOffline(false);

  await expect.poll(listStoredFiles).toEqual([]);
  await expect(page.getByText('Cloud deletion pending')).toBeHidden();
});

test('sharing delivers the host’s reply to reviewers', async ({ openDevice, server }) => {
  const { device, page, project, pressButton } = await createHost(openDevice, server);
  await seedSession(device, server);
  const reviewer = await joinAsReviewer(server.url, (await seedShare(device, project)).code);
  await reviewer.addNote(project.photos[0]!.id, 'Is there a wider shot?');
  await device.pushRoute(`/projects/${project.projectId}/notes`);

  await page.getByRole('button', { name: /^Photo 1.*Reply$/ }).click();
  await page.getByRole('textbox', { name: 'Add a note' }).fill('The next one');
  await pressButton('Send note');

  await expect
    .poll(async () => (await reviewer.fetchState()).notes.map((note) => note.text))
    .toEqual(['Is there a wider shot?', 'The next one']);
});

test('deleting the account removes its previews and keeps the local project', async ({
  openDevice,
  server,
}) => {
  const host = await createHost(openDevice, server);
  await seedSession(host.device, server);
  await seedShare(host.device, host.project);
  await host.device.pushRoute('/settings');

  await host.pressButton('Delete account');
  await expect(host.page.getByText('Deleted for good')).toBeVisible();
  await host.pressButton('Delete account');
  await host.confirmDialog('Delete');

  await expect(host.page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  await expect.poll(host.listStoredFiles).toEqual([]);
  await host.device.pushRoute('/');
  await expect(host.page.getByText('Only on this phone')).toBeVisible();
});
