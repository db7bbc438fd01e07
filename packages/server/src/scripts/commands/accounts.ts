import { Option } from 'commander';
import { migrateDatabase } from '../../db/migrate';
import { importOperator } from '../../services/accounts/importOperator';
import {
  importSubscribers,
  type SubscriberImportOptions,
} from '../../services/accounts/importSubscribers';
import { SUBSCRIBER_COLUMNS } from '../../services/accounts/parseSubscriberRow';
import { getUserByEmail } from '../../services/accounts/users';
import { inviteSubscribers } from '../../services/auth/inviteSubscribers';
import { clearLoginAttempts } from '../../services/auth/loginLock';
import { createPasswordLink } from '../../services/auth/passwordLinks';
import { resetCredentials } from '../../services/auth/revokeCredentials';
import type { PlanChangeOptions } from '../../services/billing/planHistory';
import { parseMonth } from '../../services/imports/parseValues';
import type { Cli } from '../cli';
import { toArgumentParser } from '../toArgumentParser';

const FROM_MONTH_OPTION = new Option(
  '--from-month <YYYY-MM>',
  'the first month billed with a changed plan or fee (default: the current one)'
).argParser(toArgumentParser(parseMonth));

export function registerAccountsCommands(cli: Cli): void {
  // Not audited: the audit table may not exist, and kysely_migration records it.
  cli.program
    .command('migrate')
    .description('Apply pending database migrations')
    .action(() =>
      cli.runQuery(async context => ({
        'migrations applied': await migrateDatabase(context),
      }))
    );

  cli
    .getGroup('import')
    .command('operator <file>')
    .description('Load the seller, support contacts, links and plans (JSON)')
    .addOption(FROM_MONTH_OPTION)
    .action((file: string, options: PlanChangeOptions) =>
      cli.runMutation(context => importOperator(context, file, options))
    );

  cli
    .getGroup('import')
    .command('subscribers <file>')
    .description('Load subscribers from a CSV file with one row per tag')
    .addHelpText('after', `\nColumns: ${SUBSCRIBER_COLUMNS.join(', ')}`)
    .addOption(FROM_MONTH_OPTION)
    .option(
      '--overwrite-edits',
      'also replace what these subscribers changed in the app'
    )
    .action((file: string, options: SubscriberImportOptions) =>
      cli.runMutation((context, reporter) =>
        importSubscribers(context, file, reporter, options)
      )
    );

  cli.program
    .command('invite')
    .description(
      'Mail a set-password link, once, to each subscriber without a password'
    )
    .action(() =>
      cli.runMutation(async (context, reporter) => ({
        'invitations queued': await inviteSubscribers(context, count =>
          reporter.reportProgress(count, 'invitations queued')
        ),
      }))
    );

  cli
    .getGroup('user')
    .command('link <email>')
    .description('Print a one-time link, valid 7 days, that sets the password')
    .action((email: string) =>
      cli.runMutation(async context => {
        const user = await getUserByEmail(context.db, email);
        cli.printLine(await createPasswordLink(context, user, 'invitation'));
        return { 'links created': 1 };
      })
    );

  cli
    .getGroup('user')
    .command('reset <email>')
    .description('Delete the password, and end every session and link')
    .action((email: string) =>
      cli.runMutation(async ({ db }) => {
        const user = await getUserByEmail(db, email);
        await resetCredentials(db, user.id);
        return { 'users reset': 1 };
      })
    );

  cli
    .getGroup('user')
    .command('unlock <email>')
    .description('Remove the temporary sign-in lock')
    .action((email: string) =>
      cli.runMutation(async ({ db }) => {
        const user = await getUserByEmail(db, email);
        const hadAttempts = await clearLoginAttempts(db, user.email);
        return { 'users unlocked': Number(hadAttempts) };
      })
    );
}
