import type { ServerContext } from '../../context';
import { assertLinkMailConfigured, enqueuePasswordMail } from './passwordMail';

const BATCH_SIZE = 500;

async function inviteBatch(context: ServerContext): Promise<number> {
  return context.db.transaction().execute(async trx => {
    const pendingIdQuery = trx
      .selectFrom('users')
      .select('id')
      .where('invitedAt', 'is', null)
      .where('passwordHash', 'is', null)
      .where('deletedAt', 'is', null)
      .limit(BATCH_SIZE)
      .forNoKeyUpdate();
    const users = await trx
      .updateTable('users')
      .set({ invitedAt: context.getCurrentTime() })
      .where('id', 'in', pendingIdQuery)
      .returning('id')
      .execute();
    for (const user of users) {
      await enqueuePasswordMail(trx, {
        userId: user.id,
        purpose: 'invitation',
        language: 'fr',
      });
    }
    return users.length;
  });
}

/** Queues one invitation for each uninvited subscriber without a password. */
export async function inviteSubscribers(
  context: ServerContext,
  reportProgress: (invitedCount: number) => void
): Promise<number> {
  assertLinkMailConfigured(context);
  let invitedCount = 0;
  for (;;) {
    const batchCount = await inviteBatch(context);
    if (batchCount === 0) return invitedCount;
    invitedCount += batchCount;
    reportProgress(invitedCount);
  }
}
