import Type from 'typebox';
import { Compile } from 'typebox/compile';
import { ApiError } from '../../errors.js';
import type { Photo } from '../../schemas/photos.schemas.js';
import {
  assertSuccess,
  fetchUpstream,
  getErrorReason,
  readJson,
  type UpstreamResponse,
} from '../upstream.js';
import { createGoogleRequester, type GoogleCall } from './google-api.js';
import { parsePhotos } from './photo.parser.js';

const RASTER_CONTENT_TYPE = /^image\/(jpeg|png|webp|gif|avif)\b/;

const detailsValidator = Compile(
  Type.Object({ photos: Type.Optional(Type.Array(Type.Unknown())) }),
);
const mediaValidator = Compile(Type.Object({ photoUri: Type.String() }));

export interface Image {
  contentType: string;
  body: Buffer;
}

export type PhotosClient = ReturnType<typeof createPhotosClient>;

/** An expired ID or reference gives 400 or 404, but so does an invalid API key (400). */
function isUnknownResource(response: UpstreamResponse): boolean {
  return (
    [400, 404].includes(response.status) &&
    !getErrorReason(response)?.startsWith('API_KEY_')
  );
}

export function createPhotosClient(baseUrl: string, apiKey: string) {
  const sendRequest = createGoogleRequester('Places API', baseUrl, apiKey);

  return {
    /** Returns undefined if Google does not know `placeId`. */
    async listPhotos(
      placeId: string,
      call: GoogleCall,
    ): Promise<Photo[] | undefined> {
      const response = await sendRequest(
        { path: `/v1/places/${placeId}`, fields: ['photos'] },
        call,
      );
      return isUnknownResource(response)
        ? undefined
        : parsePhotos(readJson(response, detailsValidator).photos);
    },

    /** Returns undefined if `ref` has expired. */
    async downloadImage(
      ref: string,
      maxWidthPx: number,
      call: GoogleCall,
    ): Promise<Image | undefined> {
      const path = `/v1/${ref}/media?maxWidthPx=${maxWidthPx}&skipHttpRedirect=true`;
      const response = await sendRequest({ path }, call);
      if (isUnknownResource(response)) {
        return undefined;
      }
      const { photoUri } = readJson(response, mediaValidator);
      const image = await fetchUpstream('Photo host', photoUri, {
        signal: call.deadline,
      });
      assertSuccess(image);
      if (!RASTER_CONTENT_TYPE.test(image.contentType)) {
        throw new ApiError(
          'upstream_failed',
          'Photo host returned no raster image',
        );
      }
      return image;
    },
  };
}
