import {
  ESTIMATE_VEHICLE,
  priceTrip,
  toParisDate,
  type TripPlan,
  type TripPlanRequest,
  type VehicleClass,
} from '@voiela/shared';
import { requireSetting } from '../../config/requireSetting';
import type { ServerContext } from '../../context';
import { findUnitPrice } from './findUnitPrice';
import { findRoute } from './roads/findRoute';
import { getRoadNetwork } from './roads/roadNetwork';
import { buildTollSections } from './tolls/buildTollSections';
import { loadTariffTable } from './tolls/loadTariffTable';

const LORRY_CLASSES: VehicleClass[] = [3, 4];

export async function planTrip(
  context: ServerContext,
  request: TripPlanRequest
): Promise<TripPlan> {
  const { origin, destination, avoidTolls } = request;
  const vehicle = request.vehicle ?? ESTIMATE_VEHICLE;
  const { config, pool, getCurrentTime } = context;
  const today = toParisDate(getCurrentTime());

  const network = await getRoadNetwork(requireSetting(config, 'ROADS_DIR'));
  const isLorry = LORRY_CLASSES.includes(vehicle.vehicleClass);
  const [route, unitPrice] = await Promise.all([
    findRoute(network, { origin, destination, isLorry, avoidTolls }),
    findUnitPrice(context, request, vehicle.fuel),
  ]);
  const nodeIds = route.nodes.flatMap(({ booth }) => booth?.nodeId ?? []);
  const tariffs = await loadTariffTable(pool, nodeIds, today);

  return priceTrip(
    {
      origin,
      destination,
      vehicle,
      isEstimate: !request.vehicle,
      avoidTolls,
      distanceKm: Math.round(route.distanceM / 100) / 10,
      durationMin: Math.round(route.durationSeconds / 60),
      via: route.via,
      polyline: route.polyline,
      tollSections: buildTollSections(
        route.nodes,
        tariffs,
        vehicle.vehicleClass
      ),
    },
    unitPrice
  );
}
