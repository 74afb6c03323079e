import type { HostShare, Vote } from '@shortroll/contract';
import { createTestServices, renderApp } from '@test/support/renderApp';
import { createTestProject } from '@test/support/testProject';
import { createTestSession, createTestShare } from '@test/support/testShare';

import type { Decision } from '@/database/photoRepository';
import { saveVotes } from '@/database/voteRepository';
import { listPhotos } from '@/store/projectStore';

export interface ResultsOptions {
  route?: string;
  /** The host's decisions on the first photos. */
  decisions?: Decision[];
  /** The only reviewer's votes on the first photos. */
  votes?: Vote['value'][];
  targetCount?: number;
  /** Null leaves the project unshared. */
  share?: Partial<HostShare> | null;
  sharedPhotoCount?: number;
}

/** Renders a results route of a project with four photos. */
export async function renderResults(options: ResultsOptions = {}) {
  const { route = 'results', decisions = [], votes = [], share = {}, sharedPhotoCount } = options;
  const services = await createTestServices();
  const project = await createTestProject(services, { photoCount: 4 });
  const { projectId, photoIds, store } = project;
  await services.projects.setTargetCount(projectId, options.targetCount ?? null);
  await services.decisions.applyDecisions(
    store,
    decisions.map((decision, index) => ({ photoId: photoIds[index], decision })),
  );
  if (share) {
    await createTestSession(services);
    const manifest = { projectId, photoIds: photoIds.slice(0, sharedPhotoCount) };
    const { reviewerId } = await createTestShare(services, manifest, share);
    const voteFields = { reviewerId, sequenceNumber: 1, roundNumber: 1, updatedAt: 0 };
    const rows = votes.map((value, index) => ({ ...voteFields, photoId: photoIds[index], value }));
    await services.database.runTransaction((transaction) => saveVotes(transaction, rows));
    await services.projectStores.refreshProject(projectId);
  }
  jest.spyOn(services.sharing, 'startPolling').mockReturnValue(() => {});

  const app = await renderApp({ services, initialUrl: `/projects/${projectId}/${route}` });
  const listDecisions = () => listPhotos(store.getState()).map(({ decision }) => decision);
  return { ...app, ...project, listDecisions };
}
