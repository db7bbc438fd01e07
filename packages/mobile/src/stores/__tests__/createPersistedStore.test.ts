import * as yup from 'yup';
import { setDevice, type DeviceServices } from '../../context/deviceServices';
import {
  createPersistedStore,
  createStoredListSchema,
} from '../createPersistedStore';

const IO_ERROR = new Error('I/O error');
const storage = {
  getItem: jest.fn<Promise<string | null>, []>(),
  setItem: jest.fn<Promise<void>, []>(),
};
const serializeNames = (names: unknown[]) =>
  JSON.stringify({ state: { names } });

async function loadStore() {
  const store = createPersistedStore<{ names: string[] }>({
    name: 'names',
    initialState: { names: [] },
    fieldSchemas: { names: createStoredListSchema(yup.string()) },
  });
  await store.loadState();
  return store;
}

beforeEach(() => {
  storage.getItem.mockReset().mockResolvedValue(serializeNames(['stored']));
  storage.setItem.mockReset().mockResolvedValue();
  setDevice({ storage, reportError: jest.fn() } as unknown as DeviceServices);
});

test('drops an invalid item and keeps the others', async () => {
  storage.getItem.mockResolvedValue(serializeNames([7, 'stored']));
  expect((await loadStore()).getState().names).toEqual(['stored']);
});

test('saveStateOrRevert restores the state after a failed write', async () => {
  const store = await loadStore();
  storage.setItem.mockRejectedValue(IO_ERROR);
  await expect(store.saveStateOrRevert({ names: [] })).rejects.toBe(IO_ERROR);
  expect(store.getState().names).toEqual(['stored']);
});

describe('after a failed read', () => {
  beforeEach(() => {
    storage.getItem.mockRejectedValueOnce(IO_ERROR);
  });

  test('a save does not overwrite the stored entry', async () => {
    const store = await loadStore();
    await expect(store.saveState({ names: ['new'] })).rejects.toThrow(
      'not loaded'
    );
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  test('a repeated save adds to the stored entry', async () => {
    const store = await loadStore();
    const addName = () =>
      store.saveStateOrRevert({ names: [...store.getState().names, 'new'] });
    await addName().catch(addName);
    expect(storage.setItem.mock.calls).toEqual([
      ['names', serializeNames(['stored', 'new'])],
    ]);
  });

  test('a save replaces an entry that stays unreadable', async () => {
    storage.getItem.mockRejectedValue(IO_ERROR);
    await (await loadStore()).saveState({ names: ['new'] });
    expect(storage.setItem).toHaveBeenCalledWith(
      'names',
      serializeNames(['new'])
    );
  });

  test('a reset overwrites the stored entry', async () => {
    await (await loadStore()).resetState();
    expect(storage.setItem).toHaveBeenCalledWith('names', serializeNames([]));
  });
});
