import { z } from 'zod';

import {
  ACCESS_CODE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EXPIRY_DAYS,
  MAX_HOST_HINT_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_EXPIRY_DAYS,
  SHARE_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from './limits';
import {
  countCharacters,
  hasInvalidCharacters,
  isBlank,
  normalizeCode,
  normalizeEmail,
  normalizeMultilineText,
  normalizeSingleLineText,
} from './text';

const MAX_EMAIL_LENGTH = 254;

/** The messages of the schemas in this file. The app maps each to a translation. */
const inputIssueSchema = z.enum([
  'required',
  'too_long',
  'invalid_characters',
  'invalid_email',
  'invalid_code',
  'out_of_range',
]);
export type InputIssue = z.infer<typeof inputIssueSchema>;
const ISSUES = inputIssueSchema.enum;

/** Returns the first issue of `value` under one of this file's schemas, or null when it is valid. */
export function getInputIssue(schema: z.ZodType, value: unknown): InputIssue | null {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue ? inputIssueSchema.catch(ISSUES.required).parse(issue.message) : null;
}

function createTextSchema(normalizeText: (text: string) => string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => !hasInvalidCharacters(text), ISSUES.invalid_characters)
    .refine((text) => countCharacters(text) <= maxLength, ISSUES.too_long)
    .meta({ maxLength });
}

function requireText(schema: z.ZodString): z.ZodString {
  return schema.refine((text) => !isBlank(text), ISSUES.required);
}

function createCodeSchema(characterClass: string, length: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeCode)
    .min(1, ISSUES.required)
    .regex(new RegExp(`^${characterClass}{${length}}$`), ISSUES.invalid_code);
}

export const titleSchema = requireText(createTextSchema(normalizeSingleLineText, MAX_TITLE_LENGTH));

export const displayNameSchema = requireText(
  createTextSchema(normalizeSingleLineText, MAX_DISPLAY_NAME_LENGTH),
);

export const noteTextSchema = requireText(
  createTextSchema(normalizeMultilineText, MAX_NOTE_LENGTH),
);

/** An empty string means no hint. */
export const hostHintSchema = createTextSchema(normalizeMultilineText, MAX_HOST_HINT_LENGTH);

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1, ISSUES.required)
  .max(MAX_EMAIL_LENGTH, { error: ISSUES.invalid_email, abort: true })
  .regex(z.regexes.email, ISSUES.invalid_email);

export const signInCodeSchema = createCodeSchema('[0-9]', SIGN_IN_CODE_LENGTH);

/** Accepts symbols that no code contains, so that a misread symbol reports an unknown code. */
export const shareCodeSchema = createCodeSchema('[0-9A-Z]', SHARE_CODE_LENGTH);

export const accessCodeSchema = createCodeSchema('[0-9A-Z]', ACCESS_CODE_LENGTH);

export const expiryDaysSchema = z
  .int(ISSUES.out_of_range)
  .min(MIN_EXPIRY_DAYS, ISSUES.out_of_range)
  .max(MAX_EXPIRY_DAYS, ISSUES.out_of_range);
