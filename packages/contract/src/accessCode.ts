import { accessCodeSchema } from './inputs';

/** Four groups of four symbols. Messengers can replace the hyphens with other dashes. */
const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}(?:[-\u2010-\u2015][0-9A-Z]{4}){3}\b/i;
/** Case-sensitive, so that it does not match a word of 16 letters. */
const UNFORMATTED_CODE_PATTERN = /\b[0-9A-Z]{16}\b/;

/** Inserts a hyphen between groups of four symbols. */
export function formatAccessCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** Parses a typed code, or a code inside a message. */
export function parseAccessCode(text: string): string | null {
  // Messengers mark italics with underscores, which are not word boundaries.
  const message = text.normalize('NFKC').replace(/_/g, ' ');
  const match = FORMATTED_CODE_PATTERN.exec(message) ?? UNFORMATTED_CODE_PATTERN.exec(message);
  return accessCodeSchema.safeParse(match?.[0] ?? message).data ?? null;
}
