import { getPhotoSchema, listPhotosSchema } from '../schemas/photos.schemas.js';
import { getCaller } from './caller.js';
import { createDeadline } from './deadline.js';
import type { App, RouteDependencies } from './types.js';

export function registerPhotosRoutes(
  app: App,
  { photosService, limitRate, upstreamTimeoutMs }: RouteDependencies,
): void {
  const onRequest = limitRate('photos');

  app.get(
    '/places/:placeId/photos',
    { schema: listPhotosSchema, config: { session: 'optional' }, onRequest },
    ({ params }, reply) =>
      photosService.listPhotos(
        params.placeId,
        createDeadline(reply, upstreamTimeoutMs),
      ),
  );

  app.get(
    '/photo',
    { schema: getPhotoSchema, config: { session: 'optional' }, onRequest },
    async (request, reply) => {
      const image = await photosService.getImage(
        request.query.ref,
        request.query.maxWidth,
        getCaller(request),
        createDeadline(reply, upstreamTimeoutMs),
      );
      reply.type(image.contentType).headers({
        // `private` keeps Google's content out of shared caches.
        'Cache-Control': 'private, max-age=86400, immutable',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      });
      return image.body;
    },
  );
}
