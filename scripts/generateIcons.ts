// Renders assets/icon.svg into the PNG files of the native projects.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/support/findChromium';

const IOS_ICON = 'ios/Lunchward/Images.xcassets/AppIcon.appiconset';
const IOS_LAUNCH_ICON = 'ios/Lunchward/Images.xcassets/LaunchIcon.imageset';
const ANDROID_SIZES_PX = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

// iOS draws its own background behind the dark icon and colors the grayscale tinted icon.
const DARK_CSS = `
  rect { display: none }
  path { fill: url(#gradient); filter: none }
  stop { stop-color: #409CFF }
  stop + stop { stop-color: #7D7AFF }`;
const TINTED_CSS = 'rect { fill: black } path { filter: none }';
const ROUND_CSS = `
  svg { clip-path: circle(48%) }
  path { scale: 0.9; transform-origin: center }`;

const icons = [
  { path: `${IOS_ICON}/light.png`, sizePx: 1024, css: '' },
  { path: `${IOS_ICON}/dark.png`, sizePx: 1024, css: DARK_CSS },
  { path: `${IOS_ICON}/tinted.png`, sizePx: 1024, css: TINTED_CSS },
  { path: `${IOS_LAUNCH_ICON}/icon@2x.png`, sizePx: 320, css: ROUND_CSS },
  { path: `${IOS_LAUNCH_ICON}/icon@3x.png`, sizePx: 480, css: ROUND_CSS },
  { path: 'src/screens/About/appIcon.png', sizePx: 240, css: ROUND_CSS },
  ...Object.entries(ANDROID_SIZES_PX).map(([density, sizePx]) => ({
    path: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    sizePx,
    css: ROUND_CSS,
  })),
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();

  for (const { path, sizePx, css } of icons) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<style>body { margin: 0 } ${css}</style>${svg}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
