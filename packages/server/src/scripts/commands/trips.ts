import { parseDate } from '../../services/imports/parseDates';
import { importTolls } from '../../services/trips/tariffs/importTolls';
import type { Cli } from '../cli';
import { toArgumentParser } from '../toArgumentParser';

export function registerTripsCommands(cli: Cli): void {
  cli
    .getGroup('import')
    .command('roads <file>')
    .description(
      'Build an OpenStreetMap extract (.osm.pbf or .osm) into ROADS_DIR'
    )
    .action((file: string) =>
      cli.runMutation(async (context, reporter) => {
        const { importRoads } =
          await import('../../services/trips/roads/importRoads');
        return importRoads(context, file, reporter);
      })
    );

  cli
    .getGroup('import')
    .command('tolls <folder>')
    .description(
      "Load OpenTollData's three CSV files, or an operator's own tariff file"
    )
    .requiredOption(
      '--valid-from <date>',
      'the first day on which the tariffs apply (YYYY-MM-DD)',
      toArgumentParser(parseDate)
    )
    .action((source: string, { validFrom }: { validFrom: string }) =>
      cli.runMutation((context, reporter) =>
        importTolls(context, source, validFrom, reporter)
      )
    );
}
