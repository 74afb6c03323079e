import { afterEach, expect, it, vi } from 'vitest';

import createConfig from '../../../app.config';

function createConfigFor(nodeEnvironment: string, apiUrl: string | undefined) {
  vi.stubEnv('NODE_ENV', nodeEnvironment);
  vi.stubEnv('API_URL', apiUrl);
  return createConfig();
}

afterEach(() => vi.unstubAllEnvs());

it('needs no API_URL in development', () => {
  expect(createConfigFor('development', undefined).extra).toBeUndefined();
});

it('stores API_URL without a trailing slash', () => {
  expect(createConfigFor('production', 'https://api.example.com/').extra).toEqual({
    apiUrl: 'https://api.example.com',
  });
});

it.each([
  undefined,
  'api.example.com',
  'http://api.example.com',
  'https://api.example.com:8443',
  'https://api.example.com/v1',
])('rejects API_URL %s in production', (apiUrl) => {
  expect(() => createConfigFor('production', apiUrl)).toThrow('API_URL must be an HTTPS origin');
});
