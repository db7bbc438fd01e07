import { InputError } from '../../imports/errors';
import type { Reporter } from '../../imports/reporter';
import { parseRecords } from '../parsing/parseRecords';
import { readJsonItems } from '../parsing/readJsonItems';
import { getPartyKey, toCode } from './ocpiValues';
import { parseTariff, type ParsedTariff } from './parseTariff';

/** Maps a tariff id, which is unique only within a party, to its tariff by party. */
export type TariffIndex = Map<string, Map<string, ParsedTariff | null>>;

export async function loadTariffs(
  file: string,
  reporter: Reporter,
  now: Date
): Promise<TariffIndex> {
  const index: TariffIndex = new Map();
  const entries = parseRecords(readJsonItems(file, 'data'), reporter, item => [
    {
      id: toCode(item.id),
      partyKey: getPartyKey(item),
      tariff: parseTariff(item, now),
    },
  ]);
  for await (const { id, partyKey, tariff } of entries) {
    const tariffByParty =
      index.get(id) ?? new Map<string, ParsedTariff | null>();
    index.set(id, tariffByParty.set(partyKey, tariff));
  }
  if (index.size === 0) {
    throw new InputError('The --tariffs file holds no OCPI tariff.');
  }
  return index;
}

/** Where either side names no party, as in OCPI 2.1.1, the id must be unambiguous. */
export function findTariff(
  index: TariffIndex,
  partyKey: string,
  id: string
): ParsedTariff | null {
  const tariffByParty = index.get(id);
  if (!tariffByParty) return null;
  if (partyKey === '' && tariffByParty.size === 1) {
    return [...tariffByParty.values()][0] ?? null;
  }
  return tariffByParty.get(partyKey) ?? tariffByParty.get('') ?? null;
}
