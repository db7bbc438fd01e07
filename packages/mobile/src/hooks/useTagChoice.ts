import {
  isStayRunning,
  type ParkingSession,
  type Tag,
  type Vehicle,
} from '@voiela/shared';
import { useState } from 'react';
import { useVehiclesStore } from '../stores/vehiclesStore';
import { useCurrentSessions } from './useParkingSessions';

export interface TagOption {
  tag: Tag;
  /** The phone's vehicle that has the tag's plate. */
  vehicle: Vehicle | undefined;
  runningSession: ParkingSession | undefined;
}

function findDefaultOption(options: TagOption[]): TagOption | undefined {
  const activeOptions = options.filter(({ tag }) => tag.status === 'active');
  const freeOptions = activeOptions.filter(option => !option.runningSession);
  return (
    freeOptions.find(({ vehicle }) => vehicle?.isDefault) ??
    freeOptions[0] ??
    activeOptions[0]
  );
}

/** `selectedTag` is undefined if no tag is active. */
export function useTagChoice(tags: Tag[]) {
  const vehicles = useVehiclesStore(state => state.vehicles);
  const runningSessions = useCurrentSessions()
    .map(({ session }) => session)
    .filter(isStayRunning);
  const [selectedTagId, selectTag] = useState<string>();

  const options = tags.map(tag => ({
    tag,
    vehicle: vehicles.find(({ plate }) => plate === tag.plate),
    runningSession: runningSessions.find(({ tagId }) => tagId === tag.id),
  }));
  const selectedTag =
    tags.find(({ id }) => id === selectedTagId) ??
    findDefaultOption(options)?.tag;
  return { options, selectedTag, selectTag };
}
