import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const TICKET_SUBJECT = 'Demande confidentielle';

/** Returns the app's storage, keychain and files as one text. */
function readPhoneContents({ page }: AppDriver) {
  return page.evaluate(async () => {
    const files = await (await caches.open('files')).matchAll();
    const fileTexts = await Promise.all(files.map(file => file.text()));
    return JSON.stringify([{ ...localStorage }, fileTexts]);
  });
}

async function createFileAndTicket(app: AppDriver) {
  await app.openTab('Compte');
  await app.pressButton('Exporter mes données');
  await app.pressButton('Partager');
  await app.pressDialogButton('OK');
  await app.pressButton('Retour');

  await app.openTab('Menu');
  await app.pressButton('Nous contacter');
  await app.fillField('Objet', TICKET_SUBJECT);
  await app.fillField('Message', 'Mon badge ne bipe plus.');
  await app.pressButton('Envoyer');
  await expect(app.getText('Demande envoyée')).toBeVisible();
  await app.pressButton('Retour');
}

async function signOut(app: AppDriver) {
  await app.pressButton('Se déconnecter');
  await app.pressDialogButton('Se déconnecter');
  await app.openTab('Compte');
}

// The app keeps running, so the first user's screens stay mounted.
async function expireSession(app: AppDriver, userId: string) {
  await app.openTab('Compte');
  await app.pressButton('Exporter mes données');
  await expect(app.getButton('Partager')).toBeVisible();
  await app.page.route(
    '**/api/me/export',
    async route => {
      await app.postControl(`/users/${userId}/expire-session`);
      await route.continue();
    },
    { times: 1 }
  );
  await app.pressButton('Partager');
  await expect(app.getText('Votre session a expiré')).toBeVisible();
  await app.pressButton('Retour');
}

for (const [name, endSession] of [
  ['a sign-out', signOut],
  ['an expired sign-in', expireSession],
] as const) {
  test(`after ${name}, a second user sees nothing of the first one's account, files or tickets`, async ({
    app,
    page,
  }) => {
    const firstUser = await app.createSubscriber();
    const secondUser = await app.createSubscriber();
    const markers = [
      firstUser.id,
      firstUser.email,
      firstUser.tagNumber,
      TICKET_SUBJECT,
      'exportedAt',
    ];
    // Screens show a tag number in groups of digits.
    const findMarkers = text =>
      markers.filter(marker =>
        text.replace(/(?<=\d) (?=\d)/g, '').includes(marker)
      );
    const findStoredMarkers = async () =>
      findMarkers(await readPhoneContents(app));
    await app.launchSignedIn(firstUser.email);
    await createFileAndTicket(app);
    await expect.poll(findStoredMarkers).toEqual(markers);

    await endSession(app, firstUser.id);
    await app.submitSignInForm(secondUser.email);
    await expect(app.getText(secondUser.customerRef)).toBeVisible();
    await app.openTab('Menu');
    await app.pressButton('Mes demandes');
    await expect(app.getText('Aucune demande')).toBeVisible();
    expect(findMarkers(await page.content())).toEqual([]);
    expect(await findStoredMarkers()).toEqual([]);
  });
}
