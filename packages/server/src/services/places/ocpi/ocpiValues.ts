import { toText, type JsonObject } from '../parsing/looseValues';

/** Reads an enum value or a CiString, both of which ignore case. */
export function toCode(value: unknown): string {
  return toText(value).toUpperCase();
}

/** An OCPI DateTime is in UTC, also without a zone designator. */
export function toInstant(value: unknown): Date | null {
  const text = toText(value);
  if (!/^2\d{3}-\d\d-\d\d/.test(text)) return null;
  const hasZone = /(Z|:\d\d(\.\d+)?[+-]\d\d:?\d\d)$/i.test(text);
  const instant = new Date(hasZone ? text : `${text}Z`);
  return Number.isNaN(instant.getTime()) ? null : instant;
}

/** Returns an OCPI 2.2 object's owner, such as "FRDRV". Empty in OCPI 2.1.1. */
export function getPartyKey(object: JsonObject): string {
  const partyId = toCode(object.party_id);
  return partyId && toCode(object.country_code) + partyId;
}
