import { defineTour } from './support/defineTour';

defineTour('a crash', async ({ tour, app, page }) => {
  await app.launch();
  // The preview logs each error that it would send to Sentry.
  await page.evaluate(() => (console.error = () => {}));
  await page.route(/\/api\/plans/, route =>
    route.fulfill({ json: { items: [{}] } })
  );
  await tour.pressButton('accounts.plans.title');
  await tour.inspect('Crash-screen', 'common.crashTitle');
});
