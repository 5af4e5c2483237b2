import { buildApp } from '../src/app.js';
import {
  DEFAULT_CONFIG,
  GOOGLE_MAPS_URLS,
  type Config,
} from '../src/config.js';
import type { App } from '../src/routes/types.js';
import { registerDevRoutes } from './dev.routes.js';
import type { CodeMail } from './fake-smtp.js';
import { RAISED_LIMITS, startFakes } from './fakes.js';

const LOCAL_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface DevOptions {
  databasePath: string;
  logLevel: string;
  /** `production` applies the default rate limits and budgets. */
  limits?: 'raised' | 'production';
  /** Selects the real Google instead of the fake. */
  googleMapsApiKey?: string;
  /** Delays each call to the fake Google. */
  fakeGoogleLatencyMs?: number;
  onMail?: (mail: CodeMail) => void;
}

/** Builds the real app on fake upstream services, which stop when the app closes. */
export async function buildDevApp({
  databasePath,
  logLevel,
  limits = 'raised',
  googleMapsApiKey,
  fakeGoogleLatencyMs = 0,
  onMail,
}: DevOptions): Promise<App> {
  const subscriptionsPath =
    databasePath === ':memory:'
      ? undefined
      : `${databasePath}.subscriptions.json`;
  const fakes = await startFakes({ subscriptionsPath, onMail });
  fakes.google.latencyMs = fakeGoogleLatencyMs;

  const config: Config = {
    ...fakes.config,
    ...(limits === 'raised' && RAISED_LIMITS),
    databasePath,
    corsOrigins: [LOCAL_ORIGIN],
  };
  if (googleMapsApiKey) {
    config.googleMaps = { apiKey: googleMapsApiKey, ...GOOGLE_MAPS_URLS };
    config.dailyBudgets = DEFAULT_CONFIG.dailyBudgets;
  }

  const app = await buildApp(config, { level: logLevel });
  registerDevRoutes(app, fakes);
  app.addHook('onClose', fakes.close);
  return app;
}
