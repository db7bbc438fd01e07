import { screen } from '@testing-library/react-native';
import { findTab, pressButton, setUpApp } from './support/setUpApp';

const CRASH_TITLE = 'Cet écran a rencontré un problème';
const renderError = new Error('PdfView failed to render.');
const app = setUpApp();
let isViewBroken;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isViewBroken = true;
  const { PdfView } = app.device;
  app.device.PdfView = props => {
    if (isViewBroken) throw renderError;
    return <PdfView {...props} />;
  };

  const subscriber = app.server.auth.createSubscriber();
  app.server.billing.addInvoice(subscriber);
  await app.storeSession(subscriber);
  await app.launch();
  await pressButton(/Dernière facture/);
  await screen.findByText(CRASH_TITLE);
});

afterEach(() => jest.mocked(console.error).mockRestore());

test('Back leaves a crashed screen', async () => {
  await pressButton('Retour');
  expect(await findTab('Accueil')).toBeSelected();
  expect(screen.queryByText(CRASH_TITLE)).toBeNull();
});

test('Retry renders a crashed screen again', async () => {
  isViewBroken = false;
  await pressButton('Réessayer');
  expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
});

test('a crash is reported', () => {
  expect(app.device.reportError).toHaveBeenCalledWith(renderError);
});
