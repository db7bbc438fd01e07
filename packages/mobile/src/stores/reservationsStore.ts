// The reservations on this phone, readable without a network or a valid sign-in.

import { replaceEqualDeep } from '@tanstack/react-query';
import {
  RESERVATION_STATES,
  reservationSchema,
  type Reservation,
} from '@voiela/shared';
import * as yup from 'yup';
import { getDevice } from '../context/deviceServices';
import {
  createPersistedStore,
  createStoredListSchema,
} from './createPersistedStore';

export interface ReservationEntry {
  reservation: Reservation;
  /** A visitor's credential for this reservation. Null for a subscriber's. */
  secret: string | null;
  /** Set until the server has answered the request that books this quote. */
  unacknowledgedQuoteId: string | null;
  /** The user deleted this past reservation from the phone's list. */
  isHidden?: boolean;
}

const entrySchema = yup.object({
  reservation: reservationSchema.required(),
  secret: yup.string().nullable().defined(),
  unacknowledgedQuoteId: yup.string().nullable().defined(),
  isHidden: yup.boolean(),
});

function createEntryStore(options: { name: string; isSecure?: boolean }) {
  return createPersistedStore<{ entries: ReservationEntry[] }>({
    ...options,
    initialState: { entries: [] },
    fieldSchemas: { entries: createStoredListSchema(entrySchema) },
  });
}

export const useAccountReservationsStore = createEntryStore({
  name: 'reservations',
});
export const useVisitorReservationsStore = createEntryStore({
  name: 'visitorReservations',
  isSecure: true,
});

const STORES = [useAccountReservationsStore, useVisitorReservationsStore];

export function listEntries(): ReservationEntry[] {
  return STORES.flatMap(store => store.getState().entries);
}

/** Never rejects: the next synchronization restores what a failed write loses. */
async function updateEntries(
  update: (entries: ReservationEntry[]) => ReservationEntry[],
  stores = STORES
): Promise<void> {
  const writes = stores.map(async store => {
    const oldEntries = store.getState().entries;
    const entries = replaceEqualDeep(oldEntries, update(oldEntries));
    if (entries !== oldEntries) await store.saveState({ entries });
  });
  await Promise.all(writes).catch(getDevice().reportError);
}

/** Rejects if the entry is not on disk. */
export function addEntry(entry: ReservationEntry): Promise<void> {
  const store = entry.secret
    ? useVisitorReservationsStore
    : useAccountReservationsStore;
  return store.saveState({ entries: [...store.getState().entries, entry] });
}

export function removeEntries(
  isMatch: (reservation: Reservation) => boolean
): Promise<void> {
  return updateEntries(entries =>
    entries.filter(({ reservation }) => !isMatch(reservation))
  );
}

export function setEntryHidden(id: string, isHidden: boolean): Promise<void> {
  return updateEntries(entries =>
    entries.map(entry =>
      entry.reservation.id === id ? { ...entry, isHidden } : entry
    )
  );
}

/** Ignores a late response, whose state precedes the stored one. */
function mergeReservation(
  entry: ReservationEntry,
  reservation: Reservation | undefined
): ReservationEntry {
  const isUpdate =
    reservation?.id === entry.reservation.id &&
    RESERVATION_STATES.indexOf(reservation.state) >=
      RESERVATION_STATES.indexOf(entry.reservation.state);
  return isUpdate
    ? { ...entry, reservation, unacknowledgedQuoteId: null }
    : entry;
}

/** Does nothing if the reservation is not stored, as after a sign-out. */
export function updateReservation(reservation: Reservation): Promise<void> {
  return updateEntries(entries =>
    entries.map(entry => mergeReservation(entry, reservation))
  );
}

export function saveAccountReservations(
  reservations: Reservation[]
): Promise<void> {
  return updateEntries(
    entries => {
      const updatedEntries = entries.map(entry =>
        mergeReservation(
          entry,
          reservations.find(({ id }) => id === entry.reservation.id)
        )
      );
      const newEntries = reservations
        .filter(({ id }) => !entries.some(entry => entry.reservation.id === id))
        .map(reservation => ({
          reservation,
          secret: null,
          unacknowledgedQuoteId: null,
        }));
      return [...updatedEntries, ...newEntries];
    },
    [useAccountReservationsStore]
  );
}
