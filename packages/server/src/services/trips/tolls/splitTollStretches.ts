import type { RouteNode, TollStretch } from './types';

/** OpenStreetMap often omits toll=yes on a bridge or ramp up to this length. */
const MAX_UNTAGGED_LENGTH_M = 2000;
/** Booth nodes of one name within this distance are a single toll plaza. */
const MAX_PLAZA_LENGTH_M = 200;

/** `freeNodes` start the consecutive free roads that lead to `nextNode`. */
function leavesTollNetwork(
  freeNodes: RouteNode[],
  nextNode: RouteNode
): boolean {
  const [firstNode] = freeNodes;
  if (!firstNode) return false;
  if (nextNode.offsetM - firstNode.offsetM > MAX_UNTAGGED_LENGTH_M) return true;
  const isBoothRamp = Boolean(firstNode.booth ?? nextNode.booth);
  return !isBoothRamp && freeNodes.some(node => node.roadKind === 'ordinary');
}

function addBooth(
  { booths }: TollStretch,
  { booth, offsetM }: RouteNode
): void {
  if (!booth) return;
  const previous = booths.at(-1);
  const isSamePlaza =
    booth.name !== '' &&
    previous?.name === booth.name &&
    offsetM - previous.offsetM <= MAX_PLAZA_LENGTH_M;
  if (!isSamePlaza) {
    booths.push({ nodeId: booth.nodeId, name: booth.name, offsetM });
  }
}

/** Splits a route wherever it leaves the toll network, which ends any ticket. */
export function splitTollStretches(nodes: RouteNode[]): TollStretch[] {
  const stretches: TollStretch[] = [];
  let freeNodes: RouteNode[] = [];

  for (const [index, node] of nodes.entries()) {
    const nextNode = nodes[index + 1];
    const isTollRoad = node.roadKind === 'toll';
    if (isTollRoad || node.booth) {
      let stretch = stretches.at(-1);
      if (!stretch || leavesTollNetwork(freeNodes, node)) {
        stretch = {
          roadName: '',
          startOffsetM: node.offsetM,
          endOffsetM: node.offsetM,
          booths: [],
          isEnclosed: index > 0,
        };
        stretches.push(stretch);
      }
      freeNodes = [];
      addBooth(stretch, node);
      if (isTollRoad && nextNode) {
        stretch.endOffsetM = nextNode.offsetM;
        stretch.roadName ||= node.roadName;
      }
    }
    if (!isTollRoad && nextNode) freeNodes.push(node);
  }

  const lastStretch = stretches.at(-1);
  if (lastStretch && freeNodes.length === 0) lastStretch.isEnclosed = false;
  return stretches;
}
