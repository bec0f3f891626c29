import type { ReactNode } from 'react';

import { hasCode } from '@/api/error';

import { ErrorState } from './ErrorState';
import { TextSkeleton } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data, skeleton or error. Old data outlives a failed refresh, unless the thing itself is gone. */
export function QueryView<Data>({ query, skeleton = <TextSkeleton />, children }: Props<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && !hasCode(error, 'not_found', 'book_not_found')) return children(data);
  return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : skeleton;
}
