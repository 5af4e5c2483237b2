import type { Database } from 'better-sqlite3';
import type { FastifyBaseLogger } from 'fastify';
import { createPhotosClient } from '../clients/google-maps/photos.client.js';
import { createPlacesClient } from '../clients/google-maps/places.client.js';
import { createRoutesClient } from '../clients/google-maps/routes.client.js';
import { createMailClient } from '../clients/mail.client.js';
import { createAppStoreClient } from '../clients/stores/app-store.client.js';
import { createPlayStoreClient } from '../clients/stores/play-store.client.js';
import type { Config } from '../config.js';
import { createCountersRepository } from '../db/repositories/counters.repository.js';
import { createEmailCodesRepository } from '../db/repositories/email-codes.repository.js';
import { createHealthRepository } from '../db/repositories/health.repository.js';
import { createSessionsRepository } from '../db/repositories/sessions.repository.js';
import { createSubscriptionsRepository } from '../db/repositories/subscriptions.repository.js';
import { createUsersRepository } from '../db/repositories/users.repository.js';
import { createAccountsService } from './accounts.service.js';
import { createBillingService } from './billing.service.js';
import { createBudgetService } from './budget.service.js';
import { createDirectionsService } from './directions.service.js';
import { createEmailCodesService } from './email-codes.service.js';
import { createEntitlementService } from './entitlement.service.js';
import { createHealthService } from './health.service.js';
import { createKeyedHash } from './keyed-hash.js';
import { createPhotosService } from './photos.service.js';
import { createPlacesService } from './places.service.js';

export type Services = ReturnType<typeof createServices>;

export function createServices(
  config: Config,
  database: Database,
  log: FastifyBaseLogger,
) {
  const { apiKey, placesUrl, routesUrl } = config.googleMaps;
  const timeoutMs = config.upstreamTimeoutMs;
  const computeHash = createKeyedHash(config.authSecret);

  const counters = createCountersRepository(database);
  const subscriptions = createSubscriptionsRepository(database);
  const users = createUsersRepository(database);

  const accountsService = createAccountsService(
    users,
    createSessionsRepository(database),
  );
  const budgetService = createBudgetService(
    counters,
    config.dailyBudgets,
    computeHash,
  );
  const billingService = createBillingService({
    subscriptions,
    users,
    storeClients: {
      app_store: createAppStoreClient(config.appStore),
      play_store: createPlayStoreClient(config.playStore, timeoutMs),
    },
    timeoutMs,
  });

  return {
    accountsService,
    billingService,
    entitlementService: createEntitlementService(
      subscriptions,
      billingService,
      log,
    ),
    healthService: createHealthService(createHealthRepository(database)),
    emailCodesService: createEmailCodesService({
      codes: createEmailCodesRepository(database),
      counters,
      mailClient: createMailClient(config.mail, timeoutMs),
      computeHash,
      limits: config.codeLimits,
    }),
    placesService: createPlacesService(
      createPlacesClient(placesUrl, apiKey),
      budgetService,
    ),
    directionsService: createDirectionsService(
      createRoutesClient(routesUrl, apiKey),
      budgetService,
    ),
    photosService: createPhotosService(
      createPhotosClient(placesUrl, apiKey),
      budgetService,
    ),
  };
}
