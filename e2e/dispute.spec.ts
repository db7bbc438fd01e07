import { DEMO_LOGINS } from '../dev/demo/logins';
import { DEMO_CONTACTS } from '../dev/demo/operator';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

// Only the demo subscriber has invoices. Other tests read their newest month.
async function openMonthBeforeLast(app: AppDriver) {
  await app.pressButton('Voir ma consommation');
  await app.pressButton('Mois précédent');
  await app.pressButton('Mois précédent');
}

test('a dispute ends in a credit note, on its line and in Invoices', async ({
  app,
}) => {
  await app.launchSignedIn(DEMO_LOGINS.regular.email);
  await openMonthBeforeLast(app);
  await app
    .getButton(/Facture FA-/)
    .first()
    .click();
  await app.pressButton('Contester ce montant');
  await app.fillField('Message', 'Je n’ai pas fait ce trajet.');
  await app.pressButton('Envoyer');
  const reference = await app.getText(/^SC-\d+$/).textContent();

  const mail = await app.waitForMail(
    DEMO_CONTACTS.supportEmail,
    new RegExp(reference)
  );
  const args = /^npm run ops -- (.+)$/m.exec(mail.text)[1].split(' ');
  const { output } = await app.postControl('/ops', { args });
  const creditNoteNumber = /number: ([\w-]+)/.exec(output)[1];

  await app.launch();
  await openMonthBeforeLast(app);
  await app.pressButton(`Avoir ${creditNoteNumber}`);
  await expect(app.getButton(reference)).toBeVisible();

  await app.launch();
  await app.pressButton(/^Factures/);
  await expect(app.getButton(creditNoteNumber)).toBeVisible();
});
