import type { Language } from '../../src/schemas/common.schemas.js';
import type { CityPlace } from '../city/city.js';
import { getCountry } from '../city/countries.js';
import {
  describeOpeningHours,
  getUtcOffsetMinutes,
} from '../city/opening-hours.js';
import { getPlaceName } from '../city/place-name.js';
import { getAddress } from '../city/streets.js';
import { toLatLng } from './lat-lng.js';

const PRICE_LEVEL_NAMES = [
  'FREE',
  'INEXPENSIVE',
  'MODERATE',
  'EXPENSIVE',
  'VERY_EXPENSIVE',
];
const PHOTO_AUTHOR = { en: 'Sample illustration', ja: 'サンプルイラスト' };

function toPriceRange({ location, priceRangeLevel }: CityPlace) {
  if (priceRangeLevel === undefined) {
    return undefined;
  }
  const { currencyCode, startPrices } = getCountry(location);
  const [startPrice, endPrice] = startPrices
    .slice(priceRangeLevel - 1)
    .map(price => ({ currencyCode, units: String(price) }));
  return { startPrice, endPrice };
}

/** Returns `place` in the format of the Places API. */
export function toPlaceRecord(place: CityPlace, language: Language) {
  const { id, kind, location, priceLevel, schedule } = place;
  return {
    id,
    name: `places/${id}`,
    displayName: {
      text: getPlaceName(place, language),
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
    shortFormattedAddress: getAddress(location, language),
    addressComponents: [
      { shortText: getCountry(location).code, types: ['country', 'political'] },
    ],
    businessStatus: 'OPERATIONAL',
    priceLevel:
      priceLevel === undefined
        ? undefined
        : `PRICE_LEVEL_${PRICE_LEVEL_NAMES[priceLevel]}`,
    priceRange: toPriceRange(place),
    rating: place.rating,
    userRatingCount: place.ratingCount,
    websiteUri: place.hasWebsite ? `https://www.example.com/${id}` : undefined,
    servesVegetarianFood: place.servesVegetarianFood,
    utcOffsetMinutes: getUtcOffsetMinutes(location.lng),
    currentOpeningHours:
      schedule && describeOpeningHours(schedule, location.lng, language),
    photos: Array.from({ length: place.photoCount }, (_, index) => ({
      name: `places/${id}/photos/${index}`,
      widthPx: 1200,
      heightPx: 900,
      googleMapsUri: `https://maps.example.com/${id}/photos/${index}`,
      authorAttributions: [
        {
          displayName: PHOTO_AUTHOR[language],
          uri: 'https://github.com/microsoft/fluentui-emoji',
        },
      ],
    })),
  };
}
