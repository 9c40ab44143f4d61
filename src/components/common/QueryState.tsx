import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data even when its refresh failed; otherwise the error or the skeleton. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <>{skeleton}</>
  );
}
