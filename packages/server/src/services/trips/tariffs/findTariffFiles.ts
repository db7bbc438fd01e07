import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { InputError } from '../../imports/errors';

// Excludes hidden files and the lock files of spreadsheet programs.
const CSV_NAME_PATTERN = /^[^.~].*\.csv(\.gz|\.zip)?$/i;
const OPEN_TOLL_DATA_NAME_PATTERN = /toll_info|price_close|price_open/i;

export interface OpenTollDataFiles {
  layout: 'openTollData';
  stations: string;
  pairs: string;
  barriers: string;
}

interface OperatorFiles {
  layout: 'operator';
  paths: string[];
}

/** `source` is a directory, or a single file in the operators' layout. */
export async function findTariffFiles(
  source: string
): Promise<OpenTollDataFiles | OperatorFiles> {
  const stats = await stat(source).catch(() => null);
  if (!stats?.isDirectory()) return { layout: 'operator', paths: [source] };

  const names = (await readdir(source))
    .filter(name => CSV_NAME_PATTERN.test(name))
    .sort();
  if (names.length === 0) throw new InputError(`${source} has no CSV file.`);
  if (!names.some(name => OPEN_TOLL_DATA_NAME_PATTERN.test(name))) {
    const paths = names.map(name => path.join(source, name));
    return { layout: 'operator', paths };
  }

  function findFile(keyword: string): string {
    const matches = names.filter(name => name.toLowerCase().includes(keyword));
    const [name] = matches;
    if (name && matches.length === 1) return path.join(source, name);
    throw new InputError(
      `${source} has ${matches.length} CSV files named *${keyword}*; expected 1.`
    );
  }
  return {
    layout: 'openTollData',
    stations: findFile('toll_info'),
    pairs: findFile('price_close'),
    barriers: findFile('price_open'),
  };
}
