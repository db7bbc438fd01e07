// Invents a tariff for each pair of booths that toll roads join.

import type {
  OsmNode,
  OsmWay,
  TollSet,
} from '@voiela/server/src/__tests__/support/roadFiles';
import { computeOffsetsM } from '@voiela/server/src/services/trips/polylines';
import type { DemoBarrier } from './addMotorways';

const BASE_CENTS = 30;
const CENTS_PER_KM = 10;
const PRICE_FACTOR_BY_CLASS = [1, 1.55, 2.35, 3.15, 0.6];

type EdgesByNode = Map<OsmNode, { node: OsmNode; lengthM: number }[]>;

function indexTollEdges(ways: OsmWay[]): EdgesByNode {
  const edgesByNode: EdgesByNode = new Map();
  function addEdge(from: OsmNode, node: OsmNode, lengthM: number): void {
    edgesByNode.set(from, [
      ...(edgesByNode.get(from) ?? []),
      { node, lengthM },
    ]);
  }
  for (const { nodes, tags } of ways) {
    const [first, last] = [nodes[0], nodes.at(-1)];
    if (!tags.toll || !first || !last) continue;
    const lengthM = computeOffsetsM(nodes).at(-1) ?? 0;
    addEdge(first, last, lengthM);
    addEdge(last, first, lengthM);
  }
  return edgesByNode;
}

/** Returns the shortest distance by toll road to each node reachable from `entry`. */
function computeDistancesM(
  entry: OsmNode,
  edgesByNode: EdgesByNode
): Map<OsmNode, number> {
  const distanceByNode = new Map<OsmNode, number>();
  const queue = [{ node: entry, distanceM: 0 }];
  for (const { node, distanceM } of queue) {
    if (distanceM >= (distanceByNode.get(node) ?? Infinity)) continue;
    distanceByNode.set(node, distanceM);
    for (const edge of edgesByNode.get(node) ?? []) {
      queue.push({ node: edge.node, distanceM: distanceM + edge.lengthM });
    }
  }
  return distanceByNode;
}

/** In euros, rounded to ten cents. */
function formatPrices(carPriceCents: number): string[] {
  return PRICE_FACTOR_BY_CLASS.map(factor =>
    ((carPriceCents * factor) / 100).toFixed(1)
  );
}

function getStationName({ id }: OsmNode): string {
  return `DEMO ${id}`;
}

function toStationRow(node: OsmNode, type: 'open' | 'close'): string[] {
  return [
    getStationName(node),
    node.tags?.name ?? '',
    '',
    `[${node.id}]`,
    type,
  ];
}

export function buildDemoTolls(
  ways: OsmWay[],
  barriers: DemoBarrier[]
): TollSet {
  const edgesByNode = indexTollEdges(ways);
  const booths = [...edgesByNode.keys()].filter(node => node.tags?.barrier);
  return {
    stations: [
      ...booths.map(node => toStationRow(node, 'close')),
      ...barriers.map(({ node }) => toStationRow(node, 'open')),
    ],
    pairs: booths.flatMap(entry =>
      [...computeDistancesM(entry, edgesByNode)]
        .filter(([exit]) => exit !== entry && exit.tags?.barrier)
        .map(([exit, distanceM]) => [
          getStationName(entry),
          getStationName(exit),
          ...formatPrices(BASE_CENTS + (CENTS_PER_KM * distanceM) / 1000),
        ])
    ),
    barriers: barriers.map(({ node, priceCents }) => [
      getStationName(node),
      ...formatPrices(priceCents),
    ]),
  };
}
