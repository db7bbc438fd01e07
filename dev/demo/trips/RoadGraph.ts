import type {
  OsmNode,
  OsmWay,
} from '@voiela/server/src/__tests__/support/roadFiles';
import type { TownSummary } from '@voiela/server/src/services/geocoding/towns/listTowns';
import type { Coordinates } from '@voiela/shared';

/** Above every real OpenStreetMap id, so demo tariffs never match a real booth. */
const FIRST_NODE_ID = 800_000_000_000;

/** The nodes and ways of the demo network while it is built. */
export class RoadGraph {
  readonly ways: OsmWay[] = [];
  private readonly centerByTown = new Map<TownSummary, OsmNode>();
  private nextNodeId = FIRST_NODE_ID;

  createNode({ lat, lng }: Coordinates): OsmNode {
    return { id: this.nextNodeId++, lat, lng };
  }

  getCenterNode(town: TownSummary): OsmNode {
    const node = this.centerByTown.get(town) ?? this.createNode(town);
    this.centerByTown.set(town, node);
    return node;
  }

  addWay(nodes: OsmNode[], tags: OsmWay['tags']): void {
    this.ways.push({ nodes, tags: { oneway: 'no', ...tags } });
  }
}
