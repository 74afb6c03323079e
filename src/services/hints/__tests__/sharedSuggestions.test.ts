import { joinAsReviewer } from '@test/support/apiReviewer.mts';
import { createTestHost, startServerForTests } from '@test/support/testHost';
import { expect, test } from 'vitest';

const server = await startServerForTests();

test('sends new suggestions to an active share when showAi is on', async () => {
  const host = await createTestHost(server, { photoCount: 1 });
  const { code } = await host.shareProject({ showAi: true });

  await host.deviceAnalysis.runAnalysis(host.projectId);
  await host.sharing.flushOutbox();

  const reviewer = await joinAsReviewer(server.url, code);
  expect((await reviewer.fetchState()).photos).toMatchObject([
    { aiSuggestion: 'skip', aiReason: 'blurry' },
  ]);
});

test('sends no request for new hints when showAi is off', async () => {
  const host = await createTestHost(server, { photoCount: 1 });
  await host.shareProject({ showAi: false });
  await host.sharing.flushOutbox();
  const requestCount = server.listRequests().length;

  await host.deviceAnalysis.runAnalysis(host.projectId);
  await host.sharing.flushOutbox();

  expect(server.listRequests().slice(requestCount)).toEqual([]);
});
