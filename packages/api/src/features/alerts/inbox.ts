import { type Alert, alertId } from '@bookstore/domain/api/alerts';
import type { Page } from '@bookstore/domain/api/fields';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';
import { readCursor, toPage } from '../../http/cursor';

/** Open apps ask for this every few seconds, so it is one call on a kept plan. */
export async function inboxPage(
  db: Database,
  customerId: string,
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<Page<Alert> & { unreadCount: number }> {
  const { items, unreadCount } = await valueOf(
    db,
    sql<{
      items: Alert[];
      unreadCount: number;
    }>`shop.inbox(${customerId}, ${readCursor(cursor, alertId)}, ${limit + 1})`,
  );
  return { ...toPage(items, limit, (last) => last.id), unreadCount };
}
