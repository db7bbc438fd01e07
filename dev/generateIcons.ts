// Renders the app icons and launch images of both phone projects from icon.svg.

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

interface IconImage {
  outputPath: string;
  /** In pixels. The icon is centred on the canvas, and fills it by default. */
  canvasSize: number;
  iconSize?: number;
  background: keyof typeof BACKGROUND_STYLES;
}

const BACKGROUND_STYLES = {
  rounded: '',
  square: 'rx: 0',
  none: 'display: none',
};
const APP_DIRECTORY = path.resolve(import.meta.dirname, '../packages/mobile');
const IOS_ASSETS = 'ios/Voiela/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

// Android scales the xxxhdpi images (4 pixels per dp) down for other densities.
const IMAGES: IconImage[] = [
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    canvasSize: 1024,
    background: 'square',
  },
  ...[2, 3].map((scale): IconImage => ({
    outputPath: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    canvasSize: 112 * scale,
    background: 'rounded',
  })),
  {
    outputPath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`,
    canvasSize: 48 * 4,
    iconSize: 44 * 4,
    background: 'rounded',
  },
  {
    outputPath: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    canvasSize: 108 * 4,
    iconSize: 68 * 4,
    background: 'none',
  },
  {
    outputPath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_icon.png`,
    canvasSize: 288 * 4,
    iconSize: 112 * 4,
    background: 'rounded',
  },
];

const svg = await readFile(
  path.join(APP_DIRECTORY, 'src/assets/icon.svg'),
  'utf8'
);
const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage();
for (const { outputPath, canvasSize, iconSize, background } of IMAGES) {
  await page.setViewportSize({ width: canvasSize, height: canvasSize });
  await page.setContent(`<!doctype html><style>
    body { margin: 0; height: 100vh; display: grid; place-items: center }
    svg { width: ${iconSize ?? canvasSize}px }
    #background { ${BACKGROUND_STYLES[background]} }
  </style>${svg}`);
  await page.screenshot({
    path: path.join(APP_DIRECTORY, outputPath),
    // The App Store rejects an icon that has an alpha channel.
    omitBackground: background !== 'square',
  });
  console.log(outputPath);
}
await browser.close();
