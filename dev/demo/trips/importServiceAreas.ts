import type { ServerContext } from '@voiela/server/src/context';
import { computeDistanceM } from '@voiela/shared';
import { importFuelStations, type FeedStation } from '../places/fuelFeed';
import type { MotorwayLeg } from './motorwayLegs';

const MIN_LEG_LENGTH_M = 35_000;

/** Imports a dearer fuel station halfway along each long French motorway leg. */
export async function importServiceAreas(
  context: ServerContext,
  legs: MotorwayLeg[]
): Promise<void> {
  const stations = legs.flatMap(
    ({ motorway, from, to, curve }, index): FeedStation[] => {
      const position = curve[Math.floor(curve.length / 2)];
      const isLong = computeDistanceM(from, to) >= MIN_LEG_LENGTH_M;
      if (!position || !isLong || !motorway.ref.startsWith('A')) return [];
      const diesel = 1859 + 10 * (index % 9);
      return [
        {
          ...position,
          id: `demo-motorway-${index}`,
          name: `Octalis ${from.name} – ${to.name}`,
          brand: 'Octalis',
          street: `Autoroute ${motorway.ref}`,
          town: to.name,
          pricesMilliEuro: {
            diesel,
            e10: diesel + 50,
            sp98: diesel + 160,
            lpg: diesel - 740,
          },
          updatedAt: context.getCurrentTime(),
          isOnMotorway: true,
        },
      ];
    }
  );
  await importFuelStations(context, stations, 'demo-motorways');
}
