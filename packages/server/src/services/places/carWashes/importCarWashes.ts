import type { ServerContext } from '../../../context';
import { InputError } from '../../imports/errors';
import type { Counts, Reporter } from '../../imports/reporter';
import { parseRecords } from '../parsing/parseRecords';
import { readJsonItems } from '../parsing/readJsonItems';
import {
  buildSourceKey,
  importPlaces,
  type SourceOptions,
} from '../pipeline/importPlaces';
import { parseCarWashFeature } from './parseCarWashFeature';

/** Imports the car washes of an OpenStreetMap export in GeoJSON. */
export function importCarWashes(
  context: ServerContext,
  file: string,
  reporter: Reporter,
  options: SourceOptions = {}
): Promise<Counts> {
  const source = buildSourceKey('car-washes', options.source);
  return importPlaces(context, options, async ({ stagePlaces }) => {
    let skippedCount = 0;
    const stagedCount = await stagePlaces(
      parseRecords(readJsonItems(file, 'features'), reporter, feature => {
        const place = parseCarWashFeature(feature, source);
        if (!place) skippedCount += 1;
        return place ? [place] : [];
      })
    );
    if (stagedCount === 0) {
      throw new InputError(
        'The file holds no usable feature tagged amenity=car_wash or car_wash=yes.'
      );
    }
    return {
      replacedSources: [source],
      counts: { 'other features skipped': skippedCount },
    };
  });
}
