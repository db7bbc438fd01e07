import type { TollSection, VehicleClass } from '@voiela/shared';
import { pairBooths } from './pairBooths';
import { splitTollStretches } from './splitTollStretches';
import type {
  Charge,
  PassedBooth,
  RouteNode,
  TariffTable,
  TollStretch,
} from './types';

/** toll=yes also covers a concession's free ends, which are shorter than this. */
const MAX_FREE_END_LENGTH_M = 50_000;
/** No barrier covers more toll road than this, so a longer one lacks a booth. */
const MAX_UNCHARGED_LENGTH_M = 200_000;

/** An open barrier lies outside any closed system, so no pair spans one. */
function listCharges(stretch: TollStretch, tariffs: TariffTable): Charge[] {
  const charges: Charge[] = [];
  let closedBooths: PassedBooth[] = [];
  for (const booth of stretch.booths) {
    const tariff = tariffs.findBarrier(booth);
    if (tariff) {
      charges.push(...pairBooths(closedBooths, tariffs, stretch.isEnclosed));
      charges.push({ booth, tariff });
      closedBooths = [];
    } else {
      closedBooths.push(booth);
    }
  }
  return [...charges, ...pairBooths(closedBooths, tariffs, stretch.isEnclosed)];
}

function buildUnpricedSection(
  booths: PassedBooth[],
  roadName: string
): TollSection {
  const names = booths.map(booth => booth.name).filter(Boolean);
  const name = names.length > 1 ? `${names[0]} → ${names.at(-1)}` : names[0];
  return { name: name ?? roadName, amountCents: null, validFrom: null };
}

/** Returns an unpriced section if the toll road between two offsets is too long to be free. */
function listGapSections(
  nodes: RouteNode[],
  startOffsetM: number,
  endOffsetM: number
): TollSection[] {
  if (endOffsetM - startOffsetM <= MAX_UNCHARGED_LENGTH_M) return [];
  const middleOffsetM = (startOffsetM + endOffsetM) / 2;
  const middleNode = nodes.findLast(node => node.offsetM <= middleOffsetM);
  return [buildUnpricedSection([], middleNode?.roadName ?? '')];
}

/** Consecutive booths without a tariff become one section, which includes the road around them. */
function toSections(
  charges: Charge[],
  stretch: TollStretch,
  nodes: RouteNode[],
  vehicleClass: VehicleClass
): TollSection[] {
  const sections: TollSection[] = [];
  let unpricedBooths: PassedBooth[] = [];
  let gapStartOffsetM = stretch.startOffsetM;

  function endGap(endOffsetM: number): void {
    if (unpricedBooths.length > 0) {
      sections.push(buildUnpricedSection(unpricedBooths, stretch.roadName));
    } else {
      sections.push(...listGapSections(nodes, gapStartOffsetM, endOffsetM));
    }
    unpricedBooths = [];
  }

  for (const { booth, exit = booth, tariff } of charges) {
    if (!tariff) {
      unpricedBooths.push(booth);
      continue;
    }
    endGap(booth.offsetM);
    const { name, validFrom, pricesCents } = tariff;
    const amountCents = pricesCents[vehicleClass - 1] ?? null;
    sections.push({ name, amountCents, validFrom });
    gapStartOffsetM = exit.offsetM;
  }
  endGap(stretch.endOffsetM);
  return sections;
}

/** Returns the toll sections of a route, in driving order. */
export function buildTollSections(
  nodes: RouteNode[],
  tariffs: TariffTable,
  vehicleClass: VehicleClass
): TollSection[] {
  const routeHasBooth = nodes.some(node => node.booth);
  return splitTollStretches(nodes).flatMap(stretch => {
    if (stretch.booths.length > 0) {
      const charges = listCharges(stretch, tariffs);
      return toSections(charges, stretch, nodes, vehicleClass);
    }
    const lengthM = stretch.endOffsetM - stretch.startOffsetM;
    const isFree = lengthM <= (routeHasBooth ? MAX_FREE_END_LENGTH_M : 0);
    return isFree ? [] : [buildUnpricedSection([], stretch.roadName)];
  });
}
