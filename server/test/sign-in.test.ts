import { describe, expect, it } from 'vitest';
import type { App } from '../src/routes/types.js';
import type { ErrorResponse } from '../src/schemas/common.schemas.js';
import { MINUTE_MS, SECOND_MS } from '../src/time.js';
import {
  getWrongCode,
  receiveCode,
  setUpAccount,
  signIn,
} from './support/accounts.js';
import {
  EMAIL,
  expectError,
  getProxyHeaders,
  OTHER_EMAIL,
  requestCode,
  submitCode,
} from './support/requests.js';
import { advanceClock, buildTestApp, fakes } from './support/test-app.js';

async function setUpCode() {
  const app = await buildTestApp();
  const code = await receiveCode(app);
  return { app, code, wrongCode: getWrongCode(code) };
}

function submitConcurrently(
  app: App,
  code: string,
  count: number,
  headers = {},
) {
  return Promise.all(
    Array.from({ length: count }, () => submitCode(app, code).headers(headers)),
  );
}

describe('POST /auth/email', () => {
  it.each([
    ['en', 'sign-in code'],
    ['ja', 'サインインコード'],
  ])('mails the code in language %s', async (language, phrase) => {
    await requestCode(await buildTestApp(), EMAIL, language);

    const mail = fakes.findLatestMail(EMAIL);
    expect(mail?.message.subject).toContain(phrase);
    expect(mail?.message.html).toContain(`>${mail?.code}<`);
  });

  it('responds the same whether or not the account exists', async () => {
    const { app } = await setUpAccount();
    advanceClock(MINUTE_MS);

    expect((await requestCode(app, EMAIL)).json()).toEqual({
      resendAfterS: 30,
    });
    expect((await requestCode(app, OTHER_EMAIL)).json()).toEqual({
      resendAfterS: 30,
    });
  });

  it.each([
    '',
    'ann',
    'ann@example',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses invalid address %#', async email => {
    expectError(
      await requestCode(await buildTestApp(), email),
      400,
      'invalid_request',
      'email',
    );
  });

  it('refuses to resend within 30 s with Retry-After', async () => {
    const { app } = await setUpCode();
    advanceClock(29 * SECOND_MS);

    const response = await requestCode(app);

    expectError(response, 429, 'rate_limited');
    expect(response.headers['retry-after']).toBe('1');
  });

  it('sends one address at most 10 codes a day for one network', async () => {
    const app = await buildTestApp();
    for (let count = 0; count < 10; count++) {
      await receiveCode(app);
      advanceClock(30 * SECOND_MS);
    }

    expectError(await requestCode(app), 429, 'rate_limited');
  });
});

describe('POST /auth/verify', () => {
  it.each([' Ann@Example.com ', 'ａｎｎ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
    'accepts the address typed as %j',
    async email => {
      const { app, code } = await setUpCode();

      expect((await submitCode(app, code, email)).json()).toMatchObject({
        email: EMAIL,
      });
    },
  );

  it.each([
    ['a space', (code: string) => `${code.slice(0, 3)} ${code.slice(3)}`],
    [
      'full-width digits',
      (code: string) =>
        code.replaceAll(/\d/g, digit =>
          '０１２３４５６７８９'.charAt(Number(digit)),
        ),
    ],
  ])('accepts a code with %s', async (_format, formatCode) => {
    const { app, code } = await setUpCode();

    expect((await submitCode(app, formatCode(code))).statusCode).toBe(200);
  });

  it('names the field when the code is not 6 digits', async () => {
    expectError(
      await submitCode(await buildTestApp(), '12345'),
      400,
      'invalid_request',
      'code',
    );
  });

  it('accepts the code on the fifth attempt', async () => {
    const { app, code, wrongCode } = await setUpCode();
    await submitConcurrently(app, wrongCode, 4);

    expect((await submitCode(app, code)).statusCode).toBe(200);
  });

  it('refuses the code on the sixth attempt', async () => {
    const { app, code, wrongCode } = await setUpCode();
    await submitConcurrently(app, wrongCode, 5);

    expectError(await submitCode(app, code), 400, 'code_attempts_exceeded');
  });

  it('reports code_incorrect only while attempts remain', async () => {
    const { app, wrongCode } = await setUpCode();

    const responses = await submitConcurrently(app, wrongCode, 20);

    const codes = responses.map(
      response => response.json<ErrorResponse>().code,
    );
    expect(codes.filter(code => code === 'code_incorrect')).toHaveLength(4);
  });

  it('accepts a code once under concurrent requests', async () => {
    const { app, code } = await setUpCode();

    const responses = await submitConcurrently(app, code, 3);

    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  it('accepts a code just under 10 minutes old', async () => {
    const { app, code } = await setUpCode();
    advanceClock(10 * MINUTE_MS - 1);

    expect((await submitCode(app, code)).statusCode).toBe(200);
  });

  it('refuses a code that is 10 minutes old', async () => {
    const { app, code } = await setUpCode();
    advanceClock(10 * MINUTE_MS);

    expectError(await submitCode(app, code), 400, 'code_expired');
  });

  it("refuses another address's code", async () => {
    const { app, code } = await setUpCode();

    expectError(await submitCode(app, code, OTHER_EMAIL), 400, 'code_expired');
  });

  it('accepts a resent code after the attempts were used', async () => {
    const { app, wrongCode } = await setUpCode();
    await submitConcurrently(app, wrongCode, 5);
    advanceClock(MINUTE_MS);

    const response = await submitCode(app, await receiveCode(app));

    expect(response.statusCode).toBe(200);
  });
});

describe('requests from another network', () => {
  const headers = getProxyHeaders('192.0.2.1');

  /** Requests codes and guesses until a limit applies. Returns how many guesses were compared. */
  async function exhaustGuesses(app: App, address: string): Promise<number> {
    const proxyHeaders = getProxyHeaders(address);
    let guessCount = 0;
    while ((await requestCode(app).headers(proxyHeaders)).statusCode === 200) {
      const wrongCode = getWrongCode(fakes.findLatestMail()?.code);
      const responses = await submitConcurrently(
        app,
        wrongCode,
        5,
        proxyHeaders,
      );
      const comparedCount = responses.filter(
        ({ statusCode }) => statusCode === 400,
      ).length;
      if (comparedCount === 0) {
        break;
      }
      guessCount += comparedCount;
      advanceClock(30 * SECOND_MS);
    }
    return guessCount;
  }

  it('can submit the code, since a phone may change network', async () => {
    const { app, code } = await setUpCode();

    expect((await submitCode(app, code).headers(headers)).statusCode).toBe(200);
  });

  it('do not replace the code', async () => {
    const { app, code } = await setUpCode();
    advanceClock(MINUTE_MS);

    await requestCode(app).headers(headers);

    expect((await submitCode(app, code)).statusCode).toBe(200);
  });

  it("do not use the owner's attempts", async () => {
    const { app, code, wrongCode } = await setUpCode();

    await submitConcurrently(app, wrongCode, 10, headers);

    expect((await submitCode(app, code)).statusCode).toBe(200);
  });

  it("do not exhaust the address's mails", async () => {
    const app = await buildTestApp();
    for (let count = 0; count < 40; count++) {
      advanceClock(30 * SECOND_MS);
      await requestCode(app).headers(headers);
    }

    expect(await signIn(app)).toMatchObject({ email: EMAIL });
  });

  it("do not exhaust the address's guesses", async () => {
    const app = await buildTestApp();

    await exhaustGuesses(app, '192.0.2.1');

    expect(await signIn(app)).toMatchObject({ email: EMAIL });
  });

  it('get 90 guesses a day, however many networks they use', async () => {
    const app = await buildTestApp();
    const guessCounts: number[] = [];

    for (const host of [1, 2, 3, 4, 5]) {
      guessCounts.push(await exhaustGuesses(app, `192.0.2.${host}`));
    }

    expect(guessCounts).toEqual([25, 25, 25, 15, 0]);
  });
});
