import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@voiela/shared';
import { getDevice } from '../context/deviceServices';

const MAX_RESULT_AGE_MS = 30 * SECOND_MS;

interface LivePositionOptions {
  /** Whether the first reading may ask for the permission. */
  canPrompt: boolean;
  intervalMs: number;
}

/**
 * Reads the position repeatedly while the screen is focused. `result` is undefined
 * until there is a recent one, as after a return from the background.
 */
export function useLivePosition({
  canPrompt,
  intervalMs,
}: LivePositionOptions) {
  const isFocused = useIsFocused();
  const { data, isStale, refetch } = useQuery({
    queryKey: ['livePosition', canPrompt],
    queryFn: ({ client, queryKey }) =>
      getDevice().getPosition({
        canPrompt: canPrompt && client.getQueryData(queryKey) === undefined,
      }),
    refetchInterval: isFocused && intervalMs,
    staleTime: MAX_RESULT_AGE_MS,
    gcTime: 0,
  });
  return {
    result: isStale ? undefined : data,
    waitForResult: async () => (await refetch({ cancelRefetch: false })).data,
  };
}
