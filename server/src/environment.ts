import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import proxyAddr from '@fastify/proxy-addr';
import { envSchema } from 'env-schema';
import addressparser from 'nodemailer/lib/addressparser';
import Type, { type Static } from 'typebox';
import Value from 'typebox/value';
import {
  APPLICATION_ID,
  DEFAULT_CONFIG,
  GOOGLE_MAPS_URLS,
  PRODUCT_ID,
  type Config,
} from './config.js';

const EMAIL_PATTERN = /^[^@\s]+@[^@\s]+$/;

const RequiredString = Type.String({ minLength: 1 });
const defineList = (defaultItems: string[]) =>
  Type.Unsafe<string[]>(
    Type.String({ separator: ',', default: defaultItems.join() }),
  );
const { dailyBudgets, ipLimitMultiplier, trustedProxies, upstreamTimeoutMs } =
  DEFAULT_CONFIG;

export const LISTEN_VARIABLES = {
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 4000 }),
};

const EnvironmentSchema = Type.Object({
  ...LISTEN_VARIABLES,
  LOG_LEVEL: Type.Enum(['error', 'warn', 'info'], { default: 'info' }),
  DATABASE_PATH: RequiredString,
  AUTH_SECRET: Type.String({ minLength: 32 }),
  TRUSTED_PROXIES: defineList(trustedProxies),
  CORS_ORIGINS: defineList([]),
  UPSTREAM_TIMEOUT_MS: Type.Integer({
    minimum: 1000,
    maximum: 9000,
    default: upstreamTimeoutMs,
  }),
  IP_LIMIT_MULTIPLIER: Type.Number({
    minimum: 0.1,
    default: ipLimitMultiplier,
  }),
  DAILY_SEARCH_BUDGET: Type.Integer({
    minimum: 0,
    default: dailyBudgets.searches,
  }),
  DAILY_ROUTE_BUDGET: Type.Integer({
    minimum: 0,
    default: dailyBudgets.routes,
  }),
  DAILY_PHOTO_BUDGET: Type.Integer({
    minimum: 0,
    default: dailyBudgets.photos,
  }),
  GOOGLE_MAPS_API_KEY: RequiredString,
  SMTP_URL: RequiredString,
  MAIL_FROM: RequiredString,
  OPERATOR_NAME: Type.String({ minLength: 1, default: 'Lunchward' }),
  OPERATOR_EMAIL: Type.Optional(Type.String({ pattern: EMAIL_PATTERN.source })),
  APP_STORE_ISSUER_ID: RequiredString,
  APP_STORE_KEY_ID: RequiredString,
  APP_STORE_PRIVATE_KEY_PATH: RequiredString,
  APP_STORE_ROOT_CERTIFICATE_PATH: RequiredString,
  PLAY_SERVICE_ACCOUNT_PATH: RequiredString,
  PLAY_PUSH_AUDIENCE: RequiredString,
  PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: RequiredString,
});
export type Environment = Static<typeof EnvironmentSchema>;

const ServiceAccountFileSchema = Type.Object({
  client_email: RequiredString,
  private_key: RequiredString,
  token_uri: RequiredString,
});

/** Applies defaults and throws one error that names every missing or invalid variable. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return envSchema<Environment>({
    schema: EnvironmentSchema,
    data: { ...variables },
    env: false,
  });
}

function loadFile<Content>(
  environment: Environment,
  variable: keyof Environment & `${string}_PATH`,
  parse: (bytes: Buffer) => Content,
): Content {
  const path = environment[variable];
  try {
    return parse(readFileSync(path));
  } catch {
    // The cause is omitted because a parse error can quote the key in the file.
    throw new Error(
      `${variable} must be a readable file of the expected format: ${path}`,
    );
  }
}

function parseSmtpUrl(value: string): string {
  // An unescaped "/", "?" or "#" in the password would end the host early.
  if (
    !/^smtps?:\/\/[^/?#]+\/?(\?[^#@]*)?$/.test(value) ||
    !URL.canParse(value)
  ) {
    // The value is omitted because it holds the password.
    throw new Error(
      'SMTP_URL must be an smtp:// or smtps:// URL with a percent-encoded user and password',
    );
  }
  return value;
}

function parseSenderAddress(value: string): string {
  const [{ address = '' } = {}, ...others] = addressparser(value);
  if (!EMAIL_PATTERN.test(address) || others.length > 0) {
    throw new Error(`MAIL_FROM must hold one email address: ${value}`);
  }
  return address;
}

function parseTrustedProxies(items: string[]): string[] {
  const proxies = items.map(item => item.trim());
  try {
    proxyAddr.compile(proxies);
  } catch {
    throw new Error(
      `TRUSTED_PROXIES must list IP addresses or CIDR ranges: ${items.join()}`,
    );
  }
  return proxies;
}

export function loadConfig(environment: Environment): Config {
  const senderAddress = parseSenderAddress(environment.MAIL_FROM);
  return {
    operator: {
      name: environment.OPERATOR_NAME,
      email: environment.OPERATOR_EMAIL ?? senderAddress,
    },
    databasePath: environment.DATABASE_PATH,
    authSecret: environment.AUTH_SECRET,
    trustedProxies: parseTrustedProxies(environment.TRUSTED_PROXIES),
    corsOrigins: environment.CORS_ORIGINS.map(origin => origin.trim()),
    upstreamTimeoutMs: environment.UPSTREAM_TIMEOUT_MS,
    ipLimitMultiplier: environment.IP_LIMIT_MULTIPLIER,
    codeLimits: DEFAULT_CONFIG.codeLimits,
    dailyBudgets: {
      searches: environment.DAILY_SEARCH_BUDGET,
      routes: environment.DAILY_ROUTE_BUDGET,
      photos: environment.DAILY_PHOTO_BUDGET,
    },
    googleMaps: {
      apiKey: environment.GOOGLE_MAPS_API_KEY,
      ...GOOGLE_MAPS_URLS,
    },
    mail: {
      smtpUrl: parseSmtpUrl(environment.SMTP_URL),
      from: environment.MAIL_FROM,
    },
    appStore: {
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      bundleId: APPLICATION_ID,
      productId: PRODUCT_ID,
      issuerId: environment.APP_STORE_ISSUER_ID,
      keyId: environment.APP_STORE_KEY_ID,
      privateKey: loadFile(
        environment,
        'APP_STORE_PRIVATE_KEY_PATH',
        createPrivateKey,
      ),
      rootCertificate: loadFile(
        environment,
        'APP_STORE_ROOT_CERTIFICATE_PATH',
        bytes => new X509Certificate(bytes),
      ),
    },
    playStore: {
      apiUrl: 'https://androidpublisher.googleapis.com',
      certificatesUrl: 'https://www.googleapis.com/oauth2/v1/certs',
      packageName: APPLICATION_ID,
      productId: PRODUCT_ID,
      serviceAccount: loadFile(
        environment,
        'PLAY_SERVICE_ACCOUNT_PATH',
        bytes =>
          Value.Parse(ServiceAccountFileSchema, JSON.parse(bytes.toString())),
      ),
      pushAudience: environment.PLAY_PUSH_AUDIENCE,
      pushServiceAccountEmail: environment.PLAY_PUSH_SERVICE_ACCOUNT_EMAIL,
    },
  };
}
