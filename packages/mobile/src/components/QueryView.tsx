// Renders a query's data as soon as there is any, else its loading or error state.

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export default function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError)
    return (
      <ErrorState error={query.error} onRetry={() => void query.refetch()} />
    );
  return <SkeletonRows />;
}
