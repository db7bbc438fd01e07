import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getDevice, type PositionResult } from '../context/deviceServices';

const POSITION_QUERY_KEY = ['position'];

/**
 * `position` is the last known position, read without a permission prompt and
 * kept in memory only. `requestPosition` may prompt, and never rejects.
 */
export function usePosition() {
  const queryClient = useQueryClient();
  const { data: result } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => getDevice().getPosition({ canPrompt: false }),
  });

  const requestPosition = useCallback(async (): Promise<PositionResult> => {
    const newResult = await getDevice().getPosition({ canPrompt: true });
    queryClient.setQueryData(POSITION_QUERY_KEY, newResult);
    return newResult;
  }, [queryClient]);

  return {
    position: result?.status === 'available' ? result.position : undefined,
    requestPosition,
  };
}
