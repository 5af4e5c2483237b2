import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface SignInMail {
  email: string;
  code: string | undefined;
  message: ParsedMail;
}

/** Starts a loopback SMTP server that collects mail in `inbox` and delivers none. */
export async function startFakeSmtp(onMail?: (mail: SignInMail) => void) {
  const inbox: SignInMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(message => {
        const code = message.text?.match(/\b\d{6}\b/)?.[0];
        for (const { address } of session.envelope.rcptTo) {
          const mail = { email: address, code, message };
          inbox.push(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A client that resets its connection must not stop this process.
  smtp.on('error', () => undefined);
  const { port } = smtp.server.address() as AddressInfo;

  return {
    config: {
      smtpUrl: `smtp://127.0.0.1:${port}`,
      from: 'Lunchward <sign-in@lunchward.example>',
    },
    /** Returns the latest mail to `email`, or to anyone if `email` is omitted. */
    findLatestMail: (email?: string) =>
      inbox.findLast(mail => email === undefined || mail.email === email),
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
