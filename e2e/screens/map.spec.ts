import { defineTour } from './support/defineTour';

const BAY_OF_BISCAY = { lat: 45.5, lng: -4 };

defineTour('the map and its places', async ({ tour, app, page }) => {
  const firstResult = page.getByTestId('place-row').first();
  await app.launch();
  await tour.inspectRequestStates('MapSearch', /\/api\/places\?/, () =>
    tour.openTab('Map')
  );

  for (const kind of [
    'car_park',
    'partner_parking',
    'ev',
    'fuel',
    'car_wash',
  ]) {
    await tour.selectRadio(`places.categories.${kind}`);
    await tour.inspect(`MapSearch-${kind}`, firstResult);
    await firstResult.click();
    await tour.inspect(`PlaceDetail-${kind}`, 'places.navigate');
    await tour.goBack();
  }
});

defineTour('the map without results', async ({ tour, app, page }) => {
  await app.launch();
  await app.setPosition('denied');
  await tour.openTab('Map');
  await tour.inspect('MapSearch-denied', 'places.search.enterAddress');
  await tour.pressButton('places.search.enterAddress');
  await tour.inspect('MapSearch-address', 'places.destination.hint');
  await page.getByRole('searchbox').fill('saint');
  await tour.inspect('MapSearch-suggestions', app.getButton(/^Saint/));
  await tour.pressButton('common.cancel');

  await app.setPosition(BAY_OF_BISCAY);
  await tour.pressButton('places.search.nearMe');
  await tour.inspect('MapSearch-empty', 'places.search.widen');
});
