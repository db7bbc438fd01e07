import type { ReplaceOption } from '../../services/places/pipeline/importPlaces';
import { importPartner } from '../../services/reservations/importPartner';
import type { Cli } from '../cli';
import { REPLACE_OPTION } from './places';

export function registerReservationsCommands(cli: Cli): void {
  cli
    .getGroup('import')
    .command('partner')
    .description("Load the partner's car parks from its API (PARTNER_URL)")
    .addOption(REPLACE_OPTION)
    .action((options: ReplaceOption) =>
      cli.runMutation((context, reporter) =>
        importPartner(context, reporter, options)
      )
    );
}
