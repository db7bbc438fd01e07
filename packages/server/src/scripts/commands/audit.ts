import { InvalidArgumentError } from 'commander';
import { listAuditRows } from '../../services/audit/listAuditRows';
import { formatParisDateTime } from '../../services/support/formatParisDateTime';
import type { Cli } from '../cli';

const DEFAULT_ROW_LIMIT = 50;

function parseRowLimit(text: string): number {
  if (!/^[1-9]\d{0,4}$/.test(text)) {
    throw new InvalidArgumentError('Expected an integer from 1 to 99999.');
  }
  return Number(text);
}

export function registerAuditCommand(cli: Cli): void {
  cli.program
    .command('audit')
    .description('List the latest commands that could change data')
    .option('--limit <count>', 'rows to list', parseRowLimit, DEFAULT_ROW_LIMIT)
    .action(({ limit }: { limit: number }) =>
      cli.runQuery(async ({ db }) => {
        const rows = await listAuditRows(db, limit);
        for (const row of rows) {
          const columns = [
            formatParisDateTime(row.startedAt),
            row.actor,
            row.status,
            JSON.stringify(row.arguments),
            JSON.stringify(row.counts ?? {}),
          ];
          cli.printLine(columns.join('\t'));
        }
        return { rows: rows.length };
      })
    );
}
