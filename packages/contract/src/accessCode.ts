import { accessCodeSchema } from './inputs';

/** Four groups of four symbols. Messengers can replace the hyphens with other dashes. */
const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}(?:[-\u2010-\u2015][0-9A-Z]{4}){3}\b/i;

/** Inserts a hyphen between groups of four symbols. */
export function formatAccessCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** Parses a typed code, or a formatted code inside a message. */
export function parseAccessCode(text: string): string | null {
  const candidate = FORMATTED_CODE_PATTERN.exec(text)?.[0] ?? text;
  return accessCodeSchema.safeParse(candidate).data ?? null;
}
