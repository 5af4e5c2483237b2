import { createTransport } from 'nodemailer';
import { ApiError } from '../errors.js';
import { callUpstream } from './upstream.js';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const BAD_MAILBOX_REPLY = /^(501|550|551|553)\b/;
// A refused relay or sender, which the operator must correct.
const CONFIGURATION_FAULT_REPLIES = [
  // An enhanced status code, which qmail puts last.
  /(^\d+[ -]|#)5\.(7\.\d+|1\.[78])\b/,
  // Exim and others send no enhanced status code.
  /relay(ing)? (not|denied)|sender verify|authentication (is )?required/i,
];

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

/** Makes STARTTLS mandatory unless the connection stays on this machine. */
export function enforceTls(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOST.test(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

function rethrowSmtpError(
  error: Error & { command?: string; response?: string },
): never {
  const { command, response = '' } = error;
  const isRecipientRejected =
    command === 'RCPT TO' &&
    BAD_MAILBOX_REPLY.test(response) &&
    !CONFIGURATION_FAULT_REPLIES.some(pattern => pattern.test(response));
  throw isRecipientRejected
    ? new ApiError('email_rejected', 'The SMTP server refused the recipient', {
        field: 'email',
      })
    : error;
}

export function createMailClient(
  { smtpUrl, from }: MailConfig,
  timeoutMs: number,
) {
  // Nodemailer takes no abort signal. Its own timeouts release a connection
  // that is still open after the deadline.
  const cleanupTimeoutMs = 2 * timeoutMs;
  const transport = createTransport({
    url: enforceTls(smtpUrl),
    connectionTimeout: cleanupTimeoutMs,
    greetingTimeout: cleanupTimeoutMs,
    socketTimeout: cleanupTimeoutMs,
  });

  return {
    async sendMail(address: string, content: MailContent): Promise<void> {
      await callUpstream('SMTP', AbortSignal.timeout(timeoutMs), () =>
        // The object form keeps `address` from being parsed as an address list.
        transport
          .sendMail({ from, to: { name: '', address }, ...content })
          .catch(rethrowSmtpError),
      );
    },
  };
}
