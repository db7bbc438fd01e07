import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../context/deviceServices';
import { createSerialQueue } from './createSerialQueue';

const database = createAsyncStorage('voiela');
const runInOrder = createSerialQueue();

export const storage: DeviceServices['storage'] = {
  getItem: key => runInOrder(() => database.getItem(key)),
  setItem: (key, value) => runInOrder(() => database.setItem(key, value)),
  removeItem: key => runInOrder(() => database.removeItem(key)),
  getAllKeys: () => runInOrder(() => database.getAllKeys()),
};
