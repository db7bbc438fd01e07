import { ESTIMATE_VEHICLE, type VehicleFuel } from '@voiela/shared';
import { useState } from 'react';
import type { SavedTrip } from '../stores/savedTripsStore';
import { useSavedTripUpdate } from './useSaveTrip';
import { useTripEndpoints } from './useTripEndpoints';
import { useTripLegs, useTripStops } from './useTripQueries';
import { useVehicles } from './useVehicles';

type PriceByFuel = Partial<Record<VehicleFuel, number>>;

function getOwnPrices(savedTrip?: SavedTrip): PriceByFuel {
  const leg = savedTrip?.legs[0];
  return leg?.unitPriceSource === 'user'
    ? { [leg.vehicle.fuel]: leg.unitPriceMilliEuro }
    : {};
}

/** The choices and results of Plan a trip, which starts from and updates `savedTrip` if given. */
export function useTripPlanner(savedTrip?: SavedTrip) {
  const endpoints = useTripEndpoints(savedTrip?.legs[0]);
  const { vehicles, defaultVehicle } = useVehicles();
  const [vehicleId, setVehicleId] = useState(savedTrip?.vehicleId);
  const [isReturnTrip, setIsReturnTrip] = useState(
    savedTrip?.legs.length === 2
  );
  const [prefersTollFree, setPrefersTollFree] = useState(
    savedTrip?.legs[0].avoidTolls ?? false
  );
  const [ownPriceByFuel, setOwnPriceByFuel] = useState(getOwnPrices(savedTrip));

  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? defaultVehicle;
  const { vehicleClass, fuel, consumptionPer100 } = vehicle ?? ESTIMATE_VEHICLE;
  const { origin, destination } = endpoints;
  const request = origin &&
    destination && {
      origin,
      destination,
      // The vehicle's name and plate stay on the phone.
      vehicle: vehicle && { vehicleClass, fuel, consumptionPer100 },
      avoidTolls: false,
      isReturnTrip,
    };

  const fastestQuery = useTripLegs(request, ownPriceByFuel[fuel]);
  const fastestLegs = fastestQuery.data;
  const hasTolls = !!fastestLegs?.some(leg => leg.tollSections.length > 0);
  const tollFreeQuery = useTripLegs(
    request && hasTolls ? { ...request, avoidTolls: true } : undefined,
    ownPriceByFuel[fuel]
  );
  const isTollFreeSelected = prefersTollFree && !!tollFreeQuery.data;
  const legs = isTollFreeSelected ? tollFreeQuery.data : fastestLegs;
  useSavedTripUpdate(savedTrip, legs, vehicle?.id ?? null);

  return {
    endpoints,
    vehicles,
    vehicle,
    isReturnTrip,
    hasTolls,
    isTollFreeSelected,
    fastestQuery,
    tollFreeQuery,
    legs,
    alternativeLegs: isTollFreeSelected ? fastestLegs : tollFreeQuery.data,
    stopsQuery: useTripStops(legs?.[0]),
    setVehicleId,
    setIsReturnTrip,
    setPrefersTollFree,
    /** Undefined restores the server's price. */
    setOwnPrice: (priceMilliEuro: number | undefined) =>
      setOwnPriceByFuel({ ...ownPriceByFuel, [fuel]: priceMilliEuro }),
  };
}

export type TripPlanner = ReturnType<typeof useTripPlanner>;
