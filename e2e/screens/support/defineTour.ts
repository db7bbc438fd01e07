import type { Page } from '@playwright/test';
import type { AppDriver } from '../../support/AppDriver';
import { expect, test } from '../../support/fixtures';
import { ScreenTour } from './ScreenTour';

const LOCALES = [
  { language: 'fr', locale: 'fr-FR' },
  { language: 'en', locale: 'en-GB' },
] as const;

/** Declares one test for each language. It fails with every fault that the tour found. */
export function defineTour(
  title: string,
  runTour: (context: {
    tour: ScreenTour;
    app: AppDriver;
    page: Page;
  }) => Promise<void>
) {
  for (const { language, locale } of LOCALES) {
    test.describe(locale, () => {
      // Otherwise the map's sheet animates after each change of size.
      test.use({ locale, contextOptions: { reducedMotion: 'reduce' } });
      test(`screens of ${title}`, async ({ app, page }) => {
        test.slow();
        // Software WebGL is slow to draw the preview's basemap, which no check reads.
        if (!process.env.SCREENSHOTS_DIR) {
          await page.context().route('**/*.geojson', route =>
            route.fulfill({
              json: { type: 'FeatureCollection', features: [] },
            })
          );
        }
        const tour = new ScreenTour(app, language);
        try {
          await runTour({ tour, app, page });
        } finally {
          expect.soft(tour.faults).toEqual([]);
        }
      });
    });
  }
}
