import { randomInt } from 'node:crypto';
import { DEMO_TAG_CAR_PARK } from '../../dev/demo/places/tagCarPark';
import { defineTour } from './support/defineTour';

const { name, lat, lng } = DEMO_TAG_CAR_PARK;

/** Returns the id of the new subscriber that it signs in. */
async function openTagCarPark({ tour, app, page }) {
  const { id, email } = await app.createSubscriber();
  await app.launchSignedIn(email);
  await tour.openTab('Map');
  await page.getByTestId('place-row').filter({ hasText: name }).click();
  return id;
}

defineTour('a parking session', async ({ tour, app, page }) => {
  const id = await openTagCarPark({ tour, app, page });
  await app.setPosition({ lat: lat + 0.02, lng });
  await tour.pressButton('parking.startSession');
  await tour.inspect(
    'ParkingEntry-far',
    'parking.entryBlockers.too_far_from_car_park'
  );
  await app.setPosition({ lat: lat + 0.0005, lng });
  await tour.inspect('ParkingEntry-ready', 'parking.entryReady');

  await app.postControl(`/users/${id}/barrier-mode`, { mode: 'no_car' });
  await tour.pressButton('parking.enter');
  await tour.inspect('ParkingEntry-refused', 'parking.failures.refused');
  await app.postControl(`/users/${id}/barrier-mode`, { mode: 'normal' });
  await tour.pressButton('parking.enter');
  await tour.inspect(
    'ParkingSession-active',
    tour.getControl('button', 'parking.exit').and(page.locator(':enabled'))
  );

  await app.launch();
  await tour.inspect('Home-parked', 'parking.phases.parked');
  await tour.pressButton('parking.phases.parked');
  await page.route(
    '**/exit',
    route =>
      route.continue({
        postData: { ...route.request().postDataJSON(), pressedSecondsAgo: 300 },
      }),
    { times: 1 }
  );
  await tour.pressButton('parking.exit');
  await tour.inspect('ParkingSession-late', 'parking.exitExpired');
  await app.postControl(`/users/${id}/barrier-mode`, { mode: 'no_car' });
  await tour.pressButton('parking.exit');
  await tour.inspect('ParkingSession-refused', 'parking.failures.refused');
  await app.postControl(`/users/${id}/barrier-mode`, { mode: 'normal' });

  await app.setOffline(true);
  await tour.pressButton('parking.exit');
  await tour.inspect('ParkingSession-offline', 'parking.exitQueued');
  await app.setOffline(false);
  await tour.inspect('ParkingSession-closed', 'parking.addedToBill');
});

defineTour('an unrecorded entry', async ({ tour, app, page }) => {
  await openTagCarPark({ tour, app, page });
  await app.setPosition({ lat, lng });
  await tour.pressButton('parking.startSession');
  await tour.pressButton('parking.enter');
  await tour.getControl('button', 'parking.exit').waitFor();
  await page.goto('about:blank');
  // The server would take 15 minutes to report this.
  await page.route(
    '**/parking/sessions',
    async route => {
      const body = await (await route.fetch()).json();
      const items = body.items.map(session => ({
        ...session,
        state: 'failed',
        failedStep: 'entry',
        failureReason: 'not_entered',
        revision: session.revision + 1,
      }));
      await route.fulfill({ json: { ...body, items } });
    },
    { times: 1 }
  );
  await app.launch();
  await tour.inspect('Home-unrecorded', 'parking.phases.entry_failed');
  await tour.pressButton('parking.phases.entry_failed');
  await tour.inspect(
    'ParkingSession-unrecorded',
    'parking.failures.not_entered'
  );
});

async function openReservationForm({ tour, app, page }) {
  await app.launch();
  await tour.openTab('Trips');
  await tour.pressButton('reservations.formTitle');
  await page.getByTestId('place-row').first().click();
  await tour.pressButton('reservations.reserve');
}

defineTour('a reservation', async ({ tour, app, page }) => {
  const plate = `T${randomInt(1e6, 1e7)}`;
  await openReservationForm({ tour, app, page });
  await tour.inspect('ReserveParking-visitor', 'reservations.payAtCarPark');
  await app.setOffline(true);
  await tour.inspect('ReserveParking-offline', 'reservations.offlineBooking');
  await app.setOffline(false);

  await tour.fillField('reservations.plate', plate);
  await tour.fillField('reservations.email', `${plate}@example.org`);
  await app.postControl('/partner-mode', { plate, mode: 'refusing' });
  await tour.pressButton('reservations.confirm');
  await tour.inspect('ReserveParking-refused', page.getByRole('alert'));
  await app.postControl('/partner-mode', { plate, mode: 'normal' });
  await tour.pressButton('reservations.confirm');
  await tour.inspect('Reservation-confirmed', 'reservations.accessCodeHint');

  await tour.pressButton('reservations.cancel');
  await app.pressDialogButton(tour.getLabel('reservations.cancel'));
  await tour.inspect('Reservation-cancelled', 'reservations.nothingDue');
});

defineTour('an uncertain reservation', async ({ tour, app, page }) => {
  const plate = `T${randomInt(1e6, 1e7)}`;
  // The first quote is 1 euro cheaper, and has expired by the time it is booked.
  await page.route(
    '**/reservations/quote',
    async route => {
      const quote = await (await route.fetch()).json();
      await route.fulfill({
        json: { ...quote, priceCents: quote.priceCents - 100 },
      });
    },
    { times: 1 }
  );
  await openReservationForm({ tour, app, page });
  await page.route(
    '**/reservations',
    route =>
      route.fulfill({
        status: 409,
        json: { error: { code: 'quote_expired' } },
      }),
    { times: 1 }
  );
  await tour.fillField('reservations.plate', plate);
  await tour.fillField('reservations.email', `${plate}@example.org`);
  await tour.pressButton('reservations.confirm');
  await tour.inspect('ReserveParking-repriced', 'reservations.priceChanged');

  await app.postControl('/partner-mode', { plate, mode: 'unavailable' });
  await tour.pressButton('reservations.confirm');
  await tour.inspect('Reservation-pending', 'reservations.pendingNotice');
});
