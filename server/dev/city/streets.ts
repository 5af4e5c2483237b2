import type { Coordinates } from '../../src/geo.js';
import type { Language } from '../../src/schemas/common.schemas.js';
import { getCyclicItem } from '../random.js';
import { getBlock } from './grid.js';
import type { Localized } from './place-kinds.js';

export type Axis = 'northSouth' | 'eastWest';

const STREETS: Record<Axis, Localized[]> = {
  eastWest: [
    { en: 'Cherry Blossom Street', ja: 'さくら通り' },
    { en: 'Ginkgo Street', ja: 'いちょう通り' },
    { en: 'Willow Lane', ja: 'やなぎ小路' },
    { en: 'Maple Street', ja: 'もみじ通り' },
    { en: 'Camellia Row', ja: 'つばき横丁' },
    { en: 'Plum Tree Lane', ja: '梅の木小路' },
    { en: 'Wisteria Walk', ja: '藤棚通り' },
    { en: 'Cedar Street', ja: '杉の木通り' },
    { en: 'Magnolia Street', ja: 'もくれん通り' },
    { en: 'Chestnut Row', ja: 'くりのき横丁' },
    { en: 'Bamboo Lane', ja: '若竹小路' },
    { en: 'Birch Street', ja: '白樺通り' },
    { en: 'Hydrangea Street', ja: 'あじさい通り' },
  ],
  northSouth: [
    { en: 'Clocktower Avenue', ja: '時計台通り' },
    { en: 'Old Market Road', ja: '市場通り' },
    { en: 'Library Way', ja: '図書館通り' },
    { en: 'Fountain Avenue', ja: '噴水通り' },
    { en: 'Canal Road', ja: '運河通り' },
    { en: 'Potters Way', ja: 'やきもの坂' },
    { en: 'Station Avenue', ja: '駅前通り' },
    { en: 'Theatre Road', ja: '劇場通り' },
    { en: 'Weavers Way', ja: 'はたおり坂' },
    { en: 'Observatory Road', ja: '天文台通り' },
    { en: 'Harbour Avenue', ja: 'みなと通り' },
  ],
};

const DISTRICTS: Localized[] = [
  { en: 'Noonfield', ja: '真昼町' },
  { en: 'Ladle Hill', ja: 'お玉台' },
  { en: 'Pepper Quay', ja: '胡椒浜' },
];
const DISTRICT_ROW_COUNT = 13;

export function getStreetName(
  location: Coordinates,
  axis: Axis,
  language: Language,
): string {
  const { row, column } = getBlock(location);
  return getCyclicItem(STREETS[axis], axis === 'eastWest' ? row : column)[
    language
  ];
}

export function getAddress(location: Coordinates, language: Language): string {
  const { row, column } = getBlock(location);
  const street = getStreetName(location, 'eastWest', language);
  const district = getCyclicItem(
    DISTRICTS,
    Math.floor(row / DISTRICT_ROW_COUNT),
  )[language];
  const houseNumber = (Math.abs(column) % 98) + 1;
  return language === 'ja'
    ? `${district} ${street}${houseNumber}番地`
    : `${houseNumber} ${street}, ${district}`;
}
