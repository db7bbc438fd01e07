import { DEMO_LOGINS } from '../../dev/demo/logins';
import { defineTour } from './support/defineTour';

defineTour('consumption', async ({ tour, app }) => {
  await app.launchSignedIn(DEMO_LOGINS.regular.email);
  await tour.inspect('Home-subscriber', 'home.lastInvoice');
  await app.pressButton(tour.getLabel('home.seeConsumption'));
  await tour.inspectRequestStates('Consumption', /\/api\/consumption\?/, () =>
    tour.pressButton('billing.consumption.previousMonth')
  );
  const invoicedCharge = app.getButton(/FA-/).first();
  await tour.inspect('Consumption-filled', invoicedCharge);

  await invoicedCharge.click();
  await tour.inspect('Charge-invoiced', 'billing.charge.documents');
  await tour.visitScreen(
    'support.dispute.action',
    'Dispute-empty',
    'support.attachment.label'
  );
  await tour.goBack();

  await tour.pressButton('billing.report.title');
  await tour.inspect('TripReport-filled', 'billing.report.intro');
  await app.page.getByRole('radio', { name: 'CSV' }).click();
  await tour.visitScreen(
    'billing.report.download',
    'Document-spreadsheet',
    'billing.document.readyTitle'
  );
  await tour.goBack();

  await app.setOffline(true);
  await tour.inspect('Consumption-cached', 'common.offlineSince');
  await tour.goBack();
  await tour.inspect('Home-cached', 'common.offlineSince');
});

defineTour('invoices', async ({ tour, app, page }) => {
  await tour.inspectRequestStates('Invoices', /\/api\/invoices$/, async () => {
    await app.launchSignedIn(DEMO_LOGINS.regular.email);
    await tour.pressButton('billing.invoices.title');
  });
  const newestInvoice = app.getButton(/FA-/).first();
  await tour.inspect('Invoices-filled', newestInvoice);

  await tour.inspectRequestStates('Document', /\/api\/invoices\/.*pdf/, () =>
    newestInvoice.click()
  );
  await tour.inspect(
    'Document-invoice',
    page.getByRole('img', { name: /FA-/ })
  );
  await tour.pressButton('billing.document.share');
  await tour.inspect('Document-share', 'billing.document.printFile');

  await app.launchSignedIn(DEMO_LOGINS.withoutInvoices.email);
  await tour.visitScreen(
    'billing.invoices.title',
    'Invoices-empty',
    'billing.invoices.emptyTitle'
  );
  await app.pressButton(tour.getLabel('home.seeConsumption'));
  await tour.inspect('Consumption-empty', 'billing.consumption.emptyTitle');
});
