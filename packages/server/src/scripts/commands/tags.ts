import {
  listTagsAwaitingBlock,
  setTagStatus,
  type TagStatusChange,
} from '../../services/accounts/tagStatus';
import { formatParisDateTime } from '../../services/support/formatParisDateTime';
import type { Cli } from '../cli';

export function registerTagCommands(cli: Cli): void {
  const group = cli.program
    .command('tag')
    .description('Block, return or reactivate a tag');

  const changeStatus = (tagNumber: string, change: TagStatusChange) =>
    cli.runMutation(async context => ({
      'tags changed': Number(await setTagStatus(context, tagNumber, change)),
    }));

  group
    .command('pending')
    .description('List the tags whose block awaits confirmation')
    .action(() =>
      cli.runQuery(async ({ db }) => {
        const tags = await listTagsAwaitingBlock(db);
        for (const { number, customerRef, deactivatedAt, lostAt } of tags) {
          const reason = lostAt ? 'lost' : 'account deleted';
          const time = formatParisDateTime(deactivatedAt);
          cli.printLine([number, customerRef, time, reason].join('\t'));
        }
        return { tags: tags.length };
      })
    );

  group
    .command('block <number>')
    .description('Confirm that a tag is blocked on the toll network')
    .option('--lost', 'for a loss reported by phone: hold its later passages')
    .action((tagNumber: string, { lost }: { lost?: boolean }) =>
      changeStatus(tagNumber, { status: 'blocked', isLost: lost })
    );

  group
    .command('return <number>')
    .description('Mark a tag as returned by its holder')
    .action((tagNumber: string) =>
      changeStatus(tagNumber, { status: 'returned' })
    );

  group
    .command('reactivate <number>')
    .description('Make a found tag active again. Held passages stay held.')
    .action((tagNumber: string) =>
      changeStatus(tagNumber, { status: 'active' })
    );
}
