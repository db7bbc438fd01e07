// Writes the inputs of `import roads` and `import tolls`.

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Coordinates } from '@voiela/shared';
import { stringify } from 'csv-stringify/sync';
import escapeHtml from 'escape-html';

type OsmTags = Record<string, string>;
type CsvFields = (string | number)[];

export interface OsmNode extends Coordinates {
  id: number;
  tags?: OsmTags;
}

export interface OsmWay {
  nodes: OsmNode[];
  tags: OsmTags;
}

/** Each row is in the column order of its OpenTollData file, below. */
export interface TollSet {
  stations: CsvFields[];
  pairs: CsvFields[];
  barriers: CsvFields[];
}

const PRICE_COLUMNS = ['price1', 'price2', 'price3', 'price4', 'price5'];

function formatTags(tags: OsmTags = {}): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escapeHtml(value)}"/>`)
    .join('');
}

export function formatOsmXml(ways: OsmWay[]): string {
  // Valhalla requires ascending ids.
  const nodeElements = [...new Set(ways.flatMap(way => way.nodes))]
    .sort((first, second) => first.id - second.id)
    .map(
      ({ id, lat, lng, tags }) =>
        `<node id="${id}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${formatTags(tags)}</node>`
    );
  const wayElements = ways.map(({ nodes, tags }, index) => {
    const references = nodes.map(({ id }) => `<nd ref="${id}"/>`).join('');
    return `<way id="${index + 1}">${references}${formatTags(tags)}</way>`;
  });
  return [
    '<osm version="0.6">',
    ...nodeElements,
    ...wayElements,
    '</osm>',
  ].join('\n');
}

/** Calls `callback` with a directory that holds `tollSet`, then deletes it. */
export async function withTollDirectory<Result>(
  { stations, pairs, barriers }: TollSet,
  callback: (directory: string) => Promise<Result>
): Promise<Result> {
  const rowsByFileName = {
    'toll_info.csv': [
      ['name', 'osm_name', 'operator_ref', 'booth_node_id', 'type'],
      ...stations,
    ],
    'price_close.csv': [['name_from', 'name_to', ...PRICE_COLUMNS], ...pairs],
    'price_open.csv': [['name', ...PRICE_COLUMNS], ...barriers],
  };
  const directory = await mkdtemp(path.join(tmpdir(), 'voiela-tolls-'));
  try {
    for (const [fileName, rows] of Object.entries(rowsByFileName)) {
      await writeFile(
        path.join(directory, fileName),
        stringify(rows, { delimiter: ';' })
      );
    }
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
