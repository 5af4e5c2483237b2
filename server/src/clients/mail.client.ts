import { createTransport } from 'nodemailer';
import { callUpstream } from './upstream.js';

export interface MailConfig {
  smtpUrl: string;
  from: string;
}

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export type MailClient = ReturnType<typeof createMailClient>;

export function createMailClient(
  { smtpUrl, from }: MailConfig,
  timeoutMs: number,
) {
  // Nodemailer takes no abort signal. Its own timeouts release a connection
  // that is still open after the deadline.
  const cleanupTimeoutMs = 2 * timeoutMs;
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: cleanupTimeoutMs,
    greetingTimeout: cleanupTimeoutMs,
    socketTimeout: cleanupTimeoutMs,
  });

  return {
    async sendMail(address: string, content: MailContent): Promise<void> {
      await callUpstream('SMTP', AbortSignal.timeout(timeoutMs), () =>
        // The object form keeps `address` from being parsed as an address list.
        transport.sendMail({ from, to: { name: '', address }, ...content }),
      );
    },
  };
}
