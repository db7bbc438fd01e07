import type { ServerContext } from '../../../context';
import { RowError } from '../../imports/errors';
import type { Counts, Reporter } from '../../imports/reporter';
import { parseRecords } from '../parsing/parseRecords';
import { readXmlRecords, type XmlElement } from '../parsing/readXmlRecords';
import {
  buildSourceKey,
  importPlaces,
  type SourceOptions,
} from '../pipeline/importPlaces';
import type { PlaceInput } from '../pipeline/placeInput';
import { buildStationPlaces } from './buildStationPlaces';
import { parseFuelOffer } from './parseFuelOffer';
import {
  loadStationNames,
  normalizeStationId,
  saveStationNames,
  type StationNames,
} from './stationNames';

export interface FuelImportOptions extends SourceOptions {
  /** A JSON file of names and brands by station id. */
  names?: string;
}

function createStationParser(source: string, names: StationNames, now: Date) {
  const counts = {
    stations: 0,
    prices: 0,
    'stations without a price': 0,
    'car washes': 0,
    'prices dropped': 0,
    'closed stations skipped': 0,
  };

  function parseStation(station: XmlElement): PlaceInput[] {
    const offer = parseFuelOffer(station, now);
    if (offer.isClosed) {
      counts['closed stations skipped'] += 1;
      return [];
    }
    const places = buildStationPlaces(station, offer, source, names);
    counts.stations += 1;
    counts.prices += offer.fuelPrices.length;
    counts['car washes'] += places.length - 1;
    counts['prices dropped'] += offer.droppedPriceCount;
    if (offer.fuelPrices.length === 0) counts['stations without a price'] += 1;
    return places;
  }

  function parseElement(element: XmlElement): PlaceInput[] {
    try {
      return element.name === 'pdv' ? parseStation(element) : [];
    } catch (error) {
      const id = normalizeStationId(element.attributes.id);
      if (!(error instanceof RowError) || !id) throw error;
      throw new RowError(`station ${id} ${error.message}`, { cause: error });
    }
  }

  return { counts, parseElement };
}

/** Imports the French price feed, and the car washes of its stations. */
export function importFuel(
  context: ServerContext,
  file: string,
  reporter: Reporter,
  options: FuelImportOptions = {}
): Promise<Counts> {
  const source = buildSourceKey('fuel', options.source);
  return importPlaces(context, options, async staging => {
    if (options.names) await saveStationNames(staging, options.names);
    const { counts, parseElement } = createStationParser(
      source,
      await loadStationNames(staging.db),
      context.getCurrentTime()
    );
    const places = parseRecords(
      readXmlRecords(file, 'pdv_liste'),
      reporter,
      parseElement
    );
    await staging.stagePlaces(places);
    return { replacedSources: [source], counts };
  });
}
