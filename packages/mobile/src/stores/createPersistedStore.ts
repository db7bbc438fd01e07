// A zustand store that is saved on the device and validated when read.

import * as yup from 'yup';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { getDevice } from '../context/deviceServices';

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
  /** Like `saveState`, but undoes `changes` if the write fails. */
  saveStateOrRevert: (changes: Partial<State>) => Promise<void>;
  loadState: () => Promise<void>;
  /** Replaces whatever is stored with the initial state and `changes`. */
  resetState: (changes?: Partial<State>) => Promise<void>;
}

/** Creates a list schema that drops invalid items and keeps the others. */
export function createStoredListSchema(itemSchema: yup.Schema) {
  return yup
    .array()
    .compact(item => !itemSchema.isValidSync(item, { strict: true }))
    .required();
}

function parseStoredState(json: string | null): unknown {
  try {
    return (JSON.parse(json ?? '{}') as { state?: unknown }).state;
  } catch {
    return undefined;
  }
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

export function createPersistedStore<State extends object>({
  name,
  initialState,
  fieldSchemas,
  isSecure = false,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> &
  PersistedStoreMethods<State> {
  const useStore = create<State>(() => initialState);
  const getStorage = () =>
    isSecure ? getDevice().secureStorage : getDevice().storage;
  let hasLoadFailed = false;

  function applyStoredEntry(json: string | null): void {
    hasLoadFailed = false;
    useStore.setState({
      ...initialState,
      ...pickValidFields(parseStoredState(json), fieldSchemas),
    });
  }

  async function loadState(): Promise<void> {
    try {
      applyStoredEntry(await getStorage().getItem(name));
    } catch (error) {
      hasLoadFailed = true;
      useStore.setState(initialState);
      getDevice().reportError(error);
    }
  }

  /**
   * A change made without the stored state must not overwrite it. An entry that
   * fails to be read again is replaced, as its decryption key may be permanently lost.
   */
  async function recoverStoredEntry(): Promise<void> {
    const json = await getStorage()
      .getItem(name)
      .catch(() => null);
    if (json === null) return;
    if (hasLoadFailed) applyStoredEntry(json);
    throw new Error(`Store "${name}" was not loaded when it was changed.`);
  }

  async function saveState(changes: Partial<State>): Promise<void> {
    useStore.setState(changes);
    if (hasLoadFailed) await recoverStoredEntry();
    hasLoadFailed = false;
    await getStorage().setItem(
      name,
      JSON.stringify({ state: useStore.getState() })
    );
  }

  async function saveStateOrRevert(changes: Partial<State>): Promise<void> {
    const previousState = useStore.getState();
    const write = saveState(changes);
    const changedState = useStore.getState();
    try {
      await write;
    } catch (error) {
      if (useStore.getState() === changedState)
        useStore.setState(previousState);
      throw error;
    }
  }

  function resetState(changes?: Partial<State>): Promise<void> {
    hasLoadFailed = false;
    return saveState({ ...initialState, ...changes });
  }

  return Object.assign(useStore, {
    saveState,
    saveStateOrRevert,
    loadState,
    resetState,
  });
}
