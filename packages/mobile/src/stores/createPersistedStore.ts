// A zustand store that is saved on the device and validated when read.

import * as yup from 'yup';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getDevice, type KeyValueStorage } from '../context/deviceServices';

type FieldSchemas<State> = Record<keyof State, yup.Schema>;

interface PersistedStoreOptions<State> {
  /** The storage key. Changing it, or a field's shape, requires a migration. */
  name: string;
  initialState: State;
  /** A stored field that fails its schema takes its initial value. */
  fieldSchemas: FieldSchemas<State>;
  /** Stores the state in the keychain. */
  isSecure?: boolean;
}

interface PersistedStoreMethods<State> {
  /** Updates the state at once. Resolves when it is on disk, else rejects. */
  saveState: (changes: Partial<State>) => Promise<void>;
  loadState: () => Promise<void>;
  resetState: () => Promise<void>;
}

/** Creates a list schema that drops invalid items and keeps the others. */
export function createStoredListSchema(itemSchema: yup.Schema) {
  return yup
    .array()
    .compact(item => !itemSchema.isValidSync(item, { strict: true }))
    .required();
}

function pickValidFields<State>(
  storedState: unknown,
  fieldSchemas: FieldSchemas<State>
): Partial<State> {
  const storedFields = Object(storedState) as Record<string, unknown>;
  const entries = Object.entries<yup.Schema>(fieldSchemas)
    .filter(
      ([key, schema]) =>
        key in storedFields && schema.isValidSync(storedFields[key])
    )
    .map(([key, schema]): [string, unknown] => [
      key,
      schema.cast(storedFields[key]),
    ]);
  return Object.fromEntries(entries) as Partial<State>;
}

// Stores are created at import time, before the device services are set.
function createLazyStorage(isSecure: boolean): KeyValueStorage {
  const getStorage = () =>
    isSecure ? getDevice().secureStorage : getDevice().storage;
  return {
    getItem: key => getStorage().getItem(key),
    setItem: (key, value) => getStorage().setItem(key, value),
    removeItem: key => getStorage().removeItem(key),
  };
}

export function createPersistedStore<State extends object>({
  name,
  initialState,
  fieldSchemas,
  isSecure = false,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> &
  PersistedStoreMethods<State> {
  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      skipHydration: true,
      storage: createJSONStorage(() => createLazyStorage(isSecure)),
      merge: storedState => ({
        ...initialState,
        ...pickValidFields(storedState, fieldSchemas),
      }),
    })
  );
  const methods: PersistedStoreMethods<State> = {
    async saveState(changes) {
      await useStore.setState(changes);
    },
    async loadState() {
      await useStore.persist.rehydrate();
    },
    resetState: () => methods.saveState(initialState),
  };
  return Object.assign(useStore, methods);
}
