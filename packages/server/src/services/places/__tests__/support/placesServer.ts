import type { PlaceKind, PlaceOfKind } from '@voiela/shared';
import { beforeEach } from 'vitest';
import { startSuiteServer } from '../../../../__tests__/support/testServer';
import { DIJON } from './feedFixtures';

export const NOW = '2026-07-02T10:00:00.000Z';

/** Starts a server that has no place, and the time NOW, before each test. */
export async function startPlacesServer() {
  const server = await startSuiteServer();
  beforeEach(async () => {
    server.setTime(NOW);
    await server.context.pool.query(
      'delete from places; delete from charge_point_statuses; delete from fuel_station_names'
    );
  });

  /** Searches within 50 km of DIJON, unless `query` says otherwise. */
  async function searchPlaces<Kind extends PlaceKind>(
    kind: Kind,
    query: object = {}
  ) {
    const response = await server.api
      .get('/places')
      .query({ kind, ...DIJON, radius: 50_000, ...query })
      .expect(200);
    const body = response.body as {
      items: (PlaceOfKind<Kind> & { distanceM: number })[];
    };
    return body.items;
  }

  async function getOnlyPlace<Kind extends PlaceKind>(kind: Kind) {
    const places = await searchPlaces(kind);
    if (!places[0] || places.length > 1) {
      throw new Error(`Expected one ${kind} place, found ${places.length}.`);
    }
    return places[0];
  }

  return { server, searchPlaces, getOnlyPlace };
}
