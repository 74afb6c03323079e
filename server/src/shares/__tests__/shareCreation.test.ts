import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createEmail,
  createTestShare,
  createUploadingShare,
  uploadAndActivate,
  uploadPreviews,
} from '../../../test/support/testShares';
import { DAY_MS } from '../../time';

const server = await startTestServer();
afterAll(server.close);

describe('POST /shares', () => {
  it('returns an uploading share with a code and a link', async () => {
    const share = await createUploadingShare(server);

    expect(share.status).toBe('uploading');
    expect(share.code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    expect(share.link).toMatch(new RegExp(`^${server.url}/r/[0-9a-f]{32}$`));
  });

  it('creates one share from parallel retries', async () => {
    const { token } = await server.signIn(createEmail());
    const options = { token, id: randomUUID(), projectId: randomUUID() };

    const shares = await runInParallel(5, () => createUploadingShare(server, options));

    expect(new Set(shares.map((share) => share.code)).size).toBe(1);
  });

  it('returns the existing share of the project', async () => {
    const { id, token, projectId } = await createUploadingShare(server);

    expect((await createUploadingShare(server, { token, projectId })).id).toBe(id);
  });

  it('refuses the id of another account', async () => {
    const { id } = await createUploadingShare(server);

    await expect(createUploadingShare(server, { id })).rejects.toThrow('conflict');
  });

  it('accepts 1,000 photos with the longest hints', async () => {
    const getPhotoFields = () => ({ hostHint: '😀'.repeat(200) });

    const share = await createUploadingShare(server, { photoCount: 1000, getPhotoFields });

    expect((await share.getState()).photos).toHaveLength(1000);
  });

  it.each([
    ['1,001 photos', { photoCount: 1001 }],
    ['no photos', { photoCount: 0 }],
    [
      'a repeated photo id',
      { getPhotoFields: () => ({ photoId: '11111111-1111-4111-8111-111111111111' }) },
    ],
    ['an expiry of 31 days', { expiryDays: 31 }],
    ['a NUL in the title', { title: 'a\0b' }],
  ])('refuses %s', async (_, options) => {
    await expect(createUploadingShare(server, options)).rejects.toThrow('invalid_request');
  });
});

describe('activation', () => {
  it('is refused while a preview is missing', async () => {
    const share = await createUploadingShare(server);
    await uploadPreviews(share, share.photoIds.slice(0, 1));

    expect((await share.sendRequest('POST', '/activate')).outcome).toBe('409 previews_missing');
  });

  it('is refused for a revoked share', async () => {
    const share = await createTestShare(server);
    await share.sendRequest('POST', '/revoke');

    expect((await share.sendRequest('POST', '/activate')).outcome).toBe('409 conflict');
  });

  it('starts the expiry period', async () => {
    const share = await createUploadingShare(server, { expiryDays: 1 });
    server.advanceTime(2 * DAY_MS);

    expect((await uploadAndActivate(share)).status).toBe('active');
  });

  it('does not extend the expiry when repeated', async () => {
    const share = await createTestShare(server);
    server.advanceTime(DAY_MS);

    expect((await share.sendRequest('POST', '/activate')).body.expiresAt).toBe(share.expiresAt);
  });
});
