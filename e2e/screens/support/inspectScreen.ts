import path from 'node:path';
import type { Page } from '@playwright/test';
import { emulateFontScale } from './emulateFontScale';
import { findAxeFaults } from './findAxeFaults';
import { findControlFaults } from './findControlFaults';
import { findTextFaults } from './findTextFaults';
import { waitForStableLayout } from './waitForStableLayout';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Android's largest setting, and the limit of the app's own text. */
const LARGE_FONT_SCALE = 2;

function listLabels(translations: object | string): string[] {
  return typeof translations === 'string'
    ? [translations]
    : Object.values(translations).flatMap(listLabels);
}

/**
 * Returns the faults of the screen in front, at both sizes, with normal and
 * large text, in light and dark. It leaves the page as it found it.
 * With SCREENSHOTS_DIR set, it saves each variant as `<name>.<variant>.png`.
 */
export async function inspectScreen(
  page: Page,
  name: string,
  translations: object
) {
  const outputDirectory = process.env.SCREENSHOTS_DIR;
  const dictionary = {
    labels: listLabels(translations),
    namespaces: Object.keys(translations),
  };
  const faults: string[] = [];

  function addFaults(variant: string, messages: string[]) {
    faults.push(...messages.map(message => `${name}.${variant}: ${message}`));
  }

  async function setColorScheme(colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitForStableLayout);
  }

  async function saveScreenshot(variant: string) {
    if (!outputDirectory) return;
    await page.screenshot({
      path: path.join(outputDirectory, `${name}.${variant}.png`),
    });
  }

  async function inspectLayout(variant: string) {
    await page.evaluate(waitForStableLayout);
    addFaults(variant, await page.evaluate(findControlFaults));
    addFaults(variant, await page.evaluate(findTextFaults, dictionary));
    await saveScreenshot(variant);
  }

  async function inspectFontScales(width: number) {
    await inspectLayout(`${width}-light`);
    await page.evaluate(emulateFontScale, LARGE_FONT_SCALE);
    await inspectLayout(`${width}-large`);
    await page.evaluate(emulateFontScale, 1);
  }

  await inspectFontScales(REGULAR_VIEWPORT.width);
  addFaults('light', await findAxeFaults(page));
  await setColorScheme('dark');
  // The scheme changes colours only, so the other rules would repeat their result.
  addFaults('dark', await findAxeFaults(page, ['color-contrast']));
  await saveScreenshot(`${REGULAR_VIEWPORT.width}-dark`);

  await page.setViewportSize(SMALL_VIEWPORT);
  await page.evaluate(waitForStableLayout);
  await saveScreenshot(`${SMALL_VIEWPORT.width}-dark`);
  await setColorScheme('light');
  await inspectFontScales(SMALL_VIEWPORT.width);

  await page.setViewportSize(REGULAR_VIEWPORT);
  await page.evaluate(waitForStableLayout);
  return faults;
}
