// Mails the link that confirms a new address. The job creates the token, so the
// queue holds none.

import type { ServerContext } from '../../context';
import { findUserByEmail } from '../accounts/users';
import { sendMail } from '../mail/mailer';
import { buildPageUrl } from './buildPageUrl';
import { generateToken, hashSecret } from './secrets';

export const EMAIL_CHANGE_MAIL_JOB = 'send_email_change_mail';

// The recipient is unverified, so the text holds nothing from the account.
const MAIL_TEXT = {
  fr: {
    subject: 'Confirmez votre nouvelle adresse e-mail',
    paragraphs: [
      'Bonjour,',
      'Confirmez dans les 24 heures que cette adresse devient celle de votre compte Voielà. Si vous n’avez rien demandé, ignorez ce message.',
    ],
    label: 'Confirmer mon adresse',
  },
  en: {
    subject: 'Confirm your new email address',
    paragraphs: [
      'Hello,',
      'Confirm within 24 hours that your Voielà account should use this address. If you did not ask for this, ignore this message.',
    ],
    label: 'Confirm my address',
  },
};

/** Sends nothing to an address that already has an account. */
export async function sendEmailChangeMail(
  { config, db, getCurrentTime }: ServerContext,
  { userId }: { userId: string }
): Promise<void> {
  const token = generateToken();
  const change = await db
    .updateTable('emailChanges')
    .set({ tokenHash: hashSecret(token) })
    .where('userId', '=', userId)
    .where('expiresAt', '>', getCurrentTime())
    .returning(['newEmail', 'language'])
    .executeTakeFirst();
  if (!change || (await findUserByEmail(db, change.newEmail))) return;

  const { label, ...text } = MAIL_TEXT[change.language];
  const path = `/email/confirm?lang=${change.language}&token=${token}`;
  await sendMail(config, {
    ...text,
    to: change.newEmail,
    action: { label, url: buildPageUrl(config, path) },
  });
}
