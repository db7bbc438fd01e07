import { useMutation } from '@tanstack/react-query';
import type { LabeledPosition, TripPlan } from '@voiela/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { simplifyRoute } from '../helpers/routeShapes';
import {
  saveTrip,
  useSavedTripsStore,
  type SavedTrip,
  type TripLegs,
} from '../stores/savedTripsStore';
import { showToast } from '../stores/toastStore';
import { useFormatters } from './useFormatters';

function getItineraryKey(legs: TripLegs): string {
  return legs
    .map(({ origin, destination, avoidTolls }) =>
      [
        origin.lat,
        origin.lng,
        destination.lat,
        destination.lng,
        avoidTolls,
      ].join()
    )
    .join();
}

function useTripMutation() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  /** "My position" would be wrong once the user has moved. */
  function toStoredEndpoint(endpoint: LabeledPosition): LabeledPosition {
    if (endpoint.label !== t('trips.plan.myPosition')) return endpoint;
    const date = formatDate(Date.now());
    return { ...endpoint, label: t('trips.saved.positionOn', { date }) };
  }

  function toStoredLeg(leg: TripPlan): TripPlan {
    return {
      ...leg,
      origin: toStoredEndpoint(leg.origin),
      destination: toStoredEndpoint(leg.destination),
      polyline: simplifyRoute(leg.polyline),
    };
  }

  return useMutation({
    mutationFn({ id, vehicleId, legs }: Omit<SavedTrip, 'savedAt'>) {
      const [outboundLeg, ...returnLegs] = legs;
      return saveTrip({
        id,
        savedAt: new Date().toISOString(),
        vehicleId,
        legs: [toStoredLeg(outboundLeg), ...returnLegs.map(toStoredLeg)],
      });
    },
    onError: () => showToast(t('common.saveFailed')),
  });
}

/** Saving the same itinerary for the same vehicle again updates its prices. */
export function useSaveTrip(legs: TripLegs, vehicleId: string | null) {
  const { mutate } = useTripMutation();
  const itineraryKey = getItineraryKey(legs);
  const storedTrip = useSavedTripsStore(({ trips }) =>
    trips.find(
      trip =>
        trip.vehicleId === vehicleId &&
        getItineraryKey(trip.legs) === itineraryKey
    )
  );

  return {
    isSaved: legs.every(
      (leg, index) => leg.totalCents === storedTrip?.legs[index]?.totalCents
    ),
    saveTrip: () =>
      mutate({ id: storedTrip?.id ?? createUuid(), vehicleId, legs }),
  };
}

/** Stores in `savedTrip` the first `legs` of its itinerary and vehicle. */
export function useSavedTripUpdate(
  savedTrip: SavedTrip | undefined,
  legs: TripLegs | undefined,
  vehicleId: string | null
): void {
  const { mutate, isIdle } = useTripMutation();
  useEffect(() => {
    if (!isIdle || !savedTrip || !legs) return;
    if (vehicleId !== savedTrip.vehicleId) return;
    if (getItineraryKey(legs) === getItineraryKey(savedTrip.legs)) {
      mutate({ id: savedTrip.id, vehicleId, legs });
    }
  }, [isIdle, savedTrip, legs, vehicleId, mutate]);
}
