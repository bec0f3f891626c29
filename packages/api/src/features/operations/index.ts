import { endpoint } from '@bookstore/domain/api/endpoint';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { privateReply } from '../../http/reply';

const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the database answers',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
  problems: ['try_later'],
});

export const operations: Feature = {
  routes: [
    {
      endpoint: getHealth,
      async respond(_context, { db, catalogue }) {
        await Promise.all([db, catalogue].map((pool) => sql`select 1`.execute(pool))).catch(() => {
          throw new Refusal('try_later');
        });
        return privateReply({ status: 'ok' });
      },
    },
  ],
  jobs: [
    {
      name: 'forget-rate-windows',
      priority: 'upkeep',
      everySeconds: 600,
      async step({ db }) {
        await db
          .deleteFrom('rateWindows')
          .where('endsAt', '<', sql<Date>`now()`)
          .execute();
        return 'done';
      },
    },
  ],
};
