import { listAlerts } from '@bookstore/domain/api/alerts';
import type { ReplyOf } from '@bookstore/domain/api/endpoint';
import type { UseQueryResult } from '@tanstack/react-query';

import { JOINED } from '@/api/joined';
import { useApiQuery } from '@/api/queries';

/** The top of the inbox. The banner keeps asking for it, and the bell only reads it. */
export function useLatestAlerts(refetchInterval?: number): UseQueryResult<ReplyOf<typeof listAlerts>> {
  return useApiQuery(
    listAlerts,
    { query: { limit: 10 } },
    refetchInterval ? { refetchInterval } : { ...JOINED, persist: false },
  );
}
