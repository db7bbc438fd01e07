// What an importer hands to the pipeline, and its row in the staging table.

import type { Place } from '@voiela/shared';
import { parse as parseUuid, v5 as createNameBasedUuid } from 'uuid';
import type { CopyRow } from '../../../db/bulkTransaction';
import type { PlaceOffers } from '../../../db/tables/places';

const PLACE_ID_NAMESPACE = parseUuid('7b0e6d52-3c1a-4f0b-9a57-2d8c41e6f3b9');

type PlaceContent<Member = Place> = Member extends Place
  ? Omit<Member, 'id' | 'availability' | 'tagCompatible'>
  : never;

export type PlaceInput = PlaceContent & {
  /** The import that owns the place, as "command:name". */
  source: string;
  /** The place's stable key within `source` and `kind`. */
  sourceRef: string;
  tagCompatible?: boolean;
  barrierRef?: string | null;
  chargePointIds?: string[];
  /** Adjacent places of different sources with one key are duplicates. */
  matchKey?: string;
  /** Among duplicates, searches show the one with the highest value. */
  precedence?: number;
};

export const STAGED_COLUMNS = `id, kind, source, source_ref, name, address, lat,
  lng, tag_compatible, barrier_ref, max_height_cm, match_key, precedence,
  charge_point_ids, offers, details`;

function computePlaceId({
  source,
  kind,
  sourceRef,
}: Pick<PlaceInput, 'source' | 'kind' | 'sourceRef'>): string {
  return createNameBasedUuid(
    Buffer.from(JSON.stringify([source, kind, sourceRef])),
    PLACE_ID_NAMESPACE
  );
}

function buildOffers(place: PlaceInput): PlaceOffers {
  const offers: PlaceOffers = {};
  if (place.kind === 'fuel') {
    for (const { grade, priceMilliEuro } of place.details.fuelPrices) {
      offers[grade] = priceMilliEuro;
    }
  } else if (place.kind === 'ev') {
    offers.anyConnector = place.details.maxPowerKw ?? 0;
    for (const { connector, maxPowerKw } of place.details.connectorGroups) {
      offers[connector] = maxPowerKw ?? 0;
    }
  }
  return offers;
}

/** Returns the values of STAGED_COLUMNS. */
export function buildStagedRow(place: PlaceInput): CopyRow {
  return [
    computePlaceId(place),
    place.kind,
    place.source,
    place.sourceRef,
    place.name,
    place.address,
    place.lat,
    place.lng,
    place.tagCompatible ?? false,
    place.barrierRef ?? null,
    place.details.maxHeightCm,
    place.matchKey ?? null,
    place.precedence ?? 0,
    // Charge point ids are alphanumeric, so the array literal needs no quoting.
    `{${place.chargePointIds?.join(',') ?? ''}}`,
    JSON.stringify(buildOffers(place)),
    JSON.stringify(place.details),
  ];
}
