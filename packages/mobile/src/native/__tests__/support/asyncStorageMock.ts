export const valueByKey = new Map<string, string>();

export const database = {
  getItem: async (key: string) => valueByKey.get(key) ?? null,
  setItem: async (key: string, value: string) =>
    void valueByKey.set(key, value),
  removeItem: async (key: string) => void valueByKey.delete(key),
  getAllKeys: async () => [...valueByKey.keys()],
};

export const createAsyncStorage = () => database;
