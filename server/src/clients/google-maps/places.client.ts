import Type from 'typebox';
import { Compile } from 'typebox/compile';
import { offsetCoordinates, type Circle } from '../../geo.js';
import type { Language } from '../../schemas/common.schemas.js';
import type { Cuisine, Place } from '../../schemas/places.schemas.js';
import { readJson } from '../upstream.js';
import { createGoogleRequester, toLatLng } from './google-api.js';
import { getIncludedTypes, getTextQuery } from './place-types.js';
import { parsePlace, PLACE_FIELDS } from './place.parser.js';

export const MAX_RESULT_COUNT = 20;

const SEARCH_FIELDS = PLACE_FIELDS.map(field => `places.${field}`);

const searchValidator = Compile(
  Type.Object({ places: Type.Optional(Type.Array(Type.Unknown())) }),
);

export interface PlaceFilters {
  /** Empty means any cuisine. */
  cuisines: Cuisine[];
  maxPrice?: number;
  minRating?: number;
}

export interface PlaceQuery {
  circle: Circle;
  filters: PlaceFilters;
  language: Language;
}

export interface SearchResult {
  places: Place[];
  /** True if Google returned its maximum count, so more places may match. */
  isSaturated: boolean;
}

/** Each search applies only the filters that Google supports for it. */
export interface PlacesClient {
  /** Returns the places nearest to the circle's center, open or not. */
  searchNearest(
    query: PlaceQuery,
    deadline: AbortSignal,
  ): Promise<SearchResult>;
  /** Returns the most relevant open places in the circle's bounding box. */
  searchOpen(query: PlaceQuery, deadline: AbortSignal): Promise<SearchResult>;
}

export function createPlacesClient(
  baseUrl: string,
  apiKey: string,
): PlacesClient {
  const sendRequest = createGoogleRequester('Places API', baseUrl, apiKey);

  async function searchPlaces(
    path: string,
    body: object,
    deadline: AbortSignal,
  ): Promise<SearchResult> {
    const response = await sendRequest(
      { path, fields: SEARCH_FIELDS, body },
      deadline,
    );
    const records = readJson(response, searchValidator).places ?? [];
    return {
      places: records.flatMap(record => parsePlace(record) ?? []),
      isSaturated: records.length >= MAX_RESULT_COUNT,
    };
  }

  return {
    searchNearest({ circle, filters, language }, deadline) {
      const body = {
        locationRestriction: {
          circle: { center: toLatLng(circle.center), radius: circle.radiusM },
        },
        includedTypes: getIncludedTypes(filters.cuisines),
        rankPreference: 'DISTANCE',
        maxResultCount: MAX_RESULT_COUNT,
        languageCode: language,
      };
      return searchPlaces('/v1/places:searchNearby', body, deadline);
    },

    searchOpen({ circle: { center, radiusM }, filters, language }, deadline) {
      // `priceLevels` is not sent because it drops places without a price level.
      const body = {
        textQuery: getTextQuery(filters.cuisines),
        locationRestriction: {
          rectangle: {
            low: toLatLng(offsetCoordinates(center, -radiusM, -radiusM)),
            high: toLatLng(offsetCoordinates(center, radiusM, radiusM)),
          },
        },
        openNow: true,
        // Google would round up to a multiple of 0.5 and drop matching places.
        minRating: filters.minRating && Math.floor(filters.minRating * 2) / 2,
        pageSize: MAX_RESULT_COUNT,
        languageCode: language,
      };
      return searchPlaces('/v1/places:searchText', body, deadline);
    },
  };
}
