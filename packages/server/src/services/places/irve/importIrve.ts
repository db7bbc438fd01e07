import type { ServerContext } from '../../../context';
import { readCsv } from '../../imports/readCsv';
import type { Counts, Reporter } from '../../imports/reporter';
import { stageChargePoints } from '../charging/stageChargePoints';
import {
  buildSourceKey,
  importPlaces,
  type SourceOptions,
} from '../pipeline/importPlaces';
import { buildIrvePlace } from './buildIrvePlace';
import {
  OPTIONAL_COLUMNS,
  parseIrveRow,
  REQUIRED_COLUMNS,
} from './parseIrveRow';

/** Imports the static IRVE file. */
export function importIrve(
  context: ServerContext,
  file: string,
  reporter: Reporter,
  options: SourceOptions = {}
): Promise<Counts> {
  const source = buildSourceKey('ev', options.source);
  return importPlaces(context, options, async staging => {
    const points = readCsv(file, reporter, {
      requiredColumns: REQUIRED_COLUMNS,
      optionalColumns: OPTIONAL_COLUMNS,
      refusesTruncatedFile: true,
      parseRow: row => parseIrveRow(row, source),
    });
    const counts = await stageChargePoints(
      staging,
      points,
      buildIrvePlace,
      reporter
    );
    return { replacedSources: [source], counts };
  });
}
