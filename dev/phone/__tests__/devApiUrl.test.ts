import { expect, it } from 'vitest';

import { getDevApiUrl } from '../devApiUrl';

it("replaces Metro's port with the dev server's", () => {
  expect(getDevApiUrl('192.168.1.20:8081')).toBe('http://192.168.1.20:3000');
});

it('names the start command when Metro did not serve the bundle', () => {
  expect(() => getDevApiUrl(undefined)).toThrow('npm run dev:phone');
});
