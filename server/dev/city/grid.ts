import { wrapLongitude, type Circle, type Coordinates } from '../../src/geo.js';

// The globe is divided into rows of square blocks, numbered from latitude 0, longitude 0.

const BLOCK_SIZE_M = 60;
const ROW_HEIGHT_DEG = BLOCK_SIZE_M / 111_195;

export interface Block {
  row: number;
  column: number;
}

function getColumnWidthDeg(row: number): number {
  return ROW_HEIGHT_DEG / Math.cos((row * ROW_HEIGHT_DEG * Math.PI) / 180);
}

function getColumn(row: number, lng: number): number {
  return Math.round(lng / getColumnWidthDeg(row));
}

export function getBlock({ lat, lng }: Coordinates): Block {
  const row = Math.round(lat / ROW_HEIGHT_DEG);
  return { row, column: getColumn(row, lng) };
}

export function getBlockCenter({ row, column }: Block): Coordinates {
  return {
    lat: row * ROW_HEIGHT_DEG,
    lng: wrapLongitude(column * getColumnWidthDeg(row)),
  };
}

/** Returns the blocks that overlap the bounding box of the circle. */
export function listBlocks({ center, radiusM }: Circle): Block[] {
  const radiusBlocks = Math.ceil(radiusM / BLOCK_SIZE_M);
  const centerRow = getBlock(center).row;
  const blocks: Block[] = [];
  for (
    let row = centerRow - radiusBlocks;
    row <= centerRow + radiusBlocks;
    row++
  ) {
    const centerColumn = getColumn(row, center.lng);
    for (let offset = -radiusBlocks; offset <= radiusBlocks; offset++) {
      blocks.push({ row, column: centerColumn + offset });
    }
  }
  return blocks;
}
