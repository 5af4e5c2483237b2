import { DEFAULT_CONFIG, type Config } from '../src/config.js';
import { startFakeSmtp, type CodeMail } from './fake-smtp.js';
import { startFakeGoogle } from './google/fake-google.js';
import { startFakeAppStore } from './stores/fake-app-store.js';
import { startFakePlayStore } from './stores/fake-play-store.js';
import { openSubscriptionRepository } from './stores/subscription-repository.js';

/** Limits that test suites and benchmarks running from one address do not reach. */
export const RAISED_LIMITS = {
  ipLimitMultiplier: 1e6,
  codeLimits: {
    mailsPerResendInterval: 1e6,
    mails: { perNetwork: 1e6, total: 1e6 },
    guesses: { perNetwork: 1e6, total: 1e6 },
  },
  dailyBudgets: { searches: 1e9, routes: 1e9, photos: 1e9 },
} satisfies Partial<Config>;

interface FakesOptions {
  subscriptionsPath?: string;
  onMail?: (mail: CodeMail) => void;
}

export type Fakes = Awaited<ReturnType<typeof startFakes>>;

/** Starts a fake of every upstream service. `config` points the real clients at them. */
export async function startFakes({
  subscriptionsPath,
  onMail,
}: FakesOptions = {}) {
  const subscriptions = openSubscriptionRepository(subscriptionsPath);
  const servers = await Promise.all([
    startFakeGoogle(),
    startFakeSmtp({ onMail }),
    startFakeAppStore(subscriptions),
    startFakePlayStore(subscriptions),
  ]);
  const [google, smtp, appStore, playStore] = servers;

  const config: Config = {
    ...DEFAULT_CONFIG,
    operator: { name: 'Lunchward', email: 'support@lunchward.example' },
    databasePath: ':memory:',
    authSecret: 'development-secret',
    googleMaps: google.config,
    mail: smtp.config,
    appStore: appStore.config,
    playStore: playStore.config,
  };

  return {
    config,
    google: google.state,
    findLatestMail: smtp.findLatestMail,
    subscriptions,
    stores: { app_store: appStore, play_store: playStore },
    close: () => Promise.all(servers.map(server => server.close())),
  };
}
