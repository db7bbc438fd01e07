import { DEMO_LOGINS } from '../../dev/demo/logins';
import { defineTour } from './support/defineTour';

defineTour('vehicles', async ({ tour, app }) => {
  await app.launch();
  await tour.openTab('Trips');
  await tour.inspect('Trips-empty', 'trips.saved.empty');
  await tour.pressButton('trips.vehicles.title');
  await tour.inspect('Vehicles-empty', 'trips.vehicles.emptyTitle');
  await tour.pressButton('trips.vehicles.add');
  await tour.fillField('trips.vehicles.name', 'Break');
  await tour.fillField('trips.vehicles.consumption', '6');
  await tour.inspect('VehicleForm-filled', 'trips.vehicles.newTitle');
  await tour.pressButton('common.save');
  await tour.inspect('Vehicles-filled', app.getButton('Break'));
});

defineTour('a planned trip', async ({ tour, app, page }) => {
  await app.launchSignedIn(DEMO_LOGINS.regular.email);
  await tour.openTab('Trips');
  await tour.pressButton('trips.plan.title');
  await tour.inspect('PlanTrip-empty', 'trips.plan.intro');
  await tour.pressButton('trips.plan.origin');
  await page.getByRole('searchbox').fill('Lyon');
  await app.getButton(/^Lyon/).first().click();
  await tour.pressButton('trips.plan.destination');
  await page.getByRole('searchbox').fill('Marseille');
  await tour.inspectRequestStates('PlanTrip', /\/api\/trips\/plan/, () =>
    app
      .getButton(/^Marseille/)
      .first()
      .click()
  );
  await tour.inspect('PlanTrip-filled', 'trips.parking.title');

  // A stop is in no cached search, so its screen has to load it.
  await tour.inspectRequestStates('PlaceDetail', /\/api\/places\//, () =>
    app.getButton(/Km \d/).first().click()
  );
  await tour.goBack();

  await tour.pressButton('trips.costs.fuel');
  await tour.inspect('PlanTrip-price', 'trips.price.apply');
  await tour.pressButton('common.cancel');
  await tour.pressButton('common.save');
  await tour.goBack();
  const savedTrip = app.getButton('Lyon → Marseille');
  await tour.inspect('Trips-filled', savedTrip);
  await savedTrip.click();
  await tour.inspect('SavedTrip-filled', 'trips.saved.savedOn');
});
