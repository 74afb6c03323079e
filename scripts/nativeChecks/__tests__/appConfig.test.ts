import { afterEach, expect, it, vi } from 'vitest';

import createConfig from '../../../app.config';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  API_URL: 'https://api.example.com/',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  SUPPORT_EMAIL: 'support@example.com',
};

function createConfigWith(overrides: Record<string, string | undefined>) {
  for (const [name, value] of Object.entries({ ...RELEASE_ENVIRONMENT, ...overrides })) {
    vi.stubEnv(name, value);
  }
  return createConfig();
}

afterEach(() => vi.unstubAllEnvs());

it('needs no API_URL in development', () => {
  expect(createConfigWith({ NODE_ENV: 'development', API_URL: undefined }).extra).toBeUndefined();
});

it('stores the addresses, and API_URL without a trailing slash', () => {
  expect(createConfigWith({}).extra).toEqual({
    apiUrl: 'https://api.example.com',
    privacyPolicyUrl: 'https://example.com/privacy',
    supportEmail: 'support@example.com',
  });
});

it.each([
  ['API_URL', undefined],
  ['API_URL', 'api.example.com'],
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'https://api.example.com:8443'],
  ['API_URL', 'https://api.example.com/v1'],
  ['PRIVACY_POLICY_URL', undefined],
  ['PRIVACY_POLICY_URL', 'http://example.com/privacy'],
  ['SUPPORT_EMAIL', undefined],
  ['SUPPORT_EMAIL', 'mailto:support@example.com'],
])('rejects %s %s in production', (name, value) => {
  expect(() => createConfigWith({ [name]: value })).toThrow(`${name} must be`);
});
