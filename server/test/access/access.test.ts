import { afterAll, expect, it } from 'vitest';

import { createServer } from '../../src/createServer';
import { startTestServer } from '../support/testServer';
import { createAccessFixture, type AccessFixture } from './accessFixture';
import type { AccessModule, AccessRow } from './accessRow';

const modules = Object.values(import.meta.glob<AccessModule>('./rows/*.ts', { eager: true }));
const rows = modules.flatMap((module) => module.ACCESS_ROWS ?? []);
const callers = modules.flatMap((module) => Object.entries(module.ACCESS_CALLERS ?? {}));

const server = await startTestServer({
  settings: {
    APPLE_APP_ID: 'ABCDE12345.com.shortroll.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: ['AB:CD'],
  },
});
afterAll(server.close);

async function listRoutes(): Promise<string[]> {
  const api = await createServer(server.dependencies);
  await api.ready();
  return Object.entries(api.swagger().paths ?? {}).flatMap(([path, operations]) => {
    const pattern = path.replace(/\{(\w+)\}/g, ':$1');
    return Object.keys(operations).map((method) => `${method.toUpperCase()} ${pattern}`);
  });
}

async function callRoute(row: AccessRow, fixture: AccessFixture, token: string | undefined) {
  const [method = '', pattern = ''] = row.route.split(' ');
  const request = await row.createRequest?.(fixture);
  const params = { ...fixture.params, ...request?.params };
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => params[name]!);
  const response = await server.sendRequest(method, path, { token, body: request?.body });
  return response.status < 400 ? 'allowed' : response.body.code;
}

it('has exactly one row for every route', async () => {
  expect(rows.map((row) => row.route).sort()).toEqual((await listRoutes()).sort());
});

it.each(rows.map((row) => [row.route, row] as const))(
  '%s admits only its callers',
  async (_, row) => {
    const outcomes: Record<string, string> = {};
    let fixture: AccessFixture | undefined;

    for (const [name, getToken] of callers) {
      fixture ??= await createAccessFixture(server);
      outcomes[name] = await callRoute(row, fixture, await getToken(fixture));
      const mayHaveChangedFixture = outcomes[name] === 'allowed' && !row.route.startsWith('GET ');
      if (mayHaveChangedFixture) {
        fixture = undefined;
      }
    }

    const defaultOutcomes = Object.fromEntries(
      callers.map(([name]) => [name, row.expected.anonymous]),
    );
    expect(outcomes).toEqual({ ...defaultOutcomes, ...row.expected });
  },
);
