import {
  isInCircle,
  offsetCoordinates,
  type Circle,
  type Coordinates,
} from '../../src/geo.js';
import { createRandom, pickInteger, pickItem } from '../random.js';
import { getBlockCenter, listBlocks, type Block } from './grid.js';
import { SCHEDULES, type Schedule } from './opening-hours.js';
import {
  NON_DINING_KINDS,
  PLACE_KINDS,
  type Localized,
  type PlaceKind,
} from './place-kinds.js';
import { getPlaceName } from './place-name.js';

export interface CityPlace {
  id: string;
  location: Coordinates;
  kind: PlaceKind;
  photoCount: number;
  /** Generated from `id` and `kind` if omitted. */
  name?: Localized;
  schedule?: Schedule;
  priceLevel?: number;
  /** Selects one of the country's four price ranges, from 1 to 4. */
  priceRangeLevel?: number;
  rating?: number;
  ratingCount?: number;
  hasWebsite?: boolean;
  servesVegetarianFood?: boolean;
}

export interface City {
  listPlaces(circle: Circle): CityPlace[];
  findPlace(id: string): CityPlace | undefined;
}

const DINING_KINDS: PlaceKind[] = Object.values(PLACE_KINDS);
const PHOTO_COUNTS = [0, 1, 3, 3, 4, 4, 4, 5, 5, 5, 6, 7, 8, 10];
const PRICE_LEVELS = [1, 1, 1, 1, 2, 2, 2, 2, 3, 4];

/** From the block's center. Places of different blocks stay over 30 m apart. */
const MAX_OFFSET_M = 14;
const PARK_WIDTH_BLOCKS = 4;
const DENSE_BLOCK_PLACE_COUNT = 12;

function isInPark({ row, column }: Block): boolean {
  const [parkRow, parkColumn] = [row, column].map(index =>
    Math.floor(index / PARK_WIDTH_BLOCKS),
  );
  return createRandom(`park_${parkRow}_${parkColumn}`)() < 0.1;
}

/** The share of blocks with a place: from 0.2 in quiet districts to 0.9 in busy ones. */
function getOccupancy({ row, column }: Block): number {
  return 0.55 + 0.35 * Math.sin(row / 4) * Math.sin(column / 5);
}

/** Omits each optional field about as often as Google does. */
function generatePlace(id: string, block: Block): CityPlace {
  const random = createRandom(id);
  const priceLevel = pickItem(random, PRICE_LEVELS);
  const isRated = random() < 0.92;
  return {
    id,
    location: offsetCoordinates(
      getBlockCenter(block),
      pickInteger(random, -MAX_OFFSET_M, MAX_OFFSET_M),
      pickInteger(random, -MAX_OFFSET_M, MAX_OFFSET_M),
    ),
    kind: pickItem(random, random() < 0.04 ? NON_DINING_KINDS : DINING_KINDS),
    photoCount: pickItem(random, PHOTO_COUNTS),
    schedule: random() < 0.95 ? pickItem(random, SCHEDULES) : undefined,
    priceLevel: random() < 0.5 ? priceLevel : undefined,
    priceRangeLevel: random() < 0.75 ? priceLevel : undefined,
    rating: isRated ? pickInteger(random, 33, 49) / 10 : undefined,
    ratingCount: isRated ? Math.round(5 * 400 ** random()) : undefined,
    hasWebsite: random() < 0.7,
    servesVegetarianFood: random() < 0.35 ? random() < 0.7 : undefined,
  };
}

/** Returns a second listing with the name and pin of `place`, and little else. */
function createDuplicate(place: CityPlace): CityPlace {
  const { id, location, kind, schedule } = place;
  return {
    id: `${id}_duplicate`,
    name: { en: getPlaceName(place, 'en'), ja: getPlaceName(place, 'ja') },
    location,
    kind,
    schedule,
    photoCount: 0,
  };
}

function generateBlock(block: Block): CityPlace[] {
  const idPrefix = `place_${block.row}_${block.column}`;
  const random = createRandom(idPrefix);
  if (random() >= getOccupancy(block) || isInPark(block)) {
    return [];
  }
  const placeCount = random() < 0.015 ? DENSE_BLOCK_PLACE_COUNT : 1;
  const places = Array.from({ length: placeCount }, (_, index) =>
    generatePlace(`${idPrefix}_${index}`, block),
  );
  return [
    ...places,
    ...places.filter(() => random() < 0.02).map(createDuplicate),
  ];
}

/** An invented city that covers the globe and is the same on every run. */
export const generatedCity: City = {
  listPlaces: circle =>
    listBlocks(circle)
      .flatMap(generateBlock)
      .filter(place => isInCircle(place.location, circle)),

  findPlace(id) {
    const match = /^place_(-?\d+)_(-?\d+)_/.exec(id);
    const places = match
      ? generateBlock({ row: Number(match[1]), column: Number(match[2]) })
      : [];
    return places.find(place => place.id === id);
  },
};

export function createFixedCity(places: CityPlace[]): City {
  return {
    listPlaces: circle =>
      places.filter(place => isInCircle(place.location, circle)),
    findPlace: id => places.find(place => place.id === id),
  };
}
