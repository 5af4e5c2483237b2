export interface Palette {
  light: string;
  dark: string;
  accent: string;
}

export const PALETTES: Palette[] = [
  { light: '#ffe2b8', dark: '#f79d5c', accent: '#d9482b' },
  { light: '#d5f2e3', dark: '#6cc3a5', accent: '#1f7a63' },
  { light: '#dcebff', dark: '#7fa9ec', accent: '#2b55a8' },
  { light: '#ffe0e3', dark: '#f28f9f', accent: '#b8334f' },
  { light: '#fff4c2', dark: '#f4c247', accent: '#c47a12' },
  { light: '#ebe2ff', dark: '#a48de8', accent: '#5b3fb0' },
  { light: '#4a6580', dark: '#1d2b3d', accent: '#e8b04b' },
  { light: '#4f7d6b', dark: '#1e3a31', accent: '#e9c98a' },
];

function drawTiles(size: number, rotationDeg: number, tile: string): string {
  return `
    <pattern id="tile" width="${size}" height="${size}" patternUnits="userSpaceOnUse"
      patternTransform="rotate(${rotationDeg})">${tile}</pattern>
    <rect width="1200" height="900" fill="url(#tile)"/>`;
}

/** Table surfaces as SVG fragments, drawn over the palette's gradient. */
export const SURFACES: ((palette: Palette, rotationDeg: number) => string)[] = [
  function drawGingham({ accent }, rotationDeg) {
    const bands =
      '<rect width="70" height="140"/><rect width="140" height="70"/>';
    return drawTiles(
      140,
      rotationDeg,
      `<g fill="${accent}" fill-opacity="0.16">${bands}</g>`,
    );
  },
  function drawWoodWithRunner({ dark, light }, rotationDeg) {
    const planks = `
      <rect width="360" height="360" fill="#d9a873"/>
      <rect y="180" width="360" height="180" fill="#cf9a62"/>
      <path d="M0 2h360M0 182h360" stroke="#a97442" stroke-width="4"/>
      <path d="M0 60q90-12 180 0t180 0M0 120q90 9 180 0t180 0M0 250q90 12 180 0t180 0M0 310q90-8 180 0t180 0"
        fill="none" stroke="#b9844f" stroke-opacity="0.45" stroke-width="3"/>`;
    return `${drawTiles(360, rotationDeg, planks)}
      <g transform="rotate(${rotationDeg} 600 450)">
        <rect x="330" y="-200" width="540" height="1300" fill="${dark}"/>
        <path d="M360-200v1300M840-200v1300" stroke="${light}" stroke-width="6" stroke-dasharray="22 14"/>
      </g>`;
  },
  function drawDots(_palette, rotationDeg) {
    return drawTiles(
      84,
      45 + rotationDeg,
      '<circle cx="42" cy="42" r="10" fill="#fff" fill-opacity="0.35"/>',
    );
  },
  function drawStripes(_palette, rotationDeg) {
    const stripes =
      '<rect width="44" height="130"/><rect x="58" width="8" height="130"/>';
    return drawTiles(
      130,
      30 + rotationDeg,
      `<g fill="#fff" fill-opacity="0.22">${stripes}</g>`,
    );
  },
  function drawPlacemat({ accent }, rotationDeg) {
    return `
      <g transform="rotate(${rotationDeg / 2} 600 450)">
        <rect x="110" y="90" width="980" height="720" rx="56" fill="#fff" fill-opacity="0.35"/>
        <rect x="134" y="114" width="932" height="672" rx="38" fill="none"
          stroke="${accent}" stroke-opacity="0.5" stroke-width="5" stroke-dasharray="20 14"/>
      </g>`;
  },
];
