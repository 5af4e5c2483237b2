import { describe, expect, it, onTestFinished } from 'vitest';
import { startFakeSmtp } from '../dev/fake-smtp.js';
import { enforceTls } from '../src/clients/mail.client.js';
import { expectError, requestCode } from './support/requests.js';
import { neverRespond, startStub } from './support/stubs.js';
import { createTemporaryPath } from './support/temporary-path.js';
import { buildTestApp, fakes } from './support/test-app.js';

async function buildAppWithSmtpDown(databasePath = ':memory:') {
  const smtp = await startFakeSmtp();
  await smtp.close();
  return buildTestApp({ databasePath, mail: smtp.config });
}

describe('POST /auth/email', () => {
  it('returns 502 when the SMTP server is down', async () => {
    expectError(
      await requestCode(await buildAppWithSmtpDown()),
      502,
      'upstream_failed',
    );
  });

  it('returns 504 when the SMTP server sends no greeting', async () => {
    const { host } = new URL(await startStub(neverRespond));
    const app = await buildTestApp({
      mail: { ...fakes.config.mail, smtpUrl: `smtp://${host}` },
      upstreamTimeoutMs: 50,
    });

    expectError(await requestCode(app), 504, 'upstream_timeout');
  });

  it('allows an immediate retry after an SMTP failure', async () => {
    const databasePath = createTemporaryPath();
    await requestCode(await buildAppWithSmtpDown(databasePath));

    const response = await requestCode(await buildTestApp({ databasePath }));

    expect(response.statusCode).toBe(200);
  });

  it('returns email_rejected when the mailbox does not exist', async () => {
    expectError(
      await requestCode(await buildTestApp(), 'ann@example.invalid'),
      400,
      'email_rejected',
      'email',
    );
  });

  it.each([
    [550, '5.7.1 Relaying denied'],
    [550, 'relay not permitted'],
    [550, 'Sender verify failed'],
    [550, 'SMTP authentication required'],
    [553, 'domain is not in rcpthosts (#5.7.1)'],
    [451, '4.3.0 Try again later'],
  ])(
    'returns 502 when the recipient is refused with %i %s',
    async (responseCode, message) => {
      const smtp = await startFakeSmtp({
        rejection: { responseCode, message },
      });
      onTestFinished(smtp.close);
      const app = await buildTestApp({ mail: smtp.config });

      expectError(
        await requestCode(app, 'ann@example.invalid'),
        502,
        'upstream_failed',
      );
    },
  );

  it.each(['', '?requireTLS=false', '?ignoreTLS=true'])(
    'refuses a server without STARTTLS at smtp://mail.example.com%s',
    async query => {
      // The fake, which offers no STARTTLS, replaces the remote host.
      const smtpUrl = new URL(enforceTls(`smtp://mail.example.com${query}`));
      smtpUrl.host = new URL(fakes.config.mail.smtpUrl).host;
      const app = await buildTestApp({
        mail: { ...fakes.config.mail, smtpUrl: smtpUrl.href },
      });

      expectError(await requestCode(app), 502, 'upstream_failed');
    },
  );
});
