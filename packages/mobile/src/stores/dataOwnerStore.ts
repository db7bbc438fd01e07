import * as yup from 'yup';
import { createPersistedStore } from './createPersistedStore';

/** The user whose data is stored. It stays known if the keychain cannot be read. */
export const useDataOwnerStore = createPersistedStore<{
  userId: string | null;
}>({
  name: 'dataOwner',
  initialState: { userId: null },
  fieldSchemas: { userId: yup.string().required() },
});
