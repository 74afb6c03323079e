// Hermes has no Intl.Segmenter, so these patterns list code points and lengths count them.

/** Soft hyphen, zero-width space, word joiner, byte order mark and bidirectional overrides. */
const REMOVABLE_CHARACTERS = /[\u00AD\u200B\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Joiners, direction marks, fillers and selectors: valid inside text, but blank on their own. */
const BLANK_CHARACTERS =
  /[\s\u061C\u115F\u1160\u180E\u200C-\u200F\u2800\u3164\uFFA0]|\u034F|[\uFE00-\uFE0F]/g;
const DASHES = /[-\u2010-\u2015\u2212\u30FC]/g;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const CONTROL_OR_SURROGATE = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\uD800-\uDFFF]/;

/** The length that every limit and counter uses: Unicode code points after NFC normalisation. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

export function normalizeMultilineText(text: string): string {
  return text.replace(REMOVABLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/[\t\n\u2028\u2029]+/g, ' ');
}

/** Converts full-width forms to ASCII, removes spaces and dashes, and converts to upper case. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(REMOVABLE_CHARACTERS, '')
    .replace(BLANK_CHARACTERS, '')
    .replace(DASHES, '')
    .toUpperCase();
}

export function normalizeEmail(text: string): string {
  return normalizeSingleLineText(text.normalize('NFKC')).toLowerCase();
}

export function isBlank(text: string): boolean {
  return text.replace(BLANK_CHARACTERS, '') === '';
}

/** True for a lone surrogate, or a control character (such as NUL) other than tab and newline. */
export function hasInvalidCharacters(text: string): boolean {
  return CONTROL_OR_SURROGATE.test(text.replace(SURROGATE_PAIRS, ''));
}
