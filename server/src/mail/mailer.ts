import { createTransport } from 'nodemailer';

import { HttpError } from '../http/httpError';
import type { Settings } from '../settings';

/** Shorter than the app's timeout, so that the user sees the cause. */
const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with `mail_unavailable`. */
  sendMail(message: MailContent & { to: string }): Promise<void>;
}

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ from: settings.MAIL_FROM, ...message });
      } catch (cause) {
        throw new HttpError('mail_unavailable', 'The SMTP server did not accept the email', {
          cause,
        });
      }
    },
  };
}
