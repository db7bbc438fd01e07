import type { DeviceServices } from '@voiela/mobile/src/context/deviceServices';

/** Stores values in localStorage under `prefix`. */
export function createStorage(prefix: string): DeviceServices['storage'] {
  return {
    getItem: key => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) =>
      new Promise(resolve =>
        resolve(localStorage.setItem(prefix + key, value))
      ),
    removeItem: key => Promise.resolve(localStorage.removeItem(prefix + key)),
    getAllKeys: () =>
      Promise.resolve(
        Object.keys(localStorage)
          .filter(key => key.startsWith(prefix))
          .map(key => key.slice(prefix.length))
      ),
  };
}
