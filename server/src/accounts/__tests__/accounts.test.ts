import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer';
import {
  createEmail,
  createTestShare,
  createUploadingShare,
} from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

describe('DELETE /account/cloud-data', () => {
  it('deletes the shares of the caller and no others', async () => {
    const share = await createTestShare(server);
    const secondShare = await createTestShare(server, { token: share.token });
    const otherShare = await createTestShare(server);

    await server.sendRequest('DELETE', '/account/cloud-data', { token: share.token });

    expect((await share.sendRequest('GET', '/state')).outcome).toBe('404 not_found');
    expect((await secondShare.sendRequest('GET', '/state')).outcome).toBe('404 not_found');
    expect((await otherShare.sendRequest('GET', '/state')).outcome).toBe('200');
  });
});

describe('DELETE /account', () => {
  it('deletes the files', async () => {
    const filesBefore = await server.listStoredFiles();
    const { token } = await createTestShare(server);

    await server.sendRequest('DELETE', '/account', { token });

    expect(await server.listStoredFiles()).toEqual(filesBefore);
  });

  it('revokes the sessions', async () => {
    const share = await createUploadingShare(server);

    await server.sendRequest('DELETE', '/account', { token: share.token });

    expect((await share.sendRequest('GET', '/state')).outcome).toBe('401 unauthorized');
  });

  it('gives the email a new account at the next sign-in', async () => {
    const email = createEmail();
    const { token, userId } = await server.signIn(email);

    await server.sendRequest('DELETE', '/account', { token });

    expect((await server.signIn(email)).userId).not.toBe(userId);
  });
});
