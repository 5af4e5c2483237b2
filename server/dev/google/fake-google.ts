import { setTimeout } from 'node:timers/promises';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  onRequestHookHandler,
  onSendAsyncHookHandler,
} from 'fastify';
import type { App } from '../../src/routes/types.js';
import { generatedCity, type City } from '../city/city.js';
import { renderPlacePhoto } from '../city/place-photo.js';
import { startLoopbackServer } from '../loopback-server.js';
import { applyFieldMask } from './field-mask.js';
import { fromLatLng } from './lat-lng.js';
import { toPlaceRecord } from './place-record.js';
import {
  computeRoutesSchema,
  photoSchema,
  placeDetailsSchema,
  searchNearbySchema,
  searchTextSchema,
} from './request.schemas.js';
import { createRouteRecord } from './route-record.js';
import { hasConflictingTypes, searchNearby, searchText } from './search.js';
import { PLACE_FIELDS, ROUTE_FIELDS, SEARCH_FIELDS } from './valid-names.js';

const API_KEY = 'fake-google-api-key';
const HTTP_STATUSES = { INVALID_ARGUMENT: 400, NOT_FOUND: 404, INTERNAL: 500 };

export const FAILURE_MODES = ['none', 'error', 'timeout'] as const;

export interface FakeGoogleState {
  city: City;
  failureMode: (typeof FAILURE_MODES)[number];
  /** Added to every API call. */
  latencyMs: number;
  /** The number of API calls received. */
  requestCount: number;
}

export function createFakeGoogleState(): FakeGoogleState {
  return {
    city: generatedCity,
    failureMode: 'none',
    latencyMs: 0,
    requestCount: 0,
  };
}

function sendError(
  reply: FastifyReply,
  status: keyof typeof HTTP_STATUSES,
  message: string,
  reason?: string,
) {
  const code = HTTP_STATUSES[status];
  const details = reason && [
    { '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason },
  ];
  return reply.status(code).send({ error: { code, message, status, details } });
}

function sendMasked(reply: FastifyReply, validFields: string[], body: object) {
  const fieldMask = reply.request.headers['x-goog-fieldmask'];
  return typeof fieldMask === 'string' &&
    fieldMask.split(',').every(field => validFields.includes(field))
    ? reply.send(applyFieldMask(body, fieldMask))
    : sendError(
        reply,
        'INVALID_ARGUMENT',
        'X-Goog-FieldMask is missing or names an unknown field',
      );
}

function registerRoutes(app: App, state: FakeGoogleState): void {
  // A timer runs while the fake computes its response, so that this time is part of the latency.
  const latencyTimers = new WeakMap<FastifyRequest, Promise<void>>();
  const onRequest: onRequestHookHandler = (request, reply, done) => {
    state.requestCount++;
    if (request.headers['x-goog-api-key'] !== API_KEY) {
      sendError(
        reply,
        'INVALID_ARGUMENT',
        'API key not valid',
        'API_KEY_INVALID',
      );
    } else if (state.failureMode === 'error') {
      sendError(reply, 'INTERNAL', 'Simulated failure');
    } else if (state.failureMode !== 'timeout') {
      latencyTimers.set(request, setTimeout(state.latencyMs));
      done();
    }
  };
  const onSend: onSendAsyncHookHandler = async request => {
    await latencyTimers.get(request);
  };
  const hooks = { onRequest, onSend };

  app.setErrorHandler<FastifyError>((error, _request, reply) =>
    sendError(
      reply,
      error.validation ? 'INVALID_ARGUMENT' : 'INTERNAL',
      error.message,
    ),
  );

  app.post(
    '/v1/places::searchNearby',
    { schema: searchNearbySchema, ...hooks },
    (request, reply) => {
      if (hasConflictingTypes(request.body)) {
        return sendError(
          reply,
          'INVALID_ARGUMENT',
          'A type is both included and excluded',
        );
      }
      const places = searchNearby(state.city, request.body).map(place =>
        toPlaceRecord(place, request.body.languageCode),
      );
      return sendMasked(reply, SEARCH_FIELDS, { places });
    },
  );

  app.post(
    '/v1/places::searchText',
    { schema: searchTextSchema, ...hooks },
    (request, reply) => {
      const places = searchText(state.city, request.body).map(place =>
        toPlaceRecord(place, request.body.languageCode),
      );
      return sendMasked(reply, SEARCH_FIELDS, { places });
    },
  );

  app.post(
    '/directions/v2::computeRoutes',
    { schema: computeRoutesSchema, ...hooks },
    (request, reply) => {
      const { origin, destination, languageCode } = request.body;
      const route = createRouteRecord(
        fromLatLng(origin.location.latLng),
        fromLatLng(destination.location.latLng),
        languageCode,
      );
      return sendMasked(reply, ROUTE_FIELDS, { routes: [route] });
    },
  );

  app.get(
    '/v1/places/:id',
    { schema: placeDetailsSchema, ...hooks },
    (request, reply) => {
      const place = state.city.findPlace(request.params.id);
      return place
        ? sendMasked(reply, PLACE_FIELDS, toPlaceRecord(place, 'en'))
        : sendError(reply, 'NOT_FOUND', 'Unknown place ID');
    },
  );

  app.get(
    '/v1/places/:id/photos/:index/media',
    { schema: photoSchema, ...hooks },
    ({ params, query }, reply) => {
      const { id, index } = params;
      if (index >= (state.city.findPlace(id)?.photoCount ?? 0)) {
        return sendError(reply, 'INVALID_ARGUMENT', 'Unknown photo name');
      }
      const photoUri = `${app.listeningOrigin}/images/${id}/${index}?maxWidthPx=${query.maxWidthPx}`;
      return query.skipHttpRedirect
        ? { name: `places/${id}/photos/${index}/media`, photoUri }
        : reply.redirect(photoUri);
    },
  );

  // The fake of Google's image host, which takes no API key.
  app.get(
    '/images/:id/:index',
    { schema: photoSchema },
    async ({ params, query }, reply) => {
      const place = state.city.findPlace(params.id);
      return place
        ? reply
            .type('image/jpeg')
            .send(await renderPlacePhoto(place, params.index, query.maxWidthPx))
        : reply.callNotFound();
    },
  );
}

/** Serves `state.city` in the wire format of the Places API (New) and the Routes API. */
export async function startFakeGoogle() {
  const state = createFakeGoogleState();
  const { url, close } = await startLoopbackServer(app =>
    registerRoutes(app, state),
  );
  return {
    state,
    config: { apiKey: API_KEY, placesUrl: url, routesUrl: url },
    close,
  };
}
