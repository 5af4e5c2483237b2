import type { AppStoreConfig } from './clients/stores/app-store.client.js';
import type { PlayStoreConfig } from './clients/stores/play-store.client.js';
import type { MailConfig } from './clients/mail.client.js';
import type { DailyBudgets } from './services/budget.service.js';
import type { CodeLimits } from './services/email-codes.service.js';

/** Who runs the service, as the public pages name them. */
export interface Operator {
  name: string;
  email: string;
}

export interface Config {
  operator: Operator;
  databasePath: string;
  /** HMAC key for emailed codes and for the addresses in rate limit counters. */
  authSecret: string;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  corsOrigins: (string | RegExp)[];
  /** Deadline for all the upstream calls of one request. */
  upstreamTimeoutMs: number;
  ipLimitMultiplier: number;
  codeLimits: CodeLimits;
  dailyBudgets: DailyBudgets;
  googleMaps: { apiKey: string; placesUrl: string; routesUrl: string };
  mail: MailConfig;
  appStore: AppStoreConfig;
  playStore: PlayStoreConfig;
}

export const DEFAULT_CONFIG = {
  // The TLS proxy usually runs on the same host.
  trustedProxies: ['loopback'],
  corsOrigins: [],
  // The app's own timeout is 10 s.
  upstreamTimeoutMs: 7000,
  ipLimitMultiplier: 1,
  codeLimits: {
    mailsPerResendInterval: 1,
    mails: { perNetwork: 10, total: 30 },
    // Any 24 hours overlap two windows: 180 guesses at a million codes, or 1 in 5,555.
    guesses: { perNetwork: 25, total: 90 },
  },
  dailyBudgets: { searches: 3000, routes: 3000, photos: 8000 },
} satisfies Partial<Config>;

export const APPLICATION_ID = 'app.lunchward';
export const PRODUCT_ID = 'app.lunchward.premium.monthly';

export const GOOGLE_MAPS_URLS = {
  placesUrl: 'https://places.googleapis.com',
  routesUrl: 'https://routes.googleapis.com',
};
