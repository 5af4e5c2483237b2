import Type from 'typebox';
import { ApiError } from '../src/errors.js';
import type { App } from '../src/routes/types.js';
import { StoreSchema } from '../src/schemas/billing.schemas.js';
import type { Fakes } from './fakes.js';
import { FAILURE_MODES } from './google/fake-google.js';
import {
  FAKE_STATES,
  isCurrent,
  type FakeSubscription,
} from './stores/subscription-repository.js';

const config = { session: 'none' } as const;
const storeAccountId = Type.String({ minLength: 1 });

const latestMailSchema = {
  querystring: Type.Object({ email: Type.Optional(Type.String()) }),
};
const buySchema = {
  body: Type.Object({
    store: StoreSchema,
    storeAccountId,
    accountToken: Type.String({ format: 'uuid' }),
  }),
};
const listPurchasesSchema = { querystring: Type.Object({ storeAccountId }) };
const changeStateSchema = {
  body: Type.Object({
    storeAccountId,
    state: Type.Enum(FAKE_STATES),
  }),
};
const setFailureSchema = {
  body: Type.Object({ mode: Type.Enum(FAILURE_MODES) }),
};

/** Adds the routes by which the simulator panel and the app's fake billing control `fakes`. */
export function registerDevRoutes(app: App, fakes: Fakes): void {
  const { google, subscriptions, stores } = fakes;

  async function toPurchase(subscription: FakeSubscription) {
    const { store, transactionId } = subscription;
    return {
      store,
      transactionId,
      receipt: await stores[store].createReceipt(subscription),
    };
  }

  app.get(
    '/dev/mail/latest',
    { schema: latestMailSchema, config },
    ({ query }) => {
      const mail = fakes.findLatestMail(
        query.email?.toLowerCase() || undefined,
      );
      return mail ? { email: mail.email, code: mail.code } : null;
    },
  );

  app.post('/dev/store/purchases', { schema: buySchema, config }, ({ body }) =>
    toPurchase(subscriptions.sellSubscription(body)),
  );

  app.get(
    '/dev/store/purchases',
    { schema: listPurchasesSchema, config },
    ({ query }) =>
      Promise.all(
        subscriptions
          .listSubscriptions(query.storeAccountId)
          .filter(isCurrent)
          .map(toPurchase),
      ),
  );

  app.put(
    '/dev/store/subscription',
    { schema: changeStateSchema, config },
    async ({ body }, reply) => {
      const latest = subscriptions
        .listSubscriptions(body.storeAccountId)
        .at(-1);
      if (!latest) {
        throw new ApiError(
          'not_found',
          'storeAccountId has bought no subscription',
        );
      }
      const changed = subscriptions.changeState(latest, body.state);
      const { statusCode } = await app.inject(
        await stores[changed.store].createNotification(changed),
      );
      if (statusCode !== 204) {
        throw new Error(
          `The notification endpoint returned status ${statusCode}`,
        );
      }
      return reply.status(204).send();
    },
  );

  app.get('/dev/google/failure', { config }, () => ({
    mode: google.failureMode,
  }));

  app.put(
    '/dev/google/failure',
    { schema: setFailureSchema, config },
    ({ body }, reply) => {
      google.failureMode = body.mode;
      reply.status(204).send();
    },
  );
}
