import { emailSchema, hostHintSchema, titleSchema } from '@shortroll/contract';

import { ApiError } from '@/api/apiError';

import { createTranslator } from '../createTranslator';
import { getErrorMessage, getInputErrorMessage } from '../errorMessages';

const { t } = createTranslator({ language: 'en', languageTag: 'en-US' }, () => 0);

describe('getErrorMessage', () => {
  it('translates an ApiError by its code', () => {
    const error = new ApiError('sign_in_code_expired', 409, 'Developer message');

    expect(getErrorMessage(t, error)).toBe('That code has expired. Ask for a new one.');
  });

  it('hides the message of any other error', () => {
    expect(getErrorMessage(t, new Error('SQLITE_BUSY'))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});

describe('getInputErrorMessage', () => {
  it('returns null for a valid value', () => {
    expect(getInputErrorMessage(t, titleSchema, 'Wedding')).toBeNull();
  });

  it.each([
    ['This can’t be empty.', titleSchema, '  '],
    ['Use 60 characters or fewer.', titleSchema, 'a'.repeat(61)],
    ['Use 200 characters or fewer.', hostHintSchema, 'a'.repeat(201)],
    ['Enter an email address like name@example.com.', emailSchema, 'host@'],
  ])('returns "%s"', (expected, schema, value) => {
    expect(getInputErrorMessage(t, schema, value)).toBe(expected);
  });
});
