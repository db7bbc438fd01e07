import { ApiError, parseInput } from '@voiela/shared';
import type { ServerContext } from '../../context';
import { RowError } from '../imports/errors';
import type { Counts, Reporter } from '../imports/reporter';
import { parseRecords } from '../places/parsing/parseRecords';
import { parsePosition } from '../places/parsing/position';
import { cleanText } from '../places/parsing/text';
import {
  buildSourceKey,
  importPlaces,
  type ReplaceOption,
} from '../places/pipeline/importPlaces';
import type { PlaceInput } from '../places/pipeline/placeInput';
import { fetchCarParkItems } from './partnerClient';
import { partnerCarParkSchema, type PartnerCarPark } from './partnerProtocol';

const SOURCE = buildSourceKey('partner');

function parseCarPark(item: unknown): PartnerCarPark {
  try {
    return parseInput(partnerCarParkSchema, item);
  } catch (error) {
    throw error instanceof ApiError ? new RowError(error.message) : error;
  }
}

function toPlaceInput(carPark: PartnerCarPark): PlaceInput {
  return {
    kind: 'partner_parking',
    source: SOURCE,
    sourceRef: carPark.id,
    name: cleanText(carPark.name),
    address: cleanText(carPark.address),
    ...parsePosition(carPark.lat, carPark.lng),
    details: {
      brand: carPark.brand ? cleanText(carPark.brand) : null,
      openingHours: null,
      maxHeightCm: carPark.maxHeightCm ?? null,
      capacity: carPark.capacity ?? null,
      maxSavingPercent: carPark.maxSavingPercent ?? null,
    },
  };
}

/** Replaces the partner's car parks with those that its API lists. */
export async function importPartner(
  context: ServerContext,
  reporter: Reporter,
  options: ReplaceOption = {}
): Promise<Counts> {
  const items = await fetchCarParkItems(context);
  const records = items.map((value, index) => ({
    location: `item ${index + 1}`,
    value,
  }));
  return importPlaces(context, options, async ({ stagePlaces }) => {
    await stagePlaces(
      parseRecords(records, reporter, item => [
        toPlaceInput(parseCarPark(item)),
      ])
    );
    return { replacedSources: [SOURCE] };
  });
}
