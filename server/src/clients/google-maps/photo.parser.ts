import Type from 'typebox';
import { Compile } from 'typebox/compile';
import {
  MAX_PHOTO_COUNT,
  PhotoRefSchema,
  type Photo,
} from '../../schemas/photos.schemas.js';
import { OptionalString } from './google-api.js';
import { parseCredit, parseHttpsUrl } from './link.parser.js';

const photoValidator = Compile(
  Type.Object({
    name: PhotoRefSchema,
    googleMapsUri: OptionalString,
    authorAttributions: Type.Optional(
      Type.Array(
        Type.Object({ displayName: OptionalString, uri: OptionalString }),
      ),
    ),
  }),
);

/** Returns the first well-formed photos of `records`. */
export function parsePhotos(records: unknown[] = []): Photo[] {
  return records
    .filter(record => photoValidator.Check(record))
    .slice(0, MAX_PHOTO_COUNT)
    .map(({ name, googleMapsUri, authorAttributions = [] }) => ({
      ref: name,
      credits: authorAttributions.flatMap(
        ({ displayName, uri }) => parseCredit(displayName, uri) ?? [],
      ),
      sourceUrl: parseHttpsUrl(googleMapsUri),
    }));
}
