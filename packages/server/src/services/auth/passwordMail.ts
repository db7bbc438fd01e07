// Mails password links. The job creates the link, so the queue holds no token.

import type { Language } from '@voiela/shared';
import { requireSetting } from '../../config/requireSetting';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { findUserByEmail } from '../accounts/users';
import { sendMail } from '../mail/mailer';
import { enqueueJob } from '../queue/enqueueJob';
import { createPasswordLink, type PasswordLinkPurpose } from './passwordLinks';

export const PASSWORD_MAIL_JOB = 'send_password_mail';

export interface PasswordMailPayload {
  userId: string;
  purpose: PasswordLinkPurpose;
  language: Language;
}

const MAIL_TEXT = {
  fr: {
    invitation: {
      subject: 'Activez votre compte Voielà',
      body: 'Vos trajets, vos factures et vos badges vous attendent dans l’application. Choisissez votre mot de passe avec ce lien, valable 7 jours.',
    },
    reset: {
      subject: 'Votre mot de passe Voielà',
      body: 'Choisissez un nouveau mot de passe avec ce lien, valable une heure. Si vous n’avez rien demandé, ignorez ce message.',
    },
    greeting: 'Bonjour',
    action: 'Choisir mon mot de passe',
  },
  en: {
    invitation: {
      subject: 'Activate your Voielà account',
      body: 'Your journeys, invoices and tags are waiting in the app. Choose your password with this link, valid for 7 days.',
    },
    reset: {
      subject: 'Your Voielà password',
      body: 'Choose a new password with this link, valid for one hour. If you did not ask for it, ignore this message.',
    },
    greeting: 'Hello',
    action: 'Choose my password',
  },
};

export async function enqueuePasswordMail(
  db: Database,
  payload: PasswordMailPayload
): Promise<void> {
  await enqueueJob(db, PASSWORD_MAIL_JOB, payload, {
    key: payload.userId,
    // A bulk invitation must not delay other jobs.
    priority: payload.purpose === 'invitation' ? 1 : 0,
  });
}

export function assertLinkMailConfigured({ config }: ServerContext): void {
  requireSetting(config, 'PUBLIC_URL');
  requireSetting(config, 'SMTP_URL');
  requireSetting(config, 'MAIL_FROM');
}

/** Succeeds for an unknown `email` too, so that it reveals no account. */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  language: Language
): Promise<void> {
  assertLinkMailConfigured(context);
  const user = await findUserByEmail(context.db, email);
  if (!user) return;
  await enqueuePasswordMail(context.db, {
    userId: user.id,
    purpose: 'reset',
    language,
  });
}

export async function sendPasswordMail(
  context: ServerContext,
  { userId, purpose, language }: PasswordMailPayload
): Promise<void> {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'email', 'firstName'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!user) return;

  const text = MAIL_TEXT[language];
  const url = await createPasswordLink(context, user, purpose);
  await sendMail(context.config, {
    to: user.email,
    subject: text[purpose].subject,
    paragraphs: [`${text.greeting} ${user.firstName},`, text[purpose].body],
    action: { label: text.action, url },
  });
}
