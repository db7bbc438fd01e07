// Writes stations in the format of the French price feed.

import { withTempFile } from '@voiela/server/src/__tests__/support/tempFiles';
import type { ServerContext } from '@voiela/server/src/context';
import {
  FEED_GRADES,
  FEED_SERVICE_LABELS,
} from '@voiela/server/src/services/places/fuel/feedVocabulary';
import {
  FUEL_GRADES,
  toParisWallClock,
  WEEKDAYS,
  type Coordinates,
  type FuelGrade,
  type FuelService,
} from '@voiela/shared';
import escapeMarkup from 'escape-html';
import { runImport } from '../runCommand';

export interface FeedStation extends Coordinates {
  /** Unique across sources, because names are stored by id. */
  id: string;
  name: string;
  brand: string;
  street: string;
  town: string;
  pricesMilliEuro: Partial<Record<FuelGrade, number>>;
  updatedAt: Date;
  outOfStockGrades?: FuelGrade[];
  services?: FuelService[];
  isOnMotorway?: boolean;
  isAlwaysOpen?: boolean;
}

const TIMETABLE = WEEKDAYS.map(day => {
  const [opens, closes] = day === 7 ? ['08.00', '13.00'] : ['06.30', '21.00'];
  return `<jour id="${day}" ferme=""><horaire ouverture="${opens}" fermeture="${closes}"/></jour>`;
}).join('');

function formatGrade(station: FeedStation, grade: FuelGrade): string {
  const { id, name } = FEED_GRADES[grade];
  const time = toParisWallClock(station.updatedAt).toISOString().slice(0, 19);
  if (station.outOfStockGrades?.includes(grade)) {
    return `<rupture id="${id}" nom="${name}" debut="${time}" fin="" type="temporaire"/>`;
  }
  const price = station.pricesMilliEuro[grade];
  return price
    ? `<prix nom="${name}" id="${id}" maj="${time}" valeur="${price / 1000}"/>`
    : '';
}

function formatStation(station: FeedStation): string {
  const { id, lat, lng, services = [], isOnMotorway, isAlwaysOpen } = station;
  return `<pdv id="${id}" latitude="${Math.round(lat * 1e5)}" longitude="${Math.round(lng * 1e5)}" cp="" pop="${isOnMotorway ? 'A' : 'R'}">
  <adresse>${escapeMarkup(station.street)}</adresse><ville>${escapeMarkup(station.town)}</ville>
  <horaires automate-24-24="${isAlwaysOpen || isOnMotorway ? '1' : ''}">${TIMETABLE}</horaires>
  <services>${services.map(service => `<service>${FEED_SERVICE_LABELS[service]}</service>`).join('')}</services>
  ${FUEL_GRADES.map(grade => formatGrade(station, grade)).join('')}
</pdv>`;
}

export function buildFuelFeed(stations: FeedStation[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<pdv_liste>\n${stations.map(formatStation).join('\n')}\n</pdv_liste>`;
}

export function buildStationNames(stations: FeedStation[]): string {
  return JSON.stringify(
    Object.fromEntries(
      stations.map(({ id, name, brand }) => [id, { name, brand }])
    )
  );
}

/** Runs `import fuel` with the stations' names, under `--source source`. */
export function importFuelStations(
  context: ServerContext,
  stations: FeedStation[],
  source: string
): Promise<string> {
  return withTempFile(buildStationNames(stations), namesFile =>
    runImport(context, 'fuel', buildFuelFeed(stations), [
      `--names=${namesFile}`,
      `--source=${source}`,
      '--replace',
    ])
  );
}
