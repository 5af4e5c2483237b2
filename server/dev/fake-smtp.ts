import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CodeMail {
  email: string;
  code: string | undefined;
  message: ParsedMail;
}

interface FakeSmtpOptions {
  onMail?: (mail: CodeMail) => void;
  /** The reply to a refused recipient. */
  rejection?: { responseCode: number; message: string };
}

/**
 * Starts a loopback SMTP server that collects mail and delivers none. It refuses
 * recipients in the top-level domain `.invalid`.
 */
export async function startFakeSmtp({
  onMail,
  rejection = { responseCode: 550, message: '5.1.1 User unknown' },
}: FakeSmtpOptions = {}) {
  const inbox: CodeMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const error = Object.assign(new Error(), rejection);
      done(address.endsWith('.invalid') ? error : undefined);
    },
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
