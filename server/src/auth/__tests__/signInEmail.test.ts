import { expect, it } from 'vitest';

import { renderSignInEmail } from '../signInEmail';

it.each([
  ['en', '012345 is your Shortroll code'],
  ['es', '012345 es tu código de Shortroll'],
  ['de', '012345 ist dein Shortroll-Code'],
  ['ko', 'Shortroll 로그인 코드: 012345'],
] as const)('puts the code in every part of the %s email', (language, subject) => {
  expect(renderSignInEmail('012345', language)).toEqual({
    subject,
    text: expect.stringContaining('\n012345\n'),
    html: expect.stringContaining('>012345<'),
  });
});
