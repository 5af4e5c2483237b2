import type { Language } from '../../src/schemas/common.schemas.js';
import { createRandom, pickItem } from '../random.js';
import type { CityPlace } from './city.js';
import type { Localized } from './place-kinds.js';

const NAME_WORDS: Localized[] = [
  { en: 'Paper Crane', ja: '折り鶴' },
  { en: 'Sleepy Fox', ja: 'ねむり狐' },
  { en: 'Red Lantern', ja: '赤ちょうちん' },
  { en: 'Half Moon', ja: '半月' },
  { en: 'Little Sparrow', ja: 'こすずめ' },
  { en: 'Lucky Cat', ja: 'まねき猫' },
  { en: 'Sunflower', ja: 'ひまわり' },
  { en: 'Blue Whale', ja: 'くじら' },
  { en: 'Firefly', ja: 'ほたる' },
  { en: 'North Star', ja: '北極星' },
  { en: 'Acorn', ja: 'どんぐり' },
  { en: 'Moon Rabbit', ja: '月うさぎ' },
  { en: 'Dandelion', ja: 'たんぽぽ' },
  { en: 'Copper Kettle', ja: 'あかがね' },
  { en: 'Night Owl', ja: 'ふくろう' },
  { en: 'Sea Breeze', ja: '潮風' },
  { en: 'Hungry Bear', ja: 'はらぺこ熊' },
  { en: 'Pinwheel', ja: 'かざぐるま' },
  { en: 'Golden Hour', ja: '夕映え' },
  { en: 'Kingfisher', ja: 'かわせみ' },
  { en: 'Four Leaf', ja: 'よつば' },
  { en: 'Honeybee', ja: 'みつばち' },
  { en: 'Lighthouse', ja: '灯台' },
  { en: 'Merry Otter', ja: 'かわうそ' },
  { en: 'Sunny Porch', ja: 'ひだまり' },
  { en: 'Hedgehog', ja: 'はりねずみ' },
  { en: 'First Snow', ja: '初雪' },
  { en: 'Dragonfly', ja: 'とんぼ' },
];

export function getPlaceName(place: CityPlace, language: Language): string {
  if (place.name) {
    return place.name[language];
  }
  const random = createRandom(`name:${place.id}`);
  const template = pickItem(random, place.kind.nameTemplates)[language];
  return template.replace('*', pickItem(random, NAME_WORDS)[language]);
}
