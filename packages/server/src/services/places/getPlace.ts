import { ApiError, type Place } from '@voiela/shared';
import type { ServerContext } from '../../context';
import { buildPlaceJsonSql, getStatusCutoff } from './placeSql';

/** A place with the references that never leave the server. */
export interface PlaceRecord {
  place: Place;
  /** The place's id at its source: a BNLS id, or the partner's own id. */
  sourceRef: string;
  barrierRef: string | null;
}

/** Throws `not_found`. `id` must be a UUID. */
export async function getPlaceRecord(
  { pool, getCurrentTime }: ServerContext,
  id: string
): Promise<PlaceRecord> {
  const { rows } = await pool.query<PlaceRecord>({
    name: 'get_place',
    text: `
      select ${buildPlaceJsonSql('$1')}::json as place,
        source_ref as "sourceRef", barrier_ref as "barrierRef"
      from places as place where id = $2`,
    values: [getStatusCutoff(getCurrentTime()), id],
  });
  const [record] = rows;
  if (!record) throw new ApiError('not_found', 'No place has this id.');
  return record;
}
