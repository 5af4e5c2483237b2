import {
  appStoreNotificationSchema,
  getEntitlementSchema,
  playStoreNotificationSchema,
  verifyPurchaseSchema,
} from '../schemas/billing.schemas.js';
import { getBearerToken } from './bearer-token.js';
import type { App, RouteDependencies } from './types.js';

export function registerBillingRoutes(
  app: App,
  {
    accountsService,
    billingService,
    entitlementService,
    limitRate,
  }: RouteDependencies,
): void {
  app.get(
    '/entitlement',
    { schema: getEntitlementSchema, onRequest: limitRate('account') },
    async request => {
      const userId = accountsService.authenticateUser(getBearerToken(request));
      return entitlementService.refreshEntitlement(userId);
    },
  );

  app.post(
    '/billing/verify',
    { schema: verifyPurchaseSchema, onRequest: limitRate('verifyPurchase') },
    async request => {
      const userId = accountsService.authenticateUser(getBearerToken(request));
      const { store, receipt } = request.body;
      await billingService.verifyPurchase(userId, store, receipt);
      return entitlementService.getStoredEntitlement(userId);
    },
  );

  app.post(
    '/billing/notifications/app-store',
    {
      schema: appStoreNotificationSchema,
      onRequest: limitRate('notifications'),
    },
    async ({ body }, reply) => {
      await billingService.handleAppStoreNotification(body.signedPayload);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/billing/notifications/play-store',
    {
      schema: playStoreNotificationSchema,
      onRequest: limitRate('notifications'),
    },
    async (request, reply) => {
      await billingService.handlePlayStoreNotification(
        getBearerToken(request),
        request.body.message.data,
      );
      return reply.status(204).send(null);
    },
  );
}
