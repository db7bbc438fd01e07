import { getParentCityName } from '../names';
import type { StreetCandidate } from './findStreetCandidates';

function isBelgian(street: StreetCandidate): boolean {
  return street.municipalityId.startsWith('BE');
}

/** "12bis" is "12 bis", and "12a" is "12A". */
function formatHouseNumber(key: string): string {
  return key.replace(/[a-z]+/, suffix =>
    suffix.length > 1 ? ` ${suffix}` : suffix.toUpperCase()
  );
}

export function formatAddressName(
  street: StreetCandidate,
  streetName: string,
  houseNumberKey: string
): string {
  const number = formatHouseNumber(houseNumberKey);
  return isBelgian(street)
    ? `${streetName} ${number}`
    : `${number} ${streetName}`;
}

/** Adds the former commune, since a merged one can repeat a street name. */
export function formatStreetArea(
  street: StreetCandidate,
  townName: string
): string {
  const area = `${street.postcode} ${townName}`.trim();
  const [, locality = townName] = street.townNames;
  const isFormerCommune = !isBelgian(street) && !getParentCityName(locality);
  return isFormerCommune && locality !== townName
    ? `${area} (${locality})`
    : area;
}
