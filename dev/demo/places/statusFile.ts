import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import type { ServerContext } from '@voiela/server/src/context';
import { createRandom } from '../../random';

/**
 * Writes current statuses, in the dynamic IRVE format, for four in five of the
 * generated charging places. Their operator ids are ZZY and ZZZ.
 */
export async function buildStatusFile({
  pool,
  getCurrentTime,
}: ServerContext): Promise<string> {
  const { rows: places } = await pool.query<{ pointIds: string[] }>(
    `select charge_point_ids as "pointIds" from places
     where charge_point_ids[1] ~ '^..ZZ[YZ]E' order by id`
  );
  const random = createRandom(33);
  const observedAt = getCurrentTime().toISOString();
  return formatCsv(
    places
      .filter((_, index) => index % 5 !== 0)
      .flatMap(place => place.pointIds)
      .map(pointId => ({
        id_pdc_itinerance: pointId,
        etat_pdc: 'en_service',
        occupation_pdc: random.nextFloat() < 0.6 ? 'libre' : 'occupe',
        horodatage: observedAt,
      }))
  );
}
