import Type, { type Static } from 'typebox';
import {
  defineComponent,
  describeErrors,
  NoContentSchema,
  UPSTREAM_CALL_ERRORS,
} from './common.schemas.js';

export const StoreSchema = Type.Enum(['app_store', 'play_store'], {
  type: 'string',
});
export type Store = Static<typeof StoreSchema>;

const defineNullableDateTime = (description: string) =>
  Type.Unsafe<string | null>({
    type: ['string', 'null'],
    format: 'date-time',
    description,
  });

export const EntitlementComponent = defineComponent(
  'Entitlement',
  Type.Object({
    userId: Type.String({ format: 'uuid' }),
    status: Type.Enum(['none', 'active', 'past_due', 'canceled'], {
      type: 'string',
    }),
    currentPeriodEnd: defineNullableDateTime('The end of the paid period.'),
    premiumUntil: Type.Optional(
      defineNullableDateTime(
        'Premium holds until this instant unless a later response changes it. Null if the user is not premium now.',
      ),
    ),
    willRenew: Type.Optional(
      Type.Boolean({
        description: 'Whether the store will try to charge for another period.',
      }),
    ),
  }),
);
export type Entitlement = Static<typeof EntitlementComponent.ref>;
export type EntitlementStatus = Entitlement['status'];

export const getEntitlementSchema = {
  operationId: 'getEntitlement',
  summary: "Read the account's premium status",
  response: {
    200: EntitlementComponent.ref,
    ...describeErrors('unauthorized', 'rate_limited'),
  },
};

export const verifyPurchaseSchema = {
  operationId: 'verifyPurchase',
  summary: 'Bind a store subscription to the account; idempotent',
  body: Type.Object({
    store: StoreSchema,
    receipt: Type.String({
      minLength: 1,
      maxLength: 16_384,
      description: 'A signed StoreKit transaction or a Play purchase token.',
    }),
  }),
  response: {
    200: EntitlementComponent.ref,
    ...describeErrors(
      ...UPSTREAM_CALL_ERRORS,
      'invalid_receipt',
      'unauthorized',
      'subscription_bound_to_other_account',
    ),
  },
};

const notificationResponses = {
  204: NoContentSchema,
  ...describeErrors(...UPSTREAM_CALL_ERRORS, 'unauthorized'),
};

export const appStoreNotificationSchema = {
  operationId: 'receiveAppStoreNotification',
  summary: 'Receive an App Store Server Notification (version 2)',
  body: Type.Object({ signedPayload: Type.String() }),
  response: notificationResponses,
};

export const playStoreNotificationSchema = {
  operationId: 'receivePlayStoreNotification',
  summary: 'Receive a Google Play real-time developer notification',
  security: [{ pubSubToken: [] }],
  body: Type.Object({ message: Type.Object({ data: Type.String() }) }),
  response: notificationResponses,
};
