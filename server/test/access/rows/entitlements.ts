import { createFakeReceipt, createTestRedeemer } from '../../support/testEntitlements';
import {
  ANY_HOST,
  ANYONE,
  type AccessCallers,
  type AccessRow,
  type ExpectedOutcomes,
} from '../accessRow';

export const ACCESS_CALLERS: AccessCallers = {
  redeemer: ({ redeemer }) => redeemer.token,
  otherRedeemer: async ({ server }) => (await createTestRedeemer(server)).token,
};

/** The fixture's hosts have not bought Pro. */
export const PRO_HOLDER: ExpectedOutcomes = {
  ...ANY_HOST,
  host: 'pro_required',
  otherHost: 'pro_required',
  redeemer: 'allowed',
  otherRedeemer: 'allowed',
};

export const ACCESS_ROWS: AccessRow[] = [
  { route: 'GET /entitlements/stores', expected: ANYONE },
  { route: 'GET /entitlements/current', expected: PRO_HOLDER },
  { route: 'GET /entitlements/purchase', expected: ANY_HOST },
  {
    route: 'POST /entitlements/purchase',
    expected: ANY_HOST,
    createRequest: () => ({ body: createFakeReceipt() }),
  },
  {
    route: 'POST /entitlements/redeem',
    expected: ANYONE,
    createRequest: async ({ server }) => ({ body: { code: await server.issueAccessCode() } }),
  },
  {
    route: 'POST /entitlements/app-store-notifications',
    expected: ANYONE,
    createRequest: () => ({ body: { signedPayload: 'fake-notification' } }),
  },
];
