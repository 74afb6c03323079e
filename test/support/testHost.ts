import { randomUUID } from 'node:crypto';

import { startDevServer, type DevServer } from '@shortroll/dev-server';
import { afterAll, afterEach } from 'vitest';

import { findShare } from '@/database/shareRepository';
import { createServices, type Services } from '@/services/createServices';
import type { ShareOptions } from '@/services/sharing/shareLifecycle';

import { createFakePlatform } from '../fakes/fakePlatform';
import { joinAsReviewer } from './apiReviewer.mts';
import { createTestProject } from './testProject';

/** Starts the real server for the tests of one file. Call it at the top level. */
export async function startServerForTests(): Promise<DevServer> {
  const server = await startDevServer({ hasWorker: false });
  afterEach(() => server.clearFaults());
  afterAll(() => server.close());
  return server;
}

export async function signInHost(
  { session }: Pick<Services, 'session'>,
  server: DevServer,
  email = `${randomUUID()}@example.com`,
) {
  await session.requestCode(email, 'en');
  await session.verifyCode(email, server.getSignInCode(email));
  return email;
}

/** A signed-in phone with one project that is not shared. */
export async function createTestHost(server: DevServer, { photoCount = 3 } = {}) {
  const earlierFiles = await server.listStoredFiles();
  const platform = createFakePlatform({ apiUrl: server.url });
  const services = await createServices(platform);
  const email = await signInHost(services, server);
  const project = await createTestProject(services, { photoCount });
  const { projectId, photoIds } = project;

  return {
    ...services,
    ...project,
    platform,
    email,
    findShare: () => findShare(services.database, projectId),
    listStoredFiles: async () =>
      (await server.listStoredFiles()).filter((path) => !earlierFiles.includes(path)),
    /** Resolves when the upload has ended. */
    async shareProject(options: Partial<ShareOptions> = {}) {
      await services.sharing.startShare(projectId, {
        photoIds,
        expiryDays: 7,
        showAi: false,
        ...options,
      });
      await services.sharing.resumeUpload(projectId);
      return (await findShare(services.database, projectId))!;
    },
  };
}

/** A host with an active share that one reviewer has joined. */
export async function createTestReview(server: DevServer, options: { photoCount?: number } = {}) {
  const host = await createTestHost(server, options);
  const share = await host.shareProject();
  return { ...host, share, reviewer: await joinAsReviewer(server.url, share.code) };
}
