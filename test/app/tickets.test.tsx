import { fireEvent, screen } from '@testing-library/react-native';
import { PDF_BYTES } from '@voiela/server/src/__tests__/support/ticketFixtures';
import { MAX_ATTACHMENT_BYTES } from '@voiela/shared';
import {
  fillField,
  openTab,
  pressButton,
  setUpApp,
  submitSignInForm,
} from './support/setUpApp';

const app = setUpApp();
const getServerTickets = () => app.server.support.tickets;

async function openMenuItem(name: RegExp) {
  await openTab('Menu');
  await pressButton(name);
}

async function writeTicket() {
  await openMenuItem(/Nous contacter/);
  await fillField('Objet', 'Badge muet');
  await fillField('Message', 'Il ne bipe plus.');
}

async function pickFile(content: Buffer, sizeBytes = content.length) {
  const path = `attachments/${sizeBytes}/recu.pdf`;
  app.device.files.entries.set(path, content);
  app.device.pickAttachment.mockResolvedValueOnce({
    path,
    mimeType: 'application/pdf',
    sizeBytes,
  });
  await pressButton('PDF');
}

async function attachFile(content: Buffer) {
  await pickFile(content);
  await screen.findByText('recu.pdf');
}

async function submitFailingTicket() {
  await pressButton('Envoyer');
  await screen.findByText('Échec de l’envoi');
}

async function submitOffline() {
  app.setOffline(true);
  await submitFailingTicket();
  app.setOffline(false);
}

async function retryTicket() {
  await pressButton('Réessayer');
  await screen.findByText('Demande envoyée');
}

async function openFailedTicket() {
  await openMenuItem(/Mes demandes/);
  await pressButton(/Non envoyée/);
}

describe('a visitor', () => {
  beforeEach(async () => {
    await app.launch();
    await writeTicket();
    await fillField('E-mail pour la réponse', 'visitor@example.org');
  });

  test('must give a valid email', async () => {
    await fillField('E-mail pour la réponse', 'visitor');
    await pressButton('Envoyer');
    expect(await screen.findByText(/nom@exemple.fr/)).toBeVisible();
  });

  test('finds the draft and its attachment after a restart', async () => {
    await attachFile(PDF_BYTES);
    await app.restart();
    await openMenuItem(/Nous contacter/);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      'Il ne bipe plus.'
    );
    expect(screen.getByText('recu.pdf')).toBeVisible();
  });

  test('cannot attach a file over the size limit', async () => {
    await pickFile(PDF_BYTES, MAX_ATTACHMENT_BYTES + 1);
    expect(await screen.findByText(/Ce fichier dépasse/)).toBeVisible();
    expect(app.device.files.entries.size).toBe(0);
  });

  test('sees an error when the camera is refused', async () => {
    app.device.pickAttachment.mockRejectedValueOnce(new Error('permission'));
    await pressButton('Appareil photo');
    expect(await screen.findByText(/Vérifiez les autorisations/)).toBeVisible();
  });

  test('creates one ticket with a double tap', async () => {
    const sendButton = screen.getByRole('button', { name: 'Envoyer' });
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await screen.findByText('Demande envoyée');
    expect(getServerTickets()).toHaveLength(1);
  });

  test('creates one ticket with a retry after a lost response', async () => {
    app.server.support.switches.isResponseLost = true;
    await submitFailingTicket();
    app.server.support.switches.isResponseLost = false;
    await retryTicket();
    expect(getServerTickets()).toHaveLength(1);
  });

  test('can replace a refused attachment', async () => {
    await attachFile(Buffer.from('text'));
    await submitFailingTicket();
    await pressButton('Retirer la pièce jointe');
    await attachFile(PDF_BYTES);
    await retryTicket();
    expect(getServerTickets()).toMatchObject([
      { attachmentMimeType: 'application/pdf' },
    ]);
  });

  test('can send when the storage is full', async () => {
    app.device.storage.setItem.mockRejectedValue(new Error('disk full'));
    await pressButton('Envoyer');
    expect(await screen.findByText('Demande envoyée')).toBeVisible();
  });

  test('sees the sent ticket after a restart', async () => {
    await pressButton('Envoyer');
    await screen.findByText('Demande envoyée');
    await app.restart();
    await openMenuItem(/Mes demandes/);
    expect(await screen.findByText(/SC-100001/)).toBeVisible();
  });

  test('stays the author when a subscriber retries the ticket', async () => {
    await submitOffline();
    await pressButton('Retour');
    await app.signIn(app.server.auth.createSubscriber());
    await openFailedTicket();
    await retryTicket();
    expect(getServerTickets()).toMatchObject([
      { email: 'visitor@example.org' },
    ]);
  });
});

describe('a subscriber', () => {
  let subscriber;

  beforeEach(async () => {
    subscriber = app.server.auth.createSubscriber();
    await app.storeSession(subscriber);
    await app.launch();
    await writeTicket();
  });

  test('signs in again and retries after the session expired', async () => {
    await submitOffline();
    app.server.auth.expireSessions();
    app.returnToForeground();
    await submitSignInForm(subscriber);
    await retryTicket();
    expect(getServerTickets()).toMatchObject([
      { email: subscriber.user.email },
    ]);
  });

  test('sees a ticket as sent, without a retry, after a lost response', async () => {
    app.server.support.switches.isResponseLost = true;
    await pressButton('Envoyer');
    await screen.findByText(/Échec de l’envoi|Demande envoyée/);
    await app.restart();
    await openMenuItem(/Mes demandes/);
    expect(await screen.findByText('Envoyée')).toBeVisible();
  });

  test('leaves no ticket or attachment on the phone at sign-out', async () => {
    await attachFile(PDF_BYTES);
    await submitOffline();
    await pressButton('Retour');
    await pressButton('Se déconnecter');
    await screen.findByRole('button', { name: 'Se connecter' });
    expect(JSON.stringify([...app.device.storage.entries])).not.toContain(
      'Badge muet'
    );
    expect(app.device.files.entries.size).toBe(0);
  });
});
