import type { Coordinates, LabeledPosition } from '@voiela/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from './usePosition';

export type EndpointName = 'origin' | 'destination';
type Endpoints = Partial<Record<EndpointName, LabeledPosition>>;

/** A trip's two ends, and the one being edited. The origin starts as the user's position. */
export function useTripEndpoints(initialEndpoints?: Endpoints) {
  const { t } = useTranslation();
  const { position, positionRequest, positionFailure } = usePosition();
  const [chosenEndpoints, setChosenEndpoints] = useState(initialEndpoints);
  const [editedName, setEditedName] = useState<EndpointName>();

  const positionLabel = t('trips.plan.myPosition');
  const labelPosition = (point: Coordinates) => ({
    ...point,
    label: positionLabel,
  });
  // The first choice fixes the position, so that moving does not replan the trip.
  const { origin, destination }: Endpoints = chosenEndpoints ?? {
    origin: position && labelPosition(position),
  };

  /** Also discards a pending position, which must not replace a later choice. */
  function editEndpoint(name: EndpointName | undefined): void {
    positionRequest.reset();
    setEditedName(name);
  }

  function selectEndpoint({ label, lat, lng }: LabeledPosition): void {
    if (!editedName) return;
    const endpoints = {
      origin,
      destination,
      [editedName]: { label, lat, lng },
    };
    setChosenEndpoints(endpoints);
    editEndpoint(endpoints.origin ? undefined : 'origin');
  }

  function selectUserPosition(): void {
    positionRequest.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'available') {
          selectEndpoint(labelPosition(result.position));
        }
      },
    });
  }

  return {
    origin,
    destination,
    startsAtUserPosition: origin?.label === positionLabel,
    editedName,
    isLocating: positionRequest.isPending,
    positionFailure,
    editEndpoint,
    selectEndpoint,
    selectUserPosition,
    swapEndpoints: () =>
      setChosenEndpoints({ origin: destination, destination: origin }),
  };
}

export type TripEndpoints = ReturnType<typeof useTripEndpoints>;
