import { importAddresses } from '../../services/geocoding/addresses/importAddresses';
import { BAN_LAYOUT } from '../../services/geocoding/addresses/banLayout';
import { BEST_LAYOUT } from '../../services/geocoding/addresses/bestLayout';
import { importTowns } from '../../services/geocoding/towns/importTowns';
import type { Cli } from '../cli';

export function registerGeocodingCommands(cli: Cli): void {
  cli
    .getGroup('import')
    .command('towns')
    .description('Load French and Belgian towns from the installed packages')
    .action(() => cli.runMutation(importTowns));

  cli
    .getGroup('import')
    .command('addresses <file>')
    .description(
      'Load a BAN or BeST CSV file, replacing the addresses of the municipalities in it'
    )
    .addHelpText(
      'after',
      `\nBAN columns: ${BAN_LAYOUT.requiredColumns.join(', ')}\nBeST columns: ${BEST_LAYOUT.requiredColumns.join(', ')}`
    )
    .action((file: string) =>
      cli.runMutation((context, reporter) =>
        importAddresses(context, file, reporter)
      )
    );
}
