import type { ReactNode } from 'react';

import { isGone } from '@/api/error';

import { ErrorState } from './ErrorState';
import { TextSkeleton } from './Skeleton';

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data, skeleton or error. Old data outlives a failed refresh, unless the thing itself is gone. */
export function QueryView<Data>({ query, skeleton = <TextSkeleton />, children }: Props<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && !isGone(error)) return children(data);
  return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : skeleton;
}
