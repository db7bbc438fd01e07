import { defineTour } from './support/defineTour';

defineTour('the menu and help', async ({ tour, app, page }) => {
  await tour.inspectRequestStates('Help', /\/api\/help/, async () => {
    await app.launch();
    await tour.openTab('Menu');
    await tour.pressButton('support.help.title');
  });
  await page.getByRole('button', { name: /\?$/ }).first().click();
  await tour.inspect('Help-filled', 'support.help.allTopics');
  await page.getByRole('searchbox').fill('zzz');
  await tour.inspect('Help-empty', 'support.help.emptyTitle');
  await tour.goBack();

  await tour.inspect('Menu-visitor', 'menu.preferences');
  const choices = page.getByRole('radiogroup');
  await tour.visitScreen('menu.navApp', 'NavApp-filled', choices);
  await tour.visitScreen('menu.language', 'Language-filled', choices);
  await tour.visitScreen('menu.appearance', 'Appearance-filled', choices);
  await tour.visitScreen(
    'menu.suggest',
    'Suggestion-empty',
    'support.suggestion.intro'
  );
  await tour.visitScreen(
    'menu.about.title',
    'About-filled',
    'menu.about.privacy'
  );
});

defineTour('tickets', async ({ tour, app }) => {
  const { email } = await app.createSubscriber();
  await tour.inspectRequestStates('Tickets', /\/api\/tickets/, async () => {
    await app.launchSignedIn(email);
    await tour.openTab('Menu');
    await tour.pressButton('support.tickets.title');
  });
  await tour.inspect('Tickets-empty', 'support.tickets.emptyTitle');
  await tour.pressButton('support.tickets.create');
  await tour.inspect('Contact-empty', 'support.contact.call');

  await tour.fillField('support.contact.subject', 'Badge muet');
  await tour.fillField('support.contact.message', 'Il ne bipe plus au péage.');
  await app.setOffline(true);
  await tour.pressButton('support.send');
  await tour.inspect('Ticket-failed', 'support.ticket.titles.failed');
  await app.setOffline(false);
  await tour.pressButton('common.retry');
  await tour.inspect('Ticket-sent', 'support.ticket.titles.sent');
  await tour.goBack();
  await tour.inspect('Tickets-filled', app.getButton('Badge muet'));
});
