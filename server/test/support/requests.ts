import { stringify, type ParsedUrlQueryInput as Query } from 'node:querystring';
import type { LightMyRequestResponse } from 'fastify';
import { expect } from 'vitest';
import type { ErrorCode } from '../../src/errors.js';
import { offsetCoordinates } from '../../src/geo.js';
import type { App } from '../../src/routes/types.js';
import type { Session } from '../../src/schemas/auth.schemas.js';
import type { Entitlement } from '../../src/schemas/billing.schemas.js';

export const ORIGIN = { lat: 35.6812, lng: 139.7671 };
export const DESTINATION = offsetCoordinates(ORIGIN, 300, 400);
export const EMAIL = 'ann@example.com';
export const OTHER_EMAIL = 'other@example.com';

function sendGet(app: App, path: string, query: Query) {
  return app.inject().get(`${path}?${stringify(query)}`);
}

export function requestPlaces(app: App, query?: Query) {
  return sendGet(app, '/places', {
    ...ORIGIN,
    radius: 800,
    openNow: true,
    ...query,
  });
}

export function requestRoute(app: App, query?: Query) {
  return sendGet(app, '/route', {
    fromLat: ORIGIN.lat,
    fromLng: ORIGIN.lng,
    toLat: DESTINATION.lat,
    toLng: DESTINATION.lng,
    mode: 'walking',
    ...query,
  });
}

export function requestPhoto(app: App, query?: Query) {
  return sendGet(app, '/photo', {
    ref: 'places/a/photos/0',
    maxWidth: 200,
    ...query,
  });
}

export function requestCode(app: App, email = EMAIL, language?: string) {
  return app.inject().post('/auth/email').body({ email, language });
}

export function submitCode(app: App, code: string, email = EMAIL) {
  return app.inject().post('/auth/verify').body({ email, code });
}

/** Returns the headers that a trusted proxy adds for a client at `address`. */
export function getProxyHeaders(address: string) {
  return { 'x-forwarded-for': address };
}

export function getAuthHeaders({ token }: Pick<Session, 'token'>) {
  return { authorization: `Bearer ${token}` };
}

export function requestEntitlement(app: App, session: Pick<Session, 'token'>) {
  return app.inject().get('/entitlement').headers(getAuthHeaders(session));
}

export async function getEntitlement(
  app: App,
  session: Session,
): Promise<Entitlement> {
  return (await requestEntitlement(app, session)).json<Entitlement>();
}

export function submitPurchase(
  app: App,
  session: Pick<Session, 'token'>,
  { store, receipt }: { store: string; receipt: string },
) {
  return app
    .inject()
    .post('/billing/verify')
    .headers(getAuthHeaders(session))
    .body({ store, receipt });
}

export function deleteAccount(app: App, session: Session) {
  return app.inject().delete('/account').headers(getAuthHeaders(session));
}

export function expectError(
  response: LightMyRequestResponse,
  status: number,
  code: ErrorCode,
  field?: string,
): void {
  expect({ status: response.statusCode, ...response.json<object>() }).toEqual({
    status,
    code,
    field,
    message: expect.any(String) as string,
  });
}
