import {
  isInCircle,
  offsetCoordinates,
  type Circle,
  type Coordinates,
} from '../../src/geo.js';
import { createRandom, pickInteger, pickItem } from '../random.js';
import { getBlockCenter, listBlocks, type Block } from './grid.js';
import { SCHEDULES, type Schedule } from './opening-hours.js';
import { PLACE_KINDS, type PlaceKind } from './place-kinds.js';

export interface CityPlace {
  id: string;
  location: Coordinates;
  kind: PlaceKind;
  photoCount: number;
  schedule?: Schedule;
  priceLevel?: number;
  rating?: number;
}

export interface City {
  listPlaces(circle: Circle): CityPlace[];
  findPlace(id: string): CityPlace | undefined;
}

const KINDS: PlaceKind[] = Object.values(PLACE_KINDS);
const PHOTO_COUNTS = [0, 1, 3, 3, 4, 4, 4, 5, 5, 5, 6, 7, 8, 10];
const PRICE_LEVELS = [undefined, undefined, 1, 1, 1, 2, 2, 2, 2, 3, 3, 4];

/** From the block's center. Places stay over 30 m apart, so a draw at one never arrives at another. */
const MAX_OFFSET_M = 14;

/** The share of blocks with a place: from 0.2 in quiet districts to 0.9 in busy ones. */
function getOccupancy({ row, column }: Block): number {
  return 0.55 + 0.35 * Math.sin(row / 4) * Math.sin(column / 5);
}

function generatePlace(block: Block): CityPlace | undefined {
  const id = `place_${block.row}_${block.column}`;
  const random = createRandom(id);
  if (random() >= getOccupancy(block)) {
    return undefined;
  }
  return {
    id,
    location: offsetCoordinates(
      getBlockCenter(block),
      pickInteger(random, -MAX_OFFSET_M, MAX_OFFSET_M),
      pickInteger(random, -MAX_OFFSET_M, MAX_OFFSET_M),
    ),
    kind: pickItem(random, KINDS),
    photoCount: pickItem(random, PHOTO_COUNTS),
    schedule: random() < 0.05 ? undefined : pickItem(random, SCHEDULES),
    priceLevel: pickItem(random, PRICE_LEVELS),
    rating: random() < 0.08 ? undefined : pickInteger(random, 33, 49) / 10,
  };
}

/** An invented city that covers the globe and is the same on every run. */
export const generatedCity: City = {
  listPlaces: circle =>
    listBlocks(circle)
      .map(generatePlace)
      .filter(place => place !== undefined)
      .filter(place => isInCircle(place.location, circle)),

  findPlace(id) {
    const match = /^place_(-?\d+)_(-?\d+)$/.exec(id);
    return match
      ? generatePlace({ row: Number(match[1]), column: Number(match[2]) })
      : undefined;
  },
};

export function createFixedCity(places: CityPlace[]): City {
  return {
    listPlaces: circle =>
      places.filter(place => isInCircle(place.location, circle)),
    findPlace: id => places.find(place => place.id === id),
  };
}
