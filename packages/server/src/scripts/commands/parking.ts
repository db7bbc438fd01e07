import { formatCents, uuidSchema } from '@voiela/shared';
import { InputError } from '../../services/imports/errors';
import { parseInstant } from '../../services/imports/parseDates';
import {
  createSchemaParser,
  parseTagNumber,
} from '../../services/imports/parseValues';
import {
  listStays,
  settleStayManually,
} from '../../services/parking/manualSettlement';
import type { SessionRow } from '../../services/parking/sessions';
import type { Cli } from '../cli';
import { toArgumentParser } from '../toArgumentParser';

interface SettleOptions {
  enteredAt?: Date;
  exitedAt?: Date;
  free?: boolean;
}

const parseTimeOption = toArgumentParser(parseInstant);
const parseStayId = toArgumentParser(createSchemaParser(uuidSchema, 'a UUID'));

function formatStay(session: SessionRow): string {
  const { state, failedStep, failureReason, amountCents } = session;
  return [
    session.id,
    session.tagNumber,
    failedStep ? `failed ${failedStep} (${failureReason})` : state,
    session.startedAt.toISOString(),
    session.endedAt?.toISOString() ?? '-',
    amountCents === null ? '-' : formatCents(amountCents, 'en'),
    session.carPark.name,
  ].join('\t');
}

export function registerParkingCommands(cli: Cli): void {
  const group = cli.program
    .command('stay')
    .description('List and settle car park stays');

  group
    .command('list')
    .description('List open stays and recently failed entries, oldest first')
    .option(
      '--tag <number>',
      "list all of this tag's stays instead",
      toArgumentParser(parseTagNumber)
    )
    .option('--before <time>', 'only stays started earlier', parseTimeOption)
    .action((options: { tag?: string; before?: Date }) =>
      cli.runQuery(async ({ db }) => {
        const stays = await listStays(db, {
          tagNumber: options.tag,
          startedBefore: options.before,
        });
        for (const stay of stays) {
          cli.printLine(`${formatStay(stay)}\t${stay.customerRef}`);
        }
        return { stays: stays.length };
      })
    );

  group
    .command('settle')
    .description('Close a stay by hand. A time without a zone is Paris time.')
    .argument('<id>', 'the id that "stay list" prints', parseStayId)
    .option('--exited-at <time>', 'bill up to this time', parseTimeOption)
    .option('--entered-at <time>', 'replace the entry time', parseTimeOption)
    .option('--free', 'bill nothing')
    .action((id: string, { free = false, ...times }: SettleOptions) =>
      cli.runMutation(async context => {
        if (!free && !times.exitedAt) {
          throw new InputError('Pass --exited-at or --free.');
        }
        const { session, isChanged } = await settleStayManually(context, id, {
          ...times,
          isFree: free,
        });
        cli.printLine(formatStay(session));
        return { 'stays settled': Number(isChanged) };
      })
    );
}
