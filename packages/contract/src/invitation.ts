import { shareCodeSchema } from './inputs';

/** A link token is 128 bits in hexadecimal, which messengers neither truncate nor format. */
const LINK_PATTERN = /\/r\/([0-9a-f]{32})(?![0-9a-z])/i;

/** The invitation fields of `POST /shares/join`. */
export type Invitation = { code: string } | { link: string };

export function createAppLink(linkToken: string): string {
  return `shortroll://r/${linkToken}`;
}

/** Finds `<PUBLIC_URL>/r/<token>` or `shortroll://r/<token>` anywhere in `text`. */
export function extractLinkToken(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[1]?.toLowerCase() ?? null;
}

/** Parses a typed code, or a link alone or inside a message. The rest of a message is discarded. */
export function parseInvitation(text: string): Invitation | null {
  const linkToken = extractLinkToken(text);
  if (linkToken !== null) {
    return { link: createAppLink(linkToken) };
  }
  const result = shareCodeSchema.safeParse(text);
  return result.success ? { code: result.data } : null;
}
