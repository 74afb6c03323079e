import type { RateLimit } from '../rateLimits/rateLimitRepository';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const MAX_ATTEMPTS_PER_CODE = 5;

export function getAddressSendLimit(clientAddress: string): RateLimit {
  return { key: `sign-in-sends-by-address:${clientAddress}`, maxCount: 200, windowMs: HOUR_MS };
}

export function getEmailSendLimit(emailHmac: string): RateLimit {
  return { key: `sign-in-sends-by-email:${emailHmac}`, maxCount: 5, windowMs: 15 * MINUTE_MS };
}

/** These count per email address and not per code, so a resend does not reset them. */
export function getFailureLimits(emailHmac: string): RateLimit[] {
  return [
    { key: `sign-in-failures-hourly:${emailHmac}`, maxCount: 10, windowMs: HOUR_MS },
    { key: `sign-in-failures-daily:${emailHmac}`, maxCount: 30, windowMs: DAY_MS },
  ];
}
