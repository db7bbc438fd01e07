// Valhalla reports a booth by position only, so its id and name are read from
// the extract.

import { createReadStream } from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SaxesParser } from 'saxes';
import { readText } from '../../imports/readText';
import type { BoothNode } from './roadsDirectory';

interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Record<string, string | undefined>;
}

type OsmElement = OsmNode | { type?: 'way' | 'relation' };

function isBooth(element: OsmElement): element is OsmNode {
  return (
    element.type === 'node' &&
    (element.tags?.barrier === 'toll_booth' ||
      element.tags?.highway === 'toll_gantry')
  );
}

async function readPbfBooths(extractPath: string): Promise<OsmNode[]> {
  const blocks: AsyncIterable<OsmElement[]> = createReadStream(
    extractPath
  ).pipe(
    new OSMTransform({
      withTags: {
        node: ['barrier', 'highway', 'name'],
        way: false,
        relation: false,
      },
    })
  );
  const booths: OsmNode[] = [];
  for await (const block of blocks) booths.push(...block.filter(isBooth));
  return booths;
}

async function readXmlBooths(extractPath: string): Promise<OsmNode[]> {
  const booths: OsmNode[] = [];
  let tags: Record<string, string | undefined> = {};
  const parser = new SaxesParser({ xmlns: false });
  parser.on('closetag', ({ name, attributes }) => {
    if (name === 'tag') {
      tags[attributes.k ?? ''] = attributes.v;
      return;
    }
    const node: OsmNode = {
      type: 'node',
      id: Number(attributes.id),
      lat: Number(attributes.lat),
      lon: Number(attributes.lon),
      tags,
    };
    if (name === 'node' && isBooth(node)) booths.push(node);
    tags = {};
  });
  for await (const text of readText(extractPath)) parser.write(text);
  parser.close();
  return booths;
}

export async function readBoothNodes(
  extractPath: string
): Promise<BoothNode[]> {
  const nodes = extractPath.endsWith('.pbf')
    ? await readPbfBooths(extractPath)
    : await readXmlBooths(extractPath);
  return nodes.map(({ id, lat, lon, tags }) => ({
    nodeId: id,
    lat,
    lng: lon,
    name: tags?.name?.trim() ?? '',
  }));
}
