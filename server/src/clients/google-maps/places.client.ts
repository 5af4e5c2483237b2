import Type from 'typebox';
import { Compile } from 'typebox/compile';
import { ApiError } from '../../errors.js';
import type { Circle } from '../../geo.js';
import type { Language } from '../../schemas/common.schemas.js';
import { readJson } from '../upstream.js';
import {
  createGoogleRequester,
  toLatLng,
  type GoogleCall,
} from './google-api.js';
import {
  getListingFields,
  parseListing,
  type Listing,
} from './place.parser.js';
import {
  getNearbyTypeFilter,
  getTextTypeFilter,
  type FoodFilters,
} from './type-filters.js';

const MAX_RESULT_COUNT = 20;

const searchValidator = Compile(
  Type.Object({ places: Type.Optional(Type.Array(Type.Unknown())) }),
);

export interface PlaceFilters extends FoodFilters {
  maxPrice?: number;
  minRating?: number;
}

export interface PlaceQuery {
  circle: Circle;
  filters: PlaceFilters;
  language: Language;
}

export interface SearchResult {
  /** Ordered by distance from the center of the query's circle. */
  listings: Listing[];
  /** True if Google returned its maximum count, so more places may match. */
  isSaturated: boolean;
}

export type PlacesClient = ReturnType<typeof createPlacesClient>;

function toArea({ center, radiusM }: Circle) {
  return { circle: { center: toLatLng(center), radius: radiusM } };
}

/** Each search applies only the filters that Google supports for it. */
export function createPlacesClient(baseUrl: string, apiKey: string) {
  const sendRequest = createGoogleRequester('Places API', baseUrl, apiKey);

  async function searchPlaces(
    path: string,
    parameters: object,
    { filters, language }: PlaceQuery,
    call: GoogleCall,
  ): Promise<SearchResult> {
    const request = {
      path,
      fields: getListingFields(filters.diet).map(field => `places.${field}`),
      body: {
        ...parameters,
        rankPreference: 'DISTANCE',
        languageCode: language,
      },
    };
    const response = await sendRequest(request, call);
    const records = readJson(response, searchValidator).places ?? [];
    const listings = records.flatMap(record => parseListing(record) ?? []);
    if (records.length > 0 && listings.length === 0) {
      throw new ApiError(
        'upstream_failed',
        'Places API returned only malformed places',
      );
    }
    return { listings, isSaturated: records.length >= MAX_RESULT_COUNT };
  }

  return {
    /** Nearby Search: the places in the circle, open or not. */
    searchNearest(query: PlaceQuery, call: GoogleCall) {
      const parameters = {
        ...getNearbyTypeFilter(query.filters),
        locationRestriction: toArea(query.circle),
        maxResultCount: MAX_RESULT_COUNT,
      };
      return searchPlaces('/v1/places:searchNearby', parameters, query, call);
    },

    /** Text Search: some of the open places in and around the circle. */
    searchOpen(query: PlaceQuery, call: GoogleCall) {
      const { minRating } = query.filters;
      // `priceLevels` is not sent because it drops places without a price level.
      const parameters = {
        ...getTextTypeFilter(query.filters),
        locationBias: toArea(query.circle),
        openNow: true,
        // Google would round up to a multiple of 0.5 and drop matching places.
        minRating: minRating && Math.floor(minRating * 2) / 2,
        pageSize: MAX_RESULT_COUNT,
      };
      return searchPlaces('/v1/places:searchText', parameters, query, call);
    },
  };
}
