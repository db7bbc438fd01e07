import type { ServerContext } from '../../context';
import type { Counts, Reporter } from '../imports/reporter';
import type { FuelImportOptions } from './fuel/importFuel';
import type * as Importers from './importers';
import type { OcpiImportOptions } from './ocpi/importOcpi';

export type ImporterName = keyof typeof Importers;
export type ImporterOptions = FuelImportOptions & OcpiImportOptions;

type Importer = (
  context: ServerContext,
  file: string,
  reporter: Reporter,
  options: ImporterOptions
) => Promise<Counts>;

export async function runImporter(
  name: ImporterName,
  ...args: Parameters<Importer>
): Promise<Counts> {
  const importers: Record<ImporterName, Importer> = await import('./importers');
  return importers[name](...args);
}
