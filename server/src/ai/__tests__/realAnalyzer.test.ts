import { afterAll, expect, it } from 'vitest';

import { createTestRun } from '../../../test/support/testAiRuns';
import { startTestServer } from '../../../test/support/testServer';
import { drawPortrait } from '../engine/__tests__/drawnPortrait';

const FACE = { x: 800, y: 450, scale: 2 };

const server = await startTestServer({ hasRealAnalyzer: true, settings: { AI_THREAD_COUNT: 1 } });
afterAll(server.close);

it('finds closed eyes in an uploaded preview with the real models in a pool thread', async () => {
  const run = await createTestRun(server, { photoCount: 1 });
  await run.uploadPreview(0, await drawPortrait([{ ...FACE, hasClosedEyes: true }]));

  await server.runPendingJobs();

  expect((await run.getRun()).hints).toMatchObject([{ faceCount: 1, reason: 'closed_eyes' }]);
});
