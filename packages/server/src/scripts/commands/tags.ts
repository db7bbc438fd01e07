import { Argument } from 'commander';
import {
  listTagsAwaitingBlock,
  setTagStatus,
  type TagStatusChange,
} from '../../services/accounts/tagStatus';
import { parseTagNumber } from '../../services/imports/parseValues';
import { formatParisDateTime } from '../../services/support/formatParisDateTime';
import type { Cli } from '../cli';
import { LAST_DAY_OPTION, type LastDayOptions } from '../lastDayOption';
import { toArgumentParser } from '../toArgumentParser';

const NUMBER_ARGUMENT = new Argument('<number>').argParser(
  toArgumentParser(parseTagNumber)
);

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
    .command('block')
    .addArgument(NUMBER_ARGUMENT)
    .description('Confirm that a tag is blocked on the toll network')
    .option('--lost', 'for a loss reported by phone: hold its later passages')
    .action((tagNumber: string, { lost }: { lost?: boolean }) =>
      changeStatus(tagNumber, { status: 'blocked', isLost: lost })
    );

  group
    .command('return')
    .addArgument(NUMBER_ARGUMENT)
    .description('Mark a tag as returned by its holder')
    .addOption(LAST_DAY_OPTION)
    .action((tagNumber: string, { lastDay }: LastDayOptions) =>
      changeStatus(tagNumber, { status: 'returned', lastDay })
    );

  group
    .command('reactivate')
    .addArgument(NUMBER_ARGUMENT)
    .description('Make a found tag active again. Held passages stay held.')
    .action((tagNumber: string) =>
      changeStatus(tagNumber, { status: 'active' })
    );
}
