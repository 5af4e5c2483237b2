import Type, { type Static } from 'typebox';
import {
  defineComponent,
  describeErrors,
  GOOGLE_MAPS_CALL_ERRORS,
} from './common.schemas.js';

export const MAX_PHOTO_COUNT = 5;
export const MAX_PLACE_ID_LENGTH = 512;

// Both values become part of an upstream URL that is requested with the API key,
// so the patterns allow no character that could change its path or query.
const PLACE_ID_PATTERN = `[\\w-]{1,${MAX_PLACE_ID_LENGTH}}`;
export const PlaceIdSchema = Type.String({ pattern: `^${PLACE_ID_PATTERN}$` });
export const PhotoRefSchema = Type.String({
  pattern: `^places/${PLACE_ID_PATTERN}/photos/[\\w-]{1,2048}$`,
});

export const CreditComponent = defineComponent(
  'Credit',
  Type.Object({
    name: Type.String(),
    url: Type.Optional(Type.String({ description: 'An absolute https URL.' })),
  }),
);
export type Credit = Static<typeof CreditComponent.ref>;

export const PhotoComponent = defineComponent(
  'Photo',
  Type.Object({
    ref: PhotoRefSchema,
    credits: Type.Array(CreditComponent.ref),
    sourceUrl: Type.Optional(
      Type.String({
        description:
          'The https URL of the photo on Google Maps. Users must be able to open it.',
      }),
    ),
  }),
);
export type Photo = Static<typeof PhotoComponent.ref>;

export const listPhotosSchema = {
  operationId: 'listPhotos',
  summary: "List a place's photos with fresh references",
  params: Type.Object({ placeId: PlaceIdSchema }),
  response: {
    200: Type.Array(PhotoComponent.ref, {
      maxItems: MAX_PHOTO_COUNT,
      description: 'The photos',
    }),
    ...describeErrors(...GOOGLE_MAPS_CALL_ERRORS, 'not_found'),
  },
};

export const getPhotoSchema = {
  operationId: 'getPhoto',
  summary: 'Download a photo',
  querystring: Type.Object({
    ref: PhotoRefSchema,
    maxWidth: Type.Integer({ minimum: 1, maximum: 1600 }),
  }),
  response: {
    200: {
      description: 'The image',
      content: {
        'image/*': {
          schema: Type.Unsafe<Buffer>(Type.String({ format: 'binary' })),
        },
      },
    },
    ...describeErrors(...GOOGLE_MAPS_CALL_ERRORS, 'photo_not_found'),
  },
};
