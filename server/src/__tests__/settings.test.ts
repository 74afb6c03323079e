import { expect, it } from 'vitest';

import { parseSettings } from '../settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/shortroll',
  PUBLIC_URL: 'https://shortroll.example.com/',
  SECRET_KEY: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Shortroll <hello@example.com>',
};

it('uses the default for an empty value', () => {
  expect(parseSettings({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseSettings(ENVIRONMENT).PUBLIC_URL).toBe('https://shortroll.example.com');
});

it('splits a list at commas', () => {
  const settings = parseSettings({ ...ENVIRONMENT, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(settings.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/shortroll'],
  ['PUBLIC_URL', 'https://example.com/api'],
  ['PORT', 'eighty'],
  ['SECRET_KEY', 'short'],
  ['SMTP_URL', 'localhost:25'],
  ['TRUSTED_PROXIES', 'true'],
  ['PROCESS_ROLE', 'both'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('requires a bucket for the S3 driver', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, STORAGE_DRIVER: 's3' })).toThrow(
    'S3_BUCKET is required',
  );
});
