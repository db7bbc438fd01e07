import { userInfo } from 'node:os';
import type { ServerContext } from '../../context';
import { findUserByEmail } from '../accounts/users';
import type { Counts } from '../imports/reporter';

function getActorName(): string {
  try {
    return process.env.SUDO_USER ?? userInfo().username;
  } catch {
    // A container may run under a uid that has no passwd entry.
    return `uid ${process.getuid?.()}`;
  }
}

/** Keeps feed credentials and email addresses out of the audit log. */
async function redactArgument(
  { db }: ServerContext,
  argument: string
): Promise<string> {
  const url = /https?:\/\/.+/i.exec(argument)?.[0];
  if (url && URL.canParse(url)) {
    const { origin, pathname } = new URL(url);
    return argument.replace(url, origin + pathname);
  }
  if (!/^[^/]+@[^/]+$/.test(argument)) return argument;
  return (
    (await findUserByEmail(db, argument))?.customerRef ?? '<unknown email>'
  );
}

/**
 * Writes the audit row before `operation` starts, so that a killed command also
 * leaves one. Its status then stays `started`.
 */
export async function runAudited(
  context: ServerContext,
  args: string[],
  operation: () => Promise<Counts>
): Promise<Counts> {
  const { id } = await context.db
    .insertInto('auditLog')
    .values({
      actor: getActorName(),
      arguments: await Promise.all(
        args.map(arg => redactArgument(context, arg))
      ),
      startedAt: context.getCurrentTime(),
      status: 'started',
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const updateQuery = context.db.updateTable('auditLog').where('id', '=', id);

  const counts = await operation().catch(async (error: unknown) => {
    await updateQuery.set({ status: 'failed' }).execute();
    throw error;
  });
  await updateQuery.set({ status: 'succeeded', counts }).execute();
  return counts;
}
