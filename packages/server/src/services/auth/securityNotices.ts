// Tells a subscriber about a sensitive change. The recipient may no longer be in
// `users`, so it waits in its own table, and not in the job's payload.

import { DAY_MS } from '@voiela/shared';
import type { Insertable } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { getOperator } from '../accounts/operator';
import { sendMail } from '../mail/mailer';
import { enqueueJob } from '../queue/enqueueJob';

export const SECURITY_NOTICE_JOB = 'send_security_notice';
export const SECURITY_NOTICE_TTL_MS = 7 * DAY_MS;

const MAIL_TEXT = {
  fr: {
    password_changed: {
      subject: 'Votre mot de passe Voielà a été modifié',
      body: 'Votre mot de passe a été modifié, et vos autres appareils ont été déconnectés.',
    },
    email_changed: {
      subject: 'Votre adresse e-mail Voielà a été modifiée',
      body: 'Votre compte utilise désormais une autre adresse e-mail. Celle-ci ne permet plus de vous connecter.',
    },
    account_deleted: {
      subject: 'Votre compte Voielà a été supprimé',
      body: 'Votre compte est supprimé et votre abonnement a pris fin. Vos factures sont conservées comme la loi l’exige, et les sommes dues restent à régler.',
    },
    greeting: 'Bonjour,',
    warning:
      'Si vous n’êtes pas à l’origine de cette demande, prévenez sans attendre le service client :',
  },
  en: {
    password_changed: {
      subject: 'Your Voielà password was changed',
      body: 'Your password was changed, and your other devices were signed out.',
    },
    email_changed: {
      subject: 'Your Voielà email address was changed',
      body: 'Your account now uses another email address. You can no longer sign in with this one.',
    },
    account_deleted: {
      subject: 'Your Voielà account was deleted',
      body: 'Your account is deleted and your subscription has ended. Your invoices are kept as the law requires, and what you owe remains payable.',
    },
    greeting: 'Hello,',
    warning: 'If this was not you, tell customer service straight away:',
  },
};

export async function enqueueSecurityNotice(
  trx: Database,
  notice: Insertable<Tables['securityNotices']>
): Promise<void> {
  const { id } = await trx
    .insertInto('securityNotices')
    .values(notice)
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(trx, SECURITY_NOTICE_JOB, { noticeId: id });
}

export async function sendSecurityNotice(
  { config, db }: ServerContext,
  { noticeId }: { noticeId: string }
): Promise<void> {
  const notice = await db
    .selectFrom('securityNotices')
    .selectAll()
    .where('id', '=', noticeId)
    .executeTakeFirst();
  if (!notice) return;

  const text = MAIL_TEXT[notice.language];
  const { subject, body } = text[notice.kind];
  const { supportEmail } = await getOperator(db);
  await sendMail(config, {
    to: notice.email,
    replyTo: supportEmail,
    subject,
    paragraphs: [text.greeting, body, `${text.warning} ${supportEmail}`],
  });
  await db.deleteFrom('securityNotices').where('id', '=', noticeId).execute();
}
