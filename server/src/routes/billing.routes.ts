import { requireUserId } from '../hooks/session.js';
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
  { billingService, entitlementService, limitRate }: RouteDependencies,
): void {
  app.get(
    '/entitlement',
    { schema: getEntitlementSchema, onRequest: limitRate('account') },
    request => entitlementService.refreshEntitlement(requireUserId(request)),
  );

  app.post(
    '/billing/verify',
    { schema: verifyPurchaseSchema, onRequest: limitRate('verifyPurchase') },
    async request => {
      const userId = requireUserId(request);
      const { store, receipt } = request.body;
      await billingService.verifyPurchase(userId, store, receipt);
      return entitlementService.getStoredEntitlement(userId);
    },
  );

  app.post(
    '/billing/notifications/app-store',
    {
      schema: appStoreNotificationSchema,
      config: { session: 'none' },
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
      config: { session: 'none' },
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
