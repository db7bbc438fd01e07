import { queryOptions, useQuery } from '@tanstack/react-query';
import { DAY_MS } from '@voiela/shared';
import { fetchHelpArticles } from '../services/help';
import { COMMON_QUERY_SCOPE } from '../services/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryPersistence';
import { OPERATOR_QUERY_OPTIONS } from './useAccount';

const HELP_QUERY_OPTIONS = queryOptions({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: [COMMON_QUERY_SCOPE, 'help'],
  queryFn: fetchHelpArticles,
  staleTime: DAY_MS,
});

export function useHelpArticles() {
  return useQuery(HELP_QUERY_OPTIONS);
}

/** Saves the help and the support phone number for offline use, before they are opened. */
export function useHelpPrefetch(): void {
  const backgroundOptions = { staleTime: DAY_MS, notifyOnChangeProps: [] };
  useQuery({ ...HELP_QUERY_OPTIONS, ...backgroundOptions });
  useQuery({ ...OPERATOR_QUERY_OPTIONS, ...backgroundOptions });
}
