import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback. It refuses recipients whose address starts with `refused`. */
export async function startSmtpListener() {
  const messages: { recipients: string[]; source: string }[] = [];
  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      done(address.startsWith('refused') ? new Error(`No mailbox for <${address}>`) : null);
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await text(stream) });
      done();
    },
  });
  await new Promise<void>((resolve) => listener.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(listener.server.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise<void>((resolve) => listener.close(resolve)),
  };
}
