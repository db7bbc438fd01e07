import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getDevice } from '../context/deviceServices';

const POSITION_QUERY_KEY = ['position'];

/**
 * `position` is the last known position, read without a permission prompt and
 * kept in memory only. `positionRequest` may prompt, and never fails.
 */
export function usePosition() {
  const queryClient = useQueryClient();
  const { data: result } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => getDevice().getPosition({ canPrompt: false }),
    // The permission is changed in the system settings, moments before the return.
    refetchOnWindowFocus: 'always',
  });
  const positionRequest = useMutation({
    mutationFn: () => getDevice().getPosition({ canPrompt: true }),
    onSuccess: newResult =>
      queryClient.setQueryData(POSITION_QUERY_KEY, newResult),
  });

  const position = result?.status === 'available' ? result.position : undefined;
  const requestStatus = positionRequest.data?.status;
  return {
    position,
    positionRequest,
    /** Why the last request found no position, until one is known. */
    positionFailure:
      position || requestStatus === 'available' ? undefined : requestStatus,
  };
}
