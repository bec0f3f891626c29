import { listAlerts } from '@bookstore/domain/api/alerts';
import type { ReplyOf } from '@bookstore/domain/api/endpoint';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/api/queries';

/** The top of the inbox, for the bell and the banner. */
export function useLatestAlerts(refetchInterval?: number): UseQueryResult<ReplyOf<typeof listAlerts>> {
  return useApiQuery(listAlerts, { query: { limit: 10 } }, { refetchInterval });
}
