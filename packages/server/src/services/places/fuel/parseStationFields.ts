// Reads a station's address, services and opening hours.

import {
  FUEL_SERVICES,
  type FuelService,
  type OpeningHours,
  type OpeningPeriod,
} from '@voiela/shared';
import {
  buildOpeningHours,
  parseOpeningPeriod,
  type PeriodsByDay,
} from '../parsing/buildOpeningHours';
import { findChildren, type XmlElement } from '../parsing/readXmlRecords';
import { cleanText } from '../parsing/text';
import { FEED_SERVICE_LABELS, LEGACY_SERVICE_LABELS } from './feedVocabulary';

const ACRONYM_PATTERN = /^(R[DN]|C[CDS]|BP|ZA[CE]?|ZI|[IVX]+)$/;
const PARTICLE_PATTERN =
  /(?<=[ -])(?:(?:Des?|Du|La|Les?|Sur|Sous|En|Et|Aux?)(?=[ -])|[DL](?=['’]))/g;

/** Many stations type their address in capitals. Mixed-case text is kept. */
function convertToTitleCase(text: string): string {
  if (/[a-z]/.test(text)) return text;
  return text
    .replace(/\p{L}+/gu, word =>
      ACRONYM_PATTERN.test(word)
        ? word
        : word.charAt(0) + word.slice(1).toLowerCase()
    )
    .replace(PARTICLE_PATTERN, particle => particle.toLowerCase());
}

export function parseAddressPart(
  station: XmlElement,
  elementName: 'adresse' | 'ville'
): string {
  const [element] = findChildren(station, elementName);
  return convertToTitleCase(cleanText(element?.text ?? ''));
}

export function parseServices(station: XmlElement): FuelService[] {
  const [list] = findChildren(station, 'services');
  const labels = new Set<string | undefined>(
    findChildren(list, 'service').map(element => element.text.trim())
  );
  return FUEL_SERVICES.filter(
    service =>
      labels.has(FEED_SERVICE_LABELS[service]) ||
      labels.has(LEGACY_SERVICE_LABELS[service])
  );
}

function parseDayPeriods(day: XmlElement): OpeningPeriod[] {
  return findChildren(day, 'horaire').flatMap(({ attributes }) => {
    const { ouverture: opens = '', fermeture: closes = '' } = attributes;
    // Thousands of stations have "01.00" to "01.00", also on their closed days.
    if (opens === closes && opens !== '00.00') return [];
    return parseOpeningPeriod(opens, closes) ?? [];
  });
}

/** A station with a 24-hour pump is always open, whatever its shop's hours. */
export function parseStationHours(station: XmlElement): OpeningHours | null {
  const [timetable] = findChildren(station, 'horaires');
  if (timetable?.attributes['automate-24-24'] === '1') {
    return { type: 'always' };
  }
  const periodsByDay: PeriodsByDay = new Map();
  for (const day of findChildren(timetable, 'jour')) {
    const isClosed = day.attributes.ferme === '1';
    const periods = isClosed ? [] : parseDayPeriods(day);
    if (isClosed || periods.length > 0) {
      periodsByDay.set(Number(day.attributes.id), periods);
    }
  }
  return buildOpeningHours(periodsByDay);
}
