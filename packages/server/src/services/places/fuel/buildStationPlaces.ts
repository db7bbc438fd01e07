import { MINUTE_MS, type FuelService, type WashType } from '@voiela/shared';
import { RowError } from '../../imports/errors';
import {
  CAR_WASH_MATCH_KEY,
  CAR_WASH_PRECEDENCE,
} from '../carWashes/duplicateRules';
import { toNumber } from '../parsing/looseValues';
import { parseFrenchFeedPosition } from '../parsing/position';
import type { XmlElement } from '../parsing/readXmlRecords';
import { formatAddress } from '../parsing/text';
import type { PlaceInput } from '../pipeline/placeInput';
import type { FuelOffer } from './parseFuelOffer';
import {
  parseAddressPart,
  parseServices,
  parseStationHours,
} from './parseStationFields';
import { normalizeStationId, type StationNames } from './stationNames';

const WASH_TYPE_BY_SERVICE: Partial<Record<FuelService, WashType>> = {
  automatic_wash: 'automatic',
  manual_wash: 'self_service',
};

/** The feed multiplies degrees by 100,000; a few stations give plain degrees. */
function parseStationPosition({ attributes }: XmlElement) {
  const lat = toNumber(attributes.latitude);
  const lng = toNumber(attributes.longitude);
  const isScaled = [lat, lng].some(value => Math.abs(value ?? 0) > 180);
  const scale = isScaled ? 100_000 : 1;
  return parseFrenchFeedPosition(lat && lat / scale, lng && lng / scale);
}

/** Returns the station, followed by its car wash if it has one. */
export function buildStationPlaces(
  station: XmlElement,
  offer: FuelOffer,
  source: string,
  names: StationNames
): PlaceInput[] {
  const id = normalizeStationId(station.attributes.id);
  if (!id) throw new RowError('has no id');
  const town = parseAddressPart(station, 'ville');
  const { name, brand } = names.get(id) ?? {
    name: `Station ${town}`.trim(),
    brand: null,
  };
  const services = parseServices(station);
  const commonFields = {
    source,
    sourceRef: id,
    name,
    address: formatAddress(
      parseAddressPart(station, 'adresse'),
      station.attributes.cp ?? '',
      town
    ),
    ...parseStationPosition(station),
  };
  const fuelPlace: PlaceInput = {
    kind: 'fuel',
    ...commonFields,
    matchKey: id,
    precedence: Math.floor(offer.lastPriceTime / MINUTE_MS),
    details: {
      brand,
      openingHours: parseStationHours(station),
      maxHeightCm: null,
      fuelPrices: offer.fuelPrices,
      outOfStockGrades: offer.outOfStockGrades,
      services,
      isOnMotorway: station.attributes.pop === 'A',
    },
  };

  const washTypes = services.flatMap(
    service => WASH_TYPE_BY_SERVICE[service] ?? []
  );
  if (washTypes.length === 0) return [fuelPlace];
  return [
    fuelPlace,
    {
      kind: 'car_wash',
      ...commonFields,
      matchKey: CAR_WASH_MATCH_KEY,
      precedence: CAR_WASH_PRECEDENCE.fuelFeed,
      details: {
        brand,
        openingHours: null,
        maxHeightCm: null,
        washTypes,
      },
    },
  ];
}
