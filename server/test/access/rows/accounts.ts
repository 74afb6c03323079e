import { createEmail } from '../../support/testShares';
import { ANY_HOST, ANYONE, type AccessRow } from '../accessRow';

export const ACCESS_ROWS: AccessRow[] = [
  {
    route: 'POST /auth/request',
    expected: ANYONE,
    createRequest: () => ({ body: { email: createEmail() } }),
  },
  {
    route: 'POST /auth/verify',
    expected: ANYONE,
    async createRequest({ server }) {
      const email = createEmail();
      await server.sendRequest('POST', '/auth/request', { body: { email } });
      return { body: { email, code: server.getSignInCode(email) } };
    },
  },
  { route: 'POST /auth/sign-out', expected: ANY_HOST },
  { route: 'DELETE /account/cloud-data', expected: ANY_HOST },
  { route: 'DELETE /account', expected: ANY_HOST },
];
