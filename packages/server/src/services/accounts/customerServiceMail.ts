// Asks customer service to block tags on the toll network.

import type { ServerContext } from '../../context';
import { sendMail } from '../mail/mailer';
import { formatParisDateTime } from '../support/formatParisDateTime';
import { getOperator } from './operator';

export const LOST_TAG_MAIL_JOB = 'send_lost_tag_mail';
export const DELETION_MAIL_JOB = 'send_deletion_mail';

/** Sends nothing for a tag that has been reactivated meanwhile. */
export async function sendLostTagMail(
  { config, db }: ServerContext,
  { tagId }: { tagId: string }
): Promise<void> {
  const tag = await db
    .selectFrom('tags')
    .innerJoin('users', 'users.id', 'tags.userId')
    .select(['number', 'plate', 'lostAt'])
    .select(['customerRef', 'firstName', 'lastName', 'email', 'deletedAt'])
    .where('tags.id', '=', tagId)
    .executeTakeFirst();
  if (!tag?.lostAt) return;

  await sendMail(config, {
    to: (await getOperator(db)).supportEmail,
    replyTo: tag.deletedAt ? undefined : tag.email,
    subject: `Badge ${tag.number} déclaré perdu ou volé`,
    paragraphs: [
      `${tag.firstName} ${tag.lastName} (client ${tag.customerRef}) a déclaré perdu ou volé le badge ${tag.number} (${tag.plate}) le ${formatParisDateTime(tag.lostAt)}.`,
      `Bloquez-le sur le réseau, puis confirmez le blocage\u00a0:\nnpm run ops -- tag block ${tag.number}`,
    ],
  });
}

export async function sendDeletionMail(
  { config, db }: ServerContext,
  { userId }: { userId: string }
): Promise<void> {
  const { customerRef } = await db
    .selectFrom('users')
    .select('customerRef')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const tags = await db
    .selectFrom('tags')
    .select('number')
    .where('userId', '=', userId)
    .where('status', '=', 'blocked_pending')
    .orderBy('number')
    .execute();

  await sendMail(config, {
    to: (await getOperator(db)).supportEmail,
    subject: `Compte ${customerRef} supprimé`,
    paragraphs: [
      `Le client ${customerRef} a supprimé son compte, ce qui met fin à son abonnement. Les sommes dues restent facturées.`,
      ...tags.map(
        ({ number }) =>
          `Bloquez le badge ${number} sur le réseau, puis confirmez le blocage\u00a0:\nnpm run ops -- tag block ${number}`
      ),
    ],
  });
}
