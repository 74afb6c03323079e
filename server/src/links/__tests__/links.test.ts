import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer';
import { createTestShare } from '../../../test/support/testShares';

const server = await startTestServer({
  settings: {
    APP_STORE_URL: 'https://apps.example.com/shortroll',
    APPLE_APP_ID: 'ABCDE12345.com.shortroll.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: ['AB:CD'],
  },
});
afterAll(server.close);

async function openLink(link: string, headers?: Record<string, string>) {
  const response = await server.sendRequest('GET', new URL(link).pathname, { headers });
  return { ...response, markup: response.bytes.toString() };
}

describe('the link page', () => {
  it('offers the app link and the code', async () => {
    const share = await createTestShare(server);

    const { markup } = await openLink(share.link);

    expect(markup).toContain(`href="shortroll://r/${share.link.slice(-32)}"`);
    expect(markup).toContain(share.code);
  });

  it('links only to the configured stores', async () => {
    const { markup } = await openLink((await createTestShare(server)).link);

    expect(markup).toContain('href="https://apps.example.com/shortroll"');
    expect(markup).not.toContain('Google Play');
  });

  it('refers to no photo', async () => {
    const share = await createTestShare(server);

    expect((await openLink(share.link)).markup).not.toMatch(
      new RegExp(`<img|${share.photoIds[0]}`),
    );
  });

  it('escapes the title', async () => {
    const share = await createTestShare(server, { title: '"><b>Tom & Jo' });

    const { markup } = await openLink(share.link);

    expect(markup).toContain('&#34;&#62;&#60;b&#62;Tom &#38; Jo');
    expect(markup).not.toContain('<b>');
  });

  it('keeps its URL out of caches and referrers', async () => {
    const { headers } = await openLink((await createTestShare(server)).link);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('uses the language of the browser', async () => {
    const { link } = await createTestShare(server);

    const { markup } = await openLink(link, { 'accept-language': 'de-AT' });

    expect(markup).toContain('2 Fotos · Endet in 7 Tagen');
  });

  it('shows neither title nor code for a closed share', async () => {
    const share = await createTestShare(server);
    await server.expireShare(share.id);

    const { markup } = await openLink(share.link);

    expect(markup).toContain('This review is closed');
    expect(markup).not.toMatch(new RegExp(`Wedding|${share.code}`));
  });

  it('explains an unknown link', async () => {
    expect(await openLink(`${server.url}/r/truncated`)).toMatchObject({
      status: 404,
      markup: expect.stringContaining('This link doesn’t work'),
    });
  });
});

it('serves the iOS association file from the settings', async () => {
  const { body } = await server.sendRequest('GET', '/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.shortroll.app'], components: [{ '/': '/r/*' }] },
  ]);
});

it('serves the Android association file from the settings', async () => {
  const { body } = await server.sendRequest('GET', '/.well-known/assetlinks.json');

  expect(body).toMatchObject([
    { target: { package_name: 'com.shortroll.app', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});
