import { createRequire } from 'node:module';
import sharp from 'sharp';
import {
  createRandom,
  getCyclicItem,
  pickInteger,
  pickItem,
} from '../random.js';
import type { CityPlace } from './city.js';
import { PALETTES, SURFACES } from './photo-backgrounds.js';

const WIDTH_PX = 1200;
const require = createRequire(import.meta.url);

interface Plate {
  x: number;
  y: number;
  radius: number;
}

// The main plate is centered so that a square crop keeps it whole.
const MAIN_PLATE: Plate = { x: 600, y: 450, radius: 305 };
const SIDE_PLATE_LAYOUTS: Plate[][] = [
  [
    { x: 190, y: 205, radius: 130 },
    { x: 1020, y: 690, radius: 135 },
    { x: 1010, y: 190, radius: 100 },
  ],
  [
    { x: 1015, y: 215, radius: 135 },
    { x: 180, y: 680, radius: 130 },
    { x: 200, y: 180, radius: 95 },
  ],
  [
    { x: 170, y: 260, radius: 125 },
    { x: 1030, y: 640, radius: 125 },
    { x: 225, y: 735, radius: 100 },
    { x: 975, y: 165, radius: 100 },
  ],
];

/** Returns the illustration of `emoji` as a PNG data URL, since the SVG renderer lacks WebP. */
async function loadIllustration(
  emoji: string,
  sizePx: number,
): Promise<string> {
  const fileName = [...emoji]
    .map(character => character.codePointAt(0)?.toString(16))
    .join('-');
  const path = require.resolve(
    `@lobehub/fluent-emoji-3d/assets/${fileName}.webp`,
  );
  const png = await sharp(path)
    .resize(sizePx)
    .png({ compressionLevel: 1 })
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

async function drawDish(
  emoji: string,
  { x, y, radius }: Plate,
  rimColor: string,
  scale: number,
): Promise<string> {
  const size = radius * 1.42;
  const illustration = await loadIllustration(emoji, Math.ceil(size * scale));
  return `
    <g transform="translate(${x} ${y})">
      <circle cy="${radius * 0.08}" r="${radius * 1.14}" fill="url(#shadow)"/>
      <circle r="${radius}" fill="#fffdf9"/>
      <circle r="${radius * 0.93}" fill="none" stroke="${rimColor}" stroke-opacity="0.55" stroke-width="${radius * 0.018}"/>
      <circle r="${radius * 0.8}" fill="#f5efe6"/>
      <image href="${illustration}" x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"/>
    </g>`;
}

/** Renders a 4:3 JPEG of a table with the place's dishes, different for each `photoIndex`. */
export async function renderPlacePhoto(
  place: CityPlace,
  photoIndex: number,
  maxWidthPx: number,
): Promise<Buffer> {
  const random = createRandom(`photos:${place.id}`);
  const palette = pickItem(random, PALETTES);
  const variant = pickInteger(random, 0, 999) + photoIndex;
  const drawSurface = getCyclicItem(SURFACES, variant);
  const rotationDeg = ((variant * 7) % 25) - 12;
  const widthPx = Math.min(maxWidthPx, WIDTH_PX);

  const mainDish = getCyclicItem(place.kind.mainDishes.split(' '), photoIndex);
  const sideDishes = place.kind.sideDishes
    .split(' ')
    .filter(dish => dish !== mainDish);
  const plates = [MAIN_PLATE, ...getCyclicItem(SIDE_PLATE_LAYOUTS, variant)];
  const dishes = await Promise.all(
    plates.map((plate, index) => {
      const emoji =
        index === 0 ? mainDish : getCyclicItem(sideDishes, variant + index);
      return drawDish(emoji, plate, palette.accent, widthPx / WIDTH_PX);
    }),
  );

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 900" width="${widthPx}" height="${Math.ceil(widthPx * 0.75)}">
      <radialGradient id="background" cx="0.4" cy="0.3" r="0.9">
        <stop stop-color="${palette.light}"/><stop offset="1" stop-color="${palette.dark}"/>
      </radialGradient>
      <radialGradient id="shadow">
        <stop offset="0.72" stop-opacity="0.34"/><stop offset="0.88" stop-opacity="0.09"/><stop offset="1" stop-opacity="0"/>
      </radialGradient>
      <rect width="1200" height="900" fill="url(#background)"/>
      ${drawSurface(palette, rotationDeg)}
      ${dishes.join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 86 }).toBuffer();
}
