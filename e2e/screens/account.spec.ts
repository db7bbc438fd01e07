import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins';
import { defineTour } from './support/defineTour';

defineTour('a visitor who signs in', async ({ tour, app }) => {
  await app.launch();
  await tour.inspect('Home-visitor', 'home.offerMessage');
  await tour.inspectRequestStates('Plans', /\/api\/plans/, () =>
    tour.pressButton('accounts.plans.title')
  );
  await tour.inspect('Plans-filled', 'accounts.plans.feeKind.monthly');
  await tour.goBack();

  await tour.visitScreen(
    'accounts.signIn.submit',
    'SignIn-empty',
    'accounts.signIn.intro'
  );
  await tour.openTab('Account');
  await tour.pressButton('accounts.signIn.submit');
  await tour.inspect('SignIn-invalid', 'fieldErrors.required');
  await tour.fillField('accounts.signIn.email', DEMO_LOGINS.locked.email);
  await tour.fillField('accounts.signIn.password', DEMO_PASSWORD);
  await tour.pressButton('accounts.signIn.submit');
  await tour.inspect('SignIn-locked', 'errors.account_locked');
});

defineTour('the account', async ({ tour, app }) => {
  const { id, email } = await app.createSubscriber();
  await tour.inspectRequestStates('Account', /\/api\/me$/, async () => {
    await app.launchSignedIn(email);
    await tour.openTab('Account');
  });
  await tour.inspect('Account-filled', 'accounts.subscription.payment');

  await tour.pressButton('accounts.profile.edit');
  await tour.fillField('accounts.profile.phone', '123');
  await tour.pressButton('common.save');
  await tour.inspect('EditProfile-invalid', 'fieldErrors.invalid_phone');
  await tour.goBack();
  await app.pressDialogButton(tour.getLabel('common.discard'));

  await app.pressButton(tour.getLabel('accounts.tag.numbered'));
  await tour.inspect('Tag-active', 'accounts.tag.declareLost');
  await tour.visitScreen(
    'accounts.tag.nickname',
    'EditTag-filled',
    'accounts.tag.editTitle'
  );
  await tour.pressButton('accounts.tag.declareLost');
  await app.pressDialogButton(tour.getLabel('accounts.tag.lostConfirm'));
  await tour.inspect('Tag-lost', 'accounts.tag.notices.blocked_pending');
  await tour.goBack();

  await tour.pressButton('accounts.email.change');
  await tour.inspect('ChangeEmail-empty', 'accounts.email.intro');
  await tour.fillField('accounts.email.new', `new.${email}`);
  await tour.fillField('accounts.password.current', DEMO_PASSWORD);
  await tour.pressButton('accounts.email.submit');
  await tour.inspect('ChangeEmail-sent', 'accounts.email.sent.title');
  await tour.goBack();

  await tour.visitScreen(
    'accounts.password.change',
    'ChangePassword-empty',
    'accounts.password.intro'
  );
  await tour.visitScreen(
    'accounts.export.open',
    'ExportData-filled',
    'accounts.export.intro'
  );
  await tour.visitScreen(
    'accounts.deletion.title',
    'DeleteAccount-empty',
    'accounts.deletion.submit'
  );

  await app.postControl(`/users/${id}/expire-session`);
  await app.launch();
  await tour.inspect('Home-expired', 'home.expiredTitle');
});
