// Saves queries marked `isPersisted`, one storage entry each, for offline use.

import type { Query, QueryKey } from '@tanstack/react-query';
import * as yup from 'yup';
import { getDevice } from '../context/deviceServices';
import { getCurrentUserId } from '../stores/sessionStore';
import {
  COMMON_QUERY_SCOPE,
  isReadableByUser,
  queryClient,
} from './queryClient';

const KEY_PREFIX = 'query:';
const MAX_STORED_QUERIES = 200;

export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const storedQuerySchema = yup.object({
  queryKey: yup.array().required(),
  data: yup.mixed().nullable().defined(),
  updatedAt: yup.number().required(),
});

async function listStorageKeys(): Promise<string[]> {
  const keys = await getDevice().storage.getAllKeys();
  return keys.filter(key => key.startsWith(KEY_PREFIX));
}

async function removeStorageKeys(keys: string[]): Promise<void> {
  await Promise.all(keys.map(key => getDevice().storage.removeItem(key)));
}

/** Returns null for a damaged entry. */
async function readStoredQuery(storageKey: string) {
  try {
    const json = await getDevice().storage.getItem(storageKey);
    const query: StoredQuery = storedQuerySchema.validateSync(
      JSON.parse(json ?? ''),
      { strict: true }
    );
    return { storageKey, ...query };
  } catch {
    return null;
  }
}

/** Restores the newest valid entries of the current user, and deletes the rest. */
export async function restoreQueries(): Promise<void> {
  const userId = getCurrentUserId();
  const storageKeys = await listStorageKeys();
  const queries = (await Promise.all(storageKeys.map(readStoredQuery)))
    .filter(query => query !== null)
    .filter(query => isReadableByUser(query.queryKey, userId))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(0, MAX_STORED_QUERIES);

  for (const { queryKey, data, updatedAt } of queries) {
    queryClient
      .getQueryCache()
      .build(queryClient, { queryKey, ...PERSISTED_QUERY_OPTIONS });
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const restoredKeys = new Set(queries.map(query => query.storageKey));
  await removeStorageKeys(storageKeys.filter(key => !restoredKeys.has(key)));
}

/** Returns the function that stops the saving. */
export function startSavingQueries(): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const query = queryClient.getQueryCache().get(event.query.queryHash);
    if (!query?.meta?.isPersisted) return;

    const storedQuery: StoredQuery = {
      queryKey: query.queryKey,
      data: query.state.data,
      updatedAt: query.state.dataUpdatedAt,
    };
    const { storage, reportError } = getDevice();
    storage
      .setItem(KEY_PREFIX + query.queryHash, JSON.stringify(storedQuery))
      .catch(reportError);
  });
}

/** Deletes the responses outside COMMON_QUERY_SCOPE. Mounted queries fetch theirs again. */
export async function clearQueryCache(): Promise<void> {
  const commonQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [COMMON_QUERY_SCOPE] });
  const predicate = (query: Query) => !commonQueries.includes(query);
  queryClient.removeQueries({ type: 'inactive', predicate });
  const userId = getCurrentUserId();
  queryClient.removeQueries({
    predicate: query => !isReadableByUser(query.queryKey, userId),
  });
  void queryClient.resetQueries({ predicate });

  const commonKeys = commonQueries.map(query => KEY_PREFIX + query.queryHash);
  const storageKeys = await listStorageKeys();
  await removeStorageKeys(storageKeys.filter(key => !commonKeys.includes(key)));
}
