import { InvalidArgumentError, Option, type Command } from 'commander';
import {
  runImporter,
  type ImporterName,
  type ImporterOptions,
} from '../../services/places/runImporter';
import type { Cli } from '../cli';

function parseSourceName(name: string): string {
  if (!/^[\p{L}\p{N} _.:-]{1,64}$/u.test(name)) {
    throw new InvalidArgumentError(
      'Expected 1 to 64 letters, digits, spaces or _ . : -'
    );
  }
  return name;
}

const SOURCE_OPTION = new Option(
  '--source <name>',
  "the set of places that the file replaces (default: the command's name)"
).argParser(parseSourceName);

export const REPLACE_OPTION = new Option(
  '--replace',
  'allow the removal of over half of the places being replaced'
);

export function registerPlacesCommands(cli: Cli): void {
  function addImportCommand(name: string, importerName: ImporterName): Command {
    return cli
      .getGroup('import')
      .command(`${name} <file>`)
      .action((file: string, options: ImporterOptions) =>
        cli.runMutation((context, reporter) =>
          runImporter(importerName, context, file, reporter, options)
        )
      );
  }

  addImportCommand('fuel', 'importFuel')
    .description('Load the French fuel price feed (XML) and its car washes')
    .option('--names <file>', 'names and brands by station id (JSON)')
    .addOption(SOURCE_OPTION)
    .addOption(REPLACE_OPTION);

  addImportCommand('ev', 'importIrve')
    .description('Load charge points from a static IRVE file (CSV)')
    .addOption(SOURCE_OPTION)
    .addOption(REPLACE_OPTION);

  addImportCommand('ev-status', 'importIrveStatus').description(
    'Load charge point statuses from a dynamic IRVE file (CSV)'
  );

  addImportCommand('ocpi', 'importOcpi')
    .description(
      'Load OCPI 2.1.1 or 2.2.1 locations (JSON), replacing their networks'
    )
    .option('--tariffs <file>', 'the OCPI tariffs of these locations (JSON)')
    .addOption(REPLACE_OPTION);

  addImportCommand('car-parks', 'importCarParks')
    .description('Merge car parks from a BNLS file (CSV) by id')
    .addHelpText(
      'after',
      "\nThe operator's optional columns: tag_accepted, barrier_ref, intercom_phone"
    );

  addImportCommand('car-washes', 'importCarWashes')
    .description('Load car washes from an OpenStreetMap export (GeoJSON)')
    .addOption(SOURCE_OPTION)
    .addOption(REPLACE_OPTION);
}
