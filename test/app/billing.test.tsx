import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDocumentParams } from '@voiela/mobile/src/helpers/billingFiles';
import { signOut } from '@voiela/mobile/src/services/auth';
import { downloadFile } from '@voiela/mobile/src/services/downloads';
import { useSessionStore } from '@voiela/mobile/src/stores/sessionStore';
import { MINUTE_MS } from '@voiela/shared';
import {
  openTab,
  pressButton,
  pressByRole,
  setUpApp,
  submitSignInForm,
} from './support/setUpApp';

const app = setUpApp();
let subscriber;
let passage;
let invoice;

beforeEach(() => {
  subscriber = app.server.auth.createSubscriber(2);
  passage = app.server.billing.addPassage(subscriber);
  invoice = app.server.billing.addInvoice(subscriber);
});

async function openFromHome(...buttonNames: (string | RegExp)[]) {
  await app.storeSession(subscriber);
  await app.launch();
  for (const name of buttonNames) await pressButton(name);
}

const openConsumption = () => openFromHome(/Voir ma consommation/);
const openCharge = () => openFromHome(/Voir ma consommation/, /Valence Nord/);
const openInvoice = () => openFromHome(/Dernière facture/);

test('Home hides the figures once the session has expired', async () => {
  await openFromHome();
  await screen.findByText('7,90 €');
  app.server.auth.expireSessions();
  await app.restart();
  await screen.findByRole('button', { name: 'Se reconnecter' });
  expect(screen.queryByText('7,90 €')).toBeNull();
});

test('Home refreshes its figures when its tab is opened a minute later', async () => {
  await openFromHome();
  await screen.findByText('7,90 €');
  await openTab('Menu');
  app.server.billing.addPassage(subscriber);
  app.advanceClock(MINUTE_MS);
  await openTab('Accueil');
  expect(await screen.findByText('15,80 €')).toBeVisible();
});

test("a second user does not see the first one's disputed charge", async () => {
  await openCharge();
  await pressButton(/^Contester/);
  app.server.auth.expireSessions();
  app.returnToForeground();
  await submitSignInForm(app.server.auth.createSubscriber());
  await screen.findByText('Voir ma consommation');
  expect(
    screen.queryAllByText(/Valence Nord/, { includeHiddenElements: true })
      .length
  ).toBe(0);
});

describe('Consumption', () => {
  test('filters a loaded month by tag while offline', async () => {
    const [, secondTag] = subscriber.tags;
    app.server.billing.addPassage(subscriber, {
      tagId: secondTag.id,
      exitStation: 'Chanas',
    });
    await openConsumption();
    await screen.findByRole('radio', { name: secondTag.plate });
    await screen.findByText(/Valence Nord/);
    app.setOffline(true);
    await pressByRole('radio', secondTag.plate);
    await waitFor(() =>
      expect(screen.queryAllByText(/Valence Nord/).length).toBe(0)
    );
    expect(screen.getByText(/Chanas/)).toBeOnTheScreen();
  });

  test('shows no total for a month that was never loaded, while offline', async () => {
    await openConsumption();
    app.setOffline(true);
    await pressButton('Mois précédent');
    await screen.findByText('Vous êtes hors ligne');
    expect(screen.queryByText('0,00 €')).toBeNull();
  });

  test('leaves a held passage out of the total', async () => {
    passage.billingStatus = 'held';
    await openConsumption();
    await screen.findByText('En cours de vérification');
    expect(screen.getByText('0,00 €')).toBeOnTheScreen();
  });
});

describe('the business switch', () => {
  test('shows in the list after the save', async () => {
    await openCharge();
    fireEvent.press(await screen.findByRole('switch'));
    await pressButton('Retour');
    expect(await screen.findByText(/· Pro$/)).toBeOnTheScreen();
  });

  test('moves back and shows the error when the save fails', async () => {
    await openCharge();
    app.setOffline(true);
    fireEvent.press(await screen.findByRole('switch'));
    await screen.findByText(/Pas de connexion/);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

test('Invoices shows a credit note and what is owed to the subscriber', async () => {
  app.server.billing.addCreditNote(subscriber, invoice, passage);
  await openFromHome('Factures');
  await screen.findByText('-7,90 €');
  expect(screen.getByText(/7,90 € en votre faveur/)).toBeOnTheScreen();
});

test('a first day after the last day moves the last day too', async () => {
  await openFromHome(/Voir ma consommation/, 'Relevé de trajets', /^Du/);
  fireEvent(
    await screen.findByTestId('date-time-picker'),
    'confirm',
    new Date('2090-06-15')
  );
  expect(await screen.findAllByText('15 juin 2090')).toHaveLength(2);
});

describe('the document viewer', () => {
  test('offers Retry for a PDF that was never downloaded, while offline', async () => {
    await openFromHome();
    await screen.findByText('Dernière facture');
    app.setOffline(true);
    await pressButton(/Dernière facture/);
    await screen.findByText('Vous êtes hors ligne');
    app.server.switches.isOffline = false;
    await pressButton('Réessayer');
    expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
  });

  test('downloads a damaged PDF again', async () => {
    await openInvoice();
    fireEvent(
      await screen.findByTestId('pdf'),
      'error',
      new Error('Invalid PDF')
    );
    await pressButton('Réessayer');
    await screen.findByTestId('pdf');
    expect(app.device.files.writeFile).toHaveBeenCalledTimes(2);
  });

  test('says so when printing fails', async () => {
    app.device.fileActions.printFile.mockRejectedValue(
      new Error('No print service')
    );
    await openFromHome(/Dernière facture/, 'Partager', 'Imprimer');
    expect(await screen.findByText(/n’a pas abouti/)).toBeOnTheScreen();
  });

  test('leaves no file when the user signs out while it is being written', async () => {
    const { files } = app.device;
    files.writeFile.mockImplementation(async (path, bytes) => {
      await signOut();
      files.entries.set(path, bytes);
    });
    await openInvoice();
    await waitFor(() => expect(files.deleteFile).toHaveBeenCalled());
    expect(files.entries.size).toBe(0);
  });

  test('writes no file when the response arrives after sign-out', async () => {
    await openFromHome();
    const download = downloadFile(buildDocumentParams(invoice).remoteFile);
    await act(async () => {
      useSessionStore.setState({ user: null, tokens: null });
      await expect(download).rejects.toThrow('ended during the download');
    });
    expect(app.device.files.writeFile).not.toHaveBeenCalled();
  });
});
