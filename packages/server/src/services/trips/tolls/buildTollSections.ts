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

/** Consecutive booths without a tariff become one section. */
function toSections(
  charges: Charge[],
  roadName: string,
  vehicleClass: VehicleClass
): TollSection[] {
  const sections: TollSection[] = [];
  let unpricedBooths: PassedBooth[] = [];
  for (const [index, { booth, tariff }] of charges.entries()) {
    if (tariff) {
      const { name, validFrom, pricesCents } = tariff;
      const amountCents = pricesCents[vehicleClass - 1] ?? null;
      sections.push({ name, amountCents, validFrom });
      continue;
    }
    unpricedBooths.push(booth);
    const nextCharge = charges[index + 1];
    if (!nextCharge || nextCharge.tariff) {
      sections.push(buildUnpricedSection(unpricedBooths, roadName));
      unpricedBooths = [];
    }
  }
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
      return toSections(charges, stretch.roadName, vehicleClass);
    }
    const isFree = routeHasBooth
      ? stretch.lengthM <= MAX_FREE_END_LENGTH_M
      : stretch.lengthM === 0;
    return isFree ? [] : [buildUnpricedSection([], stretch.roadName)];
  });
}
