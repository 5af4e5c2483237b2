import { toLatLng } from '../../src/clients/google-maps/google-api.js';
import type { Language } from '../../src/schemas/common.schemas.js';
import type { Venue } from '../city/city.js';
import {
  describeOpeningHours,
  getUtcOffsetMinutes,
} from '../city/opening-hours.js';
import { getAddress } from '../city/streets.js';
import { getVenueName } from '../city/venue-name.js';

const PRICE_LEVEL_NAMES = [
  'FREE',
  'INEXPENSIVE',
  'MODERATE',
  'EXPENSIVE',
  'VERY_EXPENSIVE',
];
const PHOTO_AUTHOR = { en: 'Sample illustration', ja: 'サンプルイラスト' };

/** Returns `venue` in the format of the Places API. */
export function toPlaceRecord(venue: Venue, language: Language) {
  const { id, kind, location, priceLevel, schedule } = venue;
  return {
    id,
    name: `places/${id}`,
    displayName: {
      text: getVenueName(venue, language),
      languageCode: language,
    },
    location: toLatLng(location),
    types: [...kind.types, 'food', 'point_of_interest', 'establishment'],
    primaryType: kind.types[0],
    primaryTypeDisplayName: {
      text: kind.typeName[language],
      languageCode: language,
    },
    formattedAddress: getAddress(location, language),
    businessStatus: 'OPERATIONAL',
    priceLevel:
      priceLevel === undefined
        ? undefined
        : `PRICE_LEVEL_${PRICE_LEVEL_NAMES[priceLevel]}`,
    rating: venue.rating,
    utcOffsetMinutes: getUtcOffsetMinutes(location.lng),
    currentOpeningHours:
      schedule && describeOpeningHours(schedule, location.lng, language),
    photos: Array.from({ length: venue.photoCount }, (_, index) => ({
      name: `places/${id}/photos/${index}`,
      widthPx: 1200,
      heightPx: 900,
      authorAttributions: [
        {
          displayName: PHOTO_AUTHOR[language],
          uri: 'https://github.com/microsoft/fluentui-emoji',
        },
      ],
    })),
  };
}
