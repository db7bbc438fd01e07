import { randomInt } from 'node:crypto';
import { DEMO_TAG_CAR_PARK } from '../../dev/demo/places/tagCarPark';
import { defineTour } from './support/defineTour';

const { name, lat, lng } = DEMO_TAG_CAR_PARK;

defineTour('a parking session', async ({ tour, app, page }) => {
  const { id, email } = await app.createSubscriber();
  await app.launchSignedIn(email);
  await tour.openTab('Map');
  await page.getByTestId('place-row').filter({ hasText: name }).click();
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
  await app.setOffline(true);
  await tour.pressButton('parking.exit');
  await tour.inspect('ParkingSession-offline', 'parking.exitQueued');
  await app.setOffline(false);
  await tour.inspect('ParkingSession-closed', 'parking.addedToBill');
});

defineTour('a reservation', async ({ tour, app, page }) => {
  const plate = `T${randomInt(1e6, 1e7)}`;
  await app.launch();
  await tour.openTab('Trips');
  await tour.pressButton('reservations.formTitle');
  await page.getByTestId('place-row').first().click();
  await tour.pressButton('reservations.reserve');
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
