import { createPhotoIds, createTestRun } from '../../support/testAiRuns';
import { createJpeg } from '../../support/testImages';
import type { AccessFixture } from '../accessFixture';
import type { AccessRow, ExpectedOutcomes } from '../accessRow';
import { PRO_HOLDER } from './entitlements';

const RUN_HOLDER: ExpectedOutcomes = { ...PRO_HOLDER, otherRedeemer: 'not_found' };

async function createRunRequest({ server, redeemer, share }: AccessFixture) {
  const { runId } = await createTestRun(server, {
    token: redeemer.token,
    photoIds: share.photoIds,
  });
  return { params: { runId } };
}

export const ACCESS_ROWS: AccessRow[] = [
  {
    route: 'POST /ai/review',
    expected: PRO_HOLDER,
    createRequest: () => ({ body: { photoIds: createPhotoIds(1) } }),
  },
  { route: 'GET /ai/review/:runId', expected: RUN_HOLDER, createRequest: createRunRequest },
  {
    route: 'PUT /ai/review/:runId/previews/:photoId',
    expected: RUN_HOLDER,
    createRequest: async (fixture) => ({
      ...(await createRunRequest(fixture)),
      body: await createJpeg(),
    }),
  },
  {
    route: 'POST /ai/review/:runId/finish-uploads',
    expected: RUN_HOLDER,
    createRequest: createRunRequest,
  },
  { route: 'POST /ai/review/:runId/cancel', expected: RUN_HOLDER, createRequest: createRunRequest },
  { route: 'GET /ai/quota', expected: PRO_HOLDER },
  { route: 'DELETE /ai/cloud-data', expected: PRO_HOLDER },
];
