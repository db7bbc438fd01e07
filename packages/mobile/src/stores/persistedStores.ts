// Every persisted store. Each is loaded before the first screen is shown.

import { useDataOwnerStore } from './dataOwnerStore';
import { useParkingStore } from './parkingStore';
import { useRecentSearchesStore } from './recentSearchesStore';
import {
  useAccountReservationsStore,
  useVisitorReservationsStore,
} from './reservationsStore';
import { useSavedTripsStore } from './savedTripsStore';
import { useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { useSupportStore } from './supportStore';
import { useVehiclesStore } from './vehiclesStore';

interface PersistedStore {
  loadState: () => Promise<void>;
  resetState: () => Promise<void>;
}

/** Kept at sign-out. */
export const DEVICE_STORES: PersistedStore[] = [
  useSessionStore,
  useSettingsStore,
  useVehiclesStore,
  useSavedTripsStore,
  useVisitorReservationsStore,
];

/** Reset at sign-out, and when a different user signs in. */
export const USER_STORES: PersistedStore[] = [
  useParkingStore,
  useAccountReservationsStore,
  useSupportStore,
  useRecentSearchesStore,
  // Last, so that it outlives the data if the app is killed during a reset.
  useDataOwnerStore,
];
