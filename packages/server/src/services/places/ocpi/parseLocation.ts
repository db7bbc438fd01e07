// Reads an OCPI 2.1.1 or 2.2.1 Location. Each of its EVSEs is a charge point.

import { createHash } from 'node:crypto';
import { WEEKDAYS, type OpeningHours } from '@voiela/shared';
import { RowError } from '../../imports/errors';
import {
  normalizeChargePointId,
  type ChargePoint,
} from '../charging/chargePoint';
import { isStatusInFuture } from '../charging/saveStatuses';
import {
  buildOpeningHours,
  parseOpeningPeriod,
  type PeriodsByDay,
} from '../parsing/buildOpeningHours';
import {
  toArray,
  toNumber,
  toObject,
  toText,
  type JsonObject,
} from '../parsing/looseValues';
import { parsePosition } from '../parsing/position';
import { buildNameKey, formatAddress } from '../parsing/text';
import { findTariff, type TariffIndex } from './loadTariffs';
import { getPartyKey, toCode, toInstant } from './ocpiValues';
import { parseConnector } from './parseConnector';

const EVSE_ID_PATTERN = /^([A-Z]{2})[*-]?([A-Z0-9]{3})[*-]?E./;
const UUID_PATTERN = /^[0-9A-F]{8}-[0-9A-F]{4}-/;
const ABSENT_STATUSES = ['PLANNED', 'REMOVED'];
const UNAVAILABLE_STATUSES = [
  'BLOCKED',
  'CHARGING',
  'INOPERATIVE',
  'OUTOFORDER',
  'RESERVED',
];

export interface OcpiChargePoint extends ChargePoint {
  status: { isAvailable: boolean | null; observedAt: Date } | null;
}

/** Returns the party in an eMI3 EVSE id, or "" for a network's private id. */
function getEvseParty(evse: JsonObject): string {
  const id = toCode(evse.evse_id);
  const match = UUID_PATTERN.test(id) ? null : EVSE_ID_PATTERN.exec(id);
  return match?.slice(1).join('') ?? '';
}

function getOperatorName({ operator, owner }: JsonObject): string {
  return toText(toObject(operator).name) || toText(toObject(owner).name);
}

/** Returns "" if the location has no party, eMI3 EVSE id or operator name. */
export function getNetworkKey(location: JsonObject): string {
  const operatorKey = buildNameKey(getOperatorName(location));
  const candidates = [
    getPartyKey(location),
    ...toArray(location.evses).map(toObject).map(getEvseParty),
    operatorKey && `${toCode(location.country)}/${operatorKey}`,
  ];
  return candidates.find(Boolean) ?? '';
}

/** An EVSE without an eMI3 id gets one that no other network can share. */
function getPointId(evse: JsonObject, uniqueKey: string): string {
  const emi3Id = getEvseParty(evse)
    ? normalizeChargePointId(toText(evse.evse_id))
    : null;
  return emi3Id ?? createHash('sha1').update(uniqueKey).digest('hex');
}

function parseOpeningTimes(hours: JsonObject): OpeningHours | null {
  if (hours.twentyfourseven === true) return { type: 'always' };
  const periodsByDay: PeriodsByDay = new Map(WEEKDAYS.map(day => [day, []]));
  for (const entry of toArray(hours.regular_hours).map(toObject)) {
    const period = parseOpeningPeriod(
      toText(entry.period_begin),
      toText(entry.period_end)
    );
    if (!period) return null;
    periodsByDay.get(toNumber(entry.weekday) ?? 0)?.push(period);
  }
  return buildOpeningHours(periodsByDay);
}

function parseStatus(evse: JsonObject, now: Date): OcpiChargePoint['status'] {
  const observedAt = toInstant(evse.last_updated);
  if (!observedAt || isStatusInFuture(observedAt, now)) return null;
  const status = toCode(evse.status);
  const isKnown =
    status === 'AVAILABLE' || UNAVAILABLE_STATUSES.includes(status);
  return { isAvailable: isKnown ? status === 'AVAILABLE' : null, observedAt };
}

function parsePrice(
  connectors: JsonObject[],
  partyKey: string,
  tariffIndex: TariffIndex
) {
  const tariffs = connectors
    .flatMap(connector => connector.tariff_ids ?? connector.tariff_id)
    .map(id => findTariff(tariffIndex, partyKey, toCode(id)));
  return {
    isFree: tariffs.length > 0 && tariffs.every(tariff => tariff === 'free'),
    priceText: '',
    tariffs: tariffs.filter(tariff => tariff !== null && tariff !== 'free'),
  };
}

/** Returns no point for a location that may not be published. */
export function parseLocation(
  location: JsonObject,
  source: string,
  tariffIndex: TariffIndex,
  now: Date
): OcpiChargePoint[] {
  const locationId = toText(location.id);
  if (!locationId) throw new RowError('is not an OCPI location with an id');
  if (location.publish === false) return [];
  const { latitude, longitude } = toObject(location.coordinates);
  const site = {
    source,
    networkKey: source,
    ...parsePosition(toNumber(latitude), toNumber(longitude)),
    siteName: toText(location.name),
    address: formatAddress(
      toText(location.address),
      toText(location.postal_code),
      toText(location.city)
    ),
    brand: getOperatorName(location),
    openingHours: parseOpeningTimes(toObject(location.opening_times)),
    maxHeightCm: null,
    isAccessRestricted: false,
  };
  return toArray(location.evses)
    .map(toObject)
    .filter(evse => !ABSENT_STATUSES.includes(toCode(evse.status)))
    .map((evse, index) => {
      const uniqueKey = `${source}/${locationId}/${toText(evse.uid) || index}`;
      const connectors = toArray(evse.connectors).map(toObject);
      return {
        ...site,
        id: getPointId(evse, uniqueKey),
        uniqueKey,
        updatedAt: toText(evse.last_updated),
        publishedAt: '',
        outlets: connectors.map(parseConnector),
        ...parsePrice(connectors, getPartyKey(location), tariffIndex),
        status: parseStatus(evse, now),
      };
    });
}
