import { describe, expect, it } from 'vitest';
import { DEFAULT_CONFIG } from '../src/config.js';
import { loadConfig, parseEnvironment } from '../src/environment.js';
import {
  createProductionEnvironment,
  writeTemporaryFile,
} from './support/production-environment.js';

function loadWith(overrides?: NodeJS.ProcessEnv) {
  return loadConfig(
    parseEnvironment({ ...createProductionEnvironment(), ...overrides }),
  );
}

describe('production configuration', () => {
  it('applies the defaults', () => {
    expect(loadWith()).toMatchObject(DEFAULT_CONFIG);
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
    expect(loadWith({ [name]: 'a, b' })[key]).toEqual(['a', 'b']);
  });

  it.each([
    ['AUTH_SECRET', 'short'],
    ['SMTP_URL', 'mail.example.com'],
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
