import type { FastifyRequest, RouteHandlerMethod } from 'fastify';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFixedCity } from '../dev/city/city.js';
import { expectError, requestPhoto } from './support/requests.js';
import { buildAppWithGoogleStub, startStub } from './support/stubs.js';
import { buildTestApp, fakes } from './support/test-app.js';
import { buildPlace } from './support/places.js';

async function buildAppWithPhotoHost(handler: RouteHandlerMethod) {
  const photoUri = await startStub(handler);
  return buildAppWithGoogleStub(() => ({ photoUri }));
}

beforeEach(() => {
  fakes.google.city = createFixedCity([buildPlace('a', { photoCount: 10 })]);
});

describe('GET /places/{placeId}/photos', () => {
  it('returns the first five photos with their credits', async () => {
    const app = await buildTestApp();

    const response = await app.inject('/places/a/photos');

    expect(response.json()).toMatchObject(
      [0, 1, 2, 3, 4].map(index => ({
        ref: `places/a/photos/${index}`,
        credits: [{ name: 'Sample illustration' }],
      })),
    );
  });

  it('returns not_found for an obsolete place ID', async () => {
    const app = await buildTestApp();

    expectError(await app.inject('/places/obsolete/photos'), 404, 'not_found');
  });

  it('refuses a place ID that would change the upstream URL', async () => {
    const app = await buildTestApp();

    expectError(
      await app.inject('/places/a%3Ffields=reviews/photos'),
      400,
      'invalid_request',
      'placeId',
    );
  });
});

describe('GET /photo', () => {
  it('returns an image of the requested width', async () => {
    const response = await requestPhoto(await buildTestApp());

    expect(response.headers['content-type']).toBe('image/jpeg');
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({
      format: 'jpeg',
      width: 200,
    });
  });

  it('lets the device cache the image', async () => {
    const { headers } = await requestPhoto(await buildTestApp());

    expect(headers['cache-control']).toMatch(/^private, max-age=\d+/);
  });

  it('lets another origin display the image', async () => {
    const { headers } = await requestPhoto(await buildTestApp());

    expect(headers['cross-origin-resource-policy']).toBe('cross-origin');
  });

  it('returns photo_not_found for an expired reference', async () => {
    const response = await requestPhoto(await buildTestApp(), {
      ref: `places/a/photos/${'x'.repeat(450)}`,
    });

    expectError(response, 404, 'photo_not_found');
  });

  it('does not report an invalid API key as an expired reference', async () => {
    const app = await buildTestApp({
      googleMaps: { ...fakes.config.googleMaps, apiKey: 'revoked' },
    });

    expectError(await requestPhoto(app), 502, 'upstream_failed');
  });

  it.each(['places/a/photos/../../b', 'places/a/photos/0?x=1', 'photo'])(
    'refuses the reference %s',
    async ref => {
      expectError(
        await requestPhoto(await buildTestApp(), { ref }),
        400,
        'invalid_request',
        'ref',
      );
    },
  );

  it('does not send the API key to the photo host', async () => {
    const requests: FastifyRequest[] = [];
    const app = await buildAppWithPhotoHost((request, reply) => {
      requests.push(request);
      return reply.type('image/png').send('image');
    });

    await requestPhoto(app);

    expect(requests.map(({ headers }) => headers['x-goog-api-key'])).toEqual([
      undefined,
    ]);
  });

  it('does not relay content other than a raster image', async () => {
    const app = await buildAppWithPhotoHost((_request, reply) =>
      reply.type('text/html').send('<p>Error</p>'),
    );

    expectError(await requestPhoto(app), 502, 'upstream_failed');
  });
});
