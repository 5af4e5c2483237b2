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
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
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
