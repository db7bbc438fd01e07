import { useState } from 'react';

/** Returns RefreshControl or FlashList props. The spinner shows for a pull only. */
export function usePullToRefresh(refetch?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refetch?.().finally(() => setRefreshing(false));
    },
  };
}
