import { describe, expect, it } from 'vitest';
import type { App } from '../src/routes/types.js';
import { MINUTE_MS } from '../src/time.js';
import { getWrongCode, receiveCode, setUpAccount } from './support/accounts.js';
import {
  EMAIL,
  expectError,
  OTHER_EMAIL,
  requestEntitlement,
  submitCode,
} from './support/requests.js';
import { advanceClock, buildTestApp, fakes } from './support/test-app.js';

function submitForm(app: App, path: string, fields: Record<string, string>) {
  return app
    .inject()
    .post(path)
    .headers({ 'content-type': 'application/x-www-form-urlencoded' })
    .body(new URLSearchParams(fields).toString());
}

async function receiveDeletionCode(app: App, email = EMAIL): Promise<string> {
  advanceClock(MINUTE_MS);
  await submitForm(app, '/delete-account', { email });
  return fakes.findLatestMail(email)?.code ?? '';
}

function confirmDeletion(app: App, code: string, email = EMAIL) {
  return submitForm(app, '/confirm-deletion', { email, code });
}

describe('the public pages', () => {
  it.each([
    ['/privacy', '', 'Privacy policy'],
    ['/privacy', 'fr, ja-JP;q=0.9, en;q=0.8', 'プライバシーポリシー'],
    ['/terms?language=en', 'ja', 'Terms of use'],
    ['/terms?language=fr', 'ja', '利用規約'],
    ['/delete-account', 'fr', 'Delete your account'],
    ['/delete-account?language=ja', 'en', 'アカウントの削除'],
  ])(
    'serve %s with Accept-Language %j as "%s"',
    async (url, acceptLanguage, title) => {
      const app = await buildTestApp();

      const { body } = await app.inject({
        url,
        headers: { 'accept-language': acceptLanguage },
      });

      expect(body).toContain(`<h1>${title}</h1>`);
    },
  );

  it.each(['/privacy', '/terms'])(
    'name the operator in %s, escaped',
    async url => {
      const app = await buildTestApp({
        operator: { name: 'Salt & Pepper', email: EMAIL },
      });

      expect((await app.inject(url)).body).toContain('Salt &#38; Pepper');
    },
  );

  it.each(['en', 'ja'])(
    "link to Google's terms and privacy policy in language %s",
    async language => {
      const app = await buildTestApp();

      const { body } = await app.inject(`/terms?language=${language}`);

      expect(body.match(/https:[^"]*google[^"]*/g)).toEqual([
        'https://maps.google.com/help/terms_maps/',
        'https://policies.google.com/privacy',
      ]);
    },
  );
});

describe('the deletion page', () => {
  it('deletes the account once the emailed code is entered', async () => {
    const { app, session } = await setUpAccount();

    await confirmDeletion(app, await receiveDeletionCode(app));

    expectError(await requestEntitlement(app, session), 401, 'unauthorized');
  });

  it('says in the mail that the code deletes the account', async () => {
    await receiveDeletionCode(await buildTestApp());

    expect(fakes.findLatestMail(EMAIL)?.message.subject).toContain(
      'delete your Lunchward account',
    );
  });

  it('keeps the account when a sign-in code is entered', async () => {
    const { app, session } = await setUpAccount();
    advanceClock(MINUTE_MS);

    await confirmDeletion(app, await receiveCode(app));

    expect((await requestEntitlement(app, session)).statusCode).toBe(200);
  });

  it('sends a code that does not sign in', async () => {
    const app = await buildTestApp();

    expectError(
      await submitCode(app, await receiveDeletionCode(app)),
      400,
      'code_expired',
    );
  });

  it('says that a verified address has no account', async () => {
    const app = await buildTestApp();

    const { body } = await confirmDeletion(
      app,
      await receiveDeletionCode(app, OTHER_EMAIL),
      OTHER_EMAIL,
    );

    expect(body).toContain(`No Lunchward account uses ${OTHER_EMAIL}`);
  });

  it('shows an error at the code field after a wrong code', async () => {
    const app = await buildTestApp();
    const code = await receiveDeletionCode(app);

    const { body } = await confirmDeletion(app, getWrongCode(code));

    expect(body).toMatch(/name="code".*That code isn’t right/s);
  });

  it('keeps the code field when a resend is refused', async () => {
    const app = await buildTestApp();
    await receiveDeletionCode(app);

    const { body } = await submitForm(app, '/delete-account', {
      email: EMAIL,
      code: '',
    });

    expect(body).toMatch(/name="code".*Too many tries/s);
  });

  it('shows a malformed address again, escaped, with an error', async () => {
    const { body } = await submitForm(await buildTestApp(), '/delete-account', {
      email: '"><b>',
    });

    expect(body).toMatch(
      /value="&#34;&#62;&#60;b&#62;".*Check the email address/s,
    );
  });
});
