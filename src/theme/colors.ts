/** Colors that are the same in both schemes, because they lie on a button, a gradient or a photo. */
const fixedColors = {
  buttonBackground: '#0066DB',
  buttonShade: '#0050AD',
  destructiveBackground: '#D70015',
  detourBackground: '#A34A00',
  detourShade: '#7F3A00',
  onAccent: '#FFFFFF',
  onAccentControl: 'rgba(0, 0, 0, 0.2)',
  onAccentHalo: 'rgba(255, 255, 255, 0.1)',
  pocketBackground: '#000000',
  pocketControl: '#1C1C1E',
  pocketText: '#9A9A9A',
  photoScrim: 'rgba(0, 0, 0, 0.65)',
  viewerBackground: '#000000',
  viewerControl: '#2C2C2E',
  star: '#FF9F0A',
  heart: '#FF375F',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#F5F5F5',
  cardBackground: '#FFFFFF',
  text: '#000000',
  textSecondary: '#666666',
  attribution: '#5E5E5E',
  border: '#E0E0E0',
  accentStart: '#007AFF',
  accentEnd: '#5856D6',
  accentBackground: '#E8F2FF',
  linkText: '#0062CC',
  error: '#D70015',
  errorBackground: '#FFECEE',
  success: '#1E7B34',
  warningText: '#7A4B00',
  warningBackground: '#FFF4DB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...fixedColors,
  background: '#000000',
  surface: '#1C1C1E',
  cardBackground: '#1C1C1E',
  text: '#FFFFFF',
  textSecondary: '#ABABAB',
  attribution: '#FFFFFF',
  border: '#38383A',
  accentStart: '#0A84FF',
  accentEnd: '#5E5CE6',
  accentBackground: '#0B2039',
  linkText: '#5AABFF',
  error: '#FF453A',
  errorBackground: '#3A1412',
  success: '#32D74B',
  warningText: '#FFD479',
  warningBackground: '#33260A',
};

export const palettes = { light: lightColors, dark: darkColors };

/** Gradients behind food illustrations. */
export const tints = {
  peach: ['#FFE9C9', '#FFB877'],
  rose: ['#FFE6E6', '#FFB3BC'],
  lemon: ['#FFF7D1', '#FFD966'],
  mint: ['#E6F8E3', '#A5E0B2'],
  sky: ['#E5F3FF', '#A8D2FF'],
  lilac: ['#EEEBFF', '#C2BAFF'],
} as const;

export const confettiColors = [
  '#007AFF',
  '#FF9F0A',
  '#FF375F',
  '#32D74B',
  '#5856D6',
  '#FFD60A',
];
