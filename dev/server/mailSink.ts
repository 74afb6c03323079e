import { emailSchema } from '@shortroll/contract';
import { HttpError } from '@shortroll/server/http/httpError';
import type { Mailer } from '@shortroll/server/mail/mailer';

export interface MailSink extends Mailer {
  /** Returns the latest code that was sent to `email`, or throws. */
  getSignInCode(email: string): string;
}

export function createMailSink(isVerbose: boolean): MailSink {
  const codeByEmail = new Map<string, string | undefined>();

  return {
    async sendMail({ to, subject }) {
      const code = /\d+/.exec(subject)?.[0];
      codeByEmail.set(to, code);
      if (isVerbose) {
        console.log(`Sign-in code for ${to}: ${code}`);
      }
    },

    getSignInCode(email) {
      const code = codeByEmail.get(emailSchema.parse(email));
      if (code === undefined) {
        throw new HttpError('not_found', `No sign-in code was sent to ${email}`);
      }
      return code;
    },
  };
}
