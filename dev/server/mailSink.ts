import { emailSchema } from '@shortroll/contract';
import { HttpError } from '@shortroll/server/http/httpError';
import type { Mailer } from '@shortroll/server/mail/mailer';

interface SentCode {
  email: string;
  code: string;
}

export interface MailSink extends Mailer {
  /** Returns the latest code that was sent to `email`, or throws. */
  getSignInCode(email: string): string;
  getLatestSignInCode(): SentCode | null;
}

export function createMailSink(isVerbose: boolean): MailSink {
  const sentCodes: SentCode[] = [];

  return {
    async sendMail({ to, subject }) {
      const code = subject.replace(/\D/g, '');
      sentCodes.push({ email: to, code });
      if (isVerbose) {
        console.log(`Sign-in code for ${to}: ${code}`);
      }
    },

    getSignInCode(email) {
      const recipient = emailSchema.parse(email);
      const code = sentCodes.findLast((sentCode) => sentCode.email === recipient)?.code;
      if (code === undefined) {
        throw new HttpError('not_found', `No sign-in code was sent to ${email}`);
      }
      return code;
    },

    getLatestSignInCode: () => sentCodes.at(-1) ?? null,
  };
}
