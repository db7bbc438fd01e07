// Adds the demo's motorways with their booths. A junction is either inside a closed
// system, with a booth on its ramp, or free, with a barrier on each toll leg.

import type { OsmNode } from '@voiela/server/src/__tests__/support/roadFiles';
import type { TownSummary } from '@voiela/server/src/services/geocoding/towns/listTowns';
import { getJunctionPosition, type MotorwayLeg } from './motorwayLegs';
import { buildCurve } from './roadGeometry';
import type { RoadGraph } from './RoadGraph';

/** Cities of this population have a free ring road. */
const MIN_RING_ROAD_POPULATION = 130_000;
const RAMP_TAGS = { highway: 'primary', maxspeed: '50' };

export interface DemoBarrier {
  node: OsmNode;
  priceCents: number;
}

function markAsBooth(node: OsmNode, name: string): OsmNode {
  node.tags = { barrier: 'toll_booth', name };
  return node;
}

function listFreeTowns(legs: MotorwayLeg[]): Set<TownSummary> {
  return new Set(
    legs.flatMap(({ motorway, from, to }) =>
      [from, to].filter(
        town => !motorway.isToll || town.population >= MIN_RING_ROAD_POPULATION
      )
    )
  );
}

function addJunction(
  graph: RoadGraph,
  town: TownSummary,
  isFree: boolean
): OsmNode {
  const center = graph.getCenterNode(town);
  const junction = graph.createNode(getJunctionPosition(town));
  if (isFree) {
    graph.addWay([center, junction], RAMP_TAGS);
    return junction;
  }
  const booths = buildCurve(center, junction, 0, 1).map(position =>
    markAsBooth(graph.createNode(position), town.name)
  );
  graph.addWay([center, ...booths], RAMP_TAGS);
  graph.addWay([...booths, junction], { ...RAMP_TAGS, toll: 'yes' });
  return junction;
}

function addTollLeg(
  graph: RoadGraph,
  { motorway, from, to }: MotorwayLeg,
  nodes: OsmNode[],
  freeTowns: Set<TownSummary>
): void {
  const tags = { highway: 'motorway', ref: motorway.ref, maxspeed: '112' };
  const tollNodes = [...nodes];
  for (const town of [from, to]) {
    const [junction, barrier] = tollNodes;
    if (junction && barrier && freeTowns.has(town)) {
      markAsBooth(barrier, `${town.name} (${motorway.ref})`);
      graph.addWay([junction, barrier], tags);
      tollNodes.shift();
    }
    tollNodes.reverse();
  }
  graph.addWay(tollNodes, { ...tags, toll: 'yes' });
}

/** Returns the open barriers. Every other booth belongs to a closed system. */
export function addMotorways(
  graph: RoadGraph,
  legs: MotorwayLeg[]
): DemoBarrier[] {
  const freeTowns = listFreeTowns(legs);
  const junctionByTown = new Map<TownSummary, OsmNode>();
  function getJunction(town: TownSummary): OsmNode {
    const junction =
      junctionByTown.get(town) ?? addJunction(graph, town, freeTowns.has(town));
    junctionByTown.set(town, junction);
    return junction;
  }

  const barriers: DemoBarrier[] = [];
  for (const leg of legs) {
    const { ref, isToll, barrier } = leg.motorway;
    const curveNodes = leg.curve.map(point => graph.createNode(point));
    const nodes = [getJunction(leg.from), ...curveNodes, getJunction(leg.to)];
    const tags = { highway: 'motorway', ref, maxspeed: '100' };
    const [barrierNode] = curveNodes;
    if (isToll) {
      addTollLeg(graph, leg, nodes, freeTowns);
    } else if (barrier && barrierNode) {
      const node = markAsBooth(barrierNode, barrier.name);
      barriers.push({ node, priceCents: barrier.priceCents });
      graph.addWay(nodes, { ...tags, toll: 'yes' });
    } else {
      graph.addWay(nodes, tags);
    }
  }
  return barriers;
}
