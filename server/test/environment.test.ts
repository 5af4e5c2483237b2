import { describe, expect, it } from 'vitest';
import { DEFAULT_CONFIG } from '../src/config.js';
import { loadConfig, parseEnvironment } from '../src/environment.js';
import { createProductionEnvironment } from './support/production-environment.js';
import { writeTemporaryFile } from './support/temporary-path.js';

function loadWith(overrides?: NodeJS.ProcessEnv) {
  return loadConfig(
    parseEnvironment({ ...createProductionEnvironment(), ...overrides }),
  );
}

describe('production configuration', () => {
  it('applies the defaults', () => {
    expect(loadWith()).toMatchObject(DEFAULT_CONFIG);
  });

  it("gives the sender's address as the operator's by default", () => {
    expect(
      loadWith({ MAIL_FROM: 'Sign-in <hello@example.com>' }).operator,
    ).toEqual({ name: 'Lunchward', email: 'hello@example.com' });
  });

  it('names every missing variable in one error', () => {
    const names = Object.keys(createProductionEnvironment());

    expect(() => parseEnvironment({})).toThrow(new RegExp(names.join('.*')));
  });

  it('splits a comma-separated list', () => {
    expect(
      loadWith({ TRUSTED_PROXIES: '10.0.0.0/8,::1' }).trustedProxies,
    ).toEqual(['10.0.0.0/8', '::1']);
  });

  it.each([
    ['TRUSTED_PROXIES', 'trustedProxies'],
    ['CORS_ORIGINS', 'corsOrigins'],
  ] as const)('ignores spaces around the items of %s', (name, key) => {
    expect(loadWith({ [name]: '::1, ::2' })[key]).toEqual(['::1', '::2']);
  });

  it.each([
    'smtps://user:p%23ss@mail.example.com',
    'smtp://ann@example.com:password@mail.example.com:587?requireTLS=true',
  ])('accepts the SMTP_URL %s', smtpUrl => {
    expect(loadWith({ SMTP_URL: smtpUrl }).mail.smtpUrl).toBe(smtpUrl);
  });

  it.each([
    ['AUTH_SECRET', 'short'],
    ['SMTP_URL', 'mail.example.com'],
    ['SMTP_URL', 'smtp://'],
    ['SMTP_URL', 'smtp://mail.example.com:port'],
    ['SMTP_URL', 'smtps://user:12#34@mail.example.com'],
    ['OPERATOR_EMAIL', 'example.com'],
    ['MAIL_FROM', 'Lunchward'],
    ['MAIL_FROM', 'a@example.com, b@example.com'],
    ['TRUSTED_PROXIES', 'proxy.example.com'],
    ['UPSTREAM_TIMEOUT_MS', '10000'],
    ['PLAY_SERVICE_ACCOUNT_PATH', 'missing.json'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => loadWith({ [name]: value })).toThrow(name);
  });

  it.each([
    'APP_STORE_PRIVATE_KEY_PATH',
    'APP_STORE_ROOT_CERTIFICATE_PATH',
    'PLAY_SERVICE_ACCOUNT_PATH',
  ])('names %s when its file has other content', name => {
    expect(() => loadWith({ [name]: writeTemporaryFile('{}') })).toThrow(name);
  });
});
