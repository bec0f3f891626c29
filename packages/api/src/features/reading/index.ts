import type { ReplyOf } from '@bookstore/domain/api/endpoint';
import { syncReading } from '@bookstore/domain/api/reading';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';

export const reading: Feature = {
  routes: [
    route(syncReading, async ({ db, body }) => {
      const [positions, marks] = [JSON.stringify(body.positions), JSON.stringify(body.marks)];
      const changes = await valueOf(
        db,
        sql<ReplyOf<typeof syncReading> | null>`shop.sync_reading(${body.since}, ${positions}, ${marks})`,
      );
      // Throwing rolls back what was stored.
      if (!changes) throw new Refusal('limit_reached', { detail: 'Too many bookmarks and highlights.' });
      return changes;
    }),
  ],
};
