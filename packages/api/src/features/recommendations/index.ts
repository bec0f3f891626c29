import { recommend, type Recommendation } from '@bookstore/domain/api/recommendations';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { route } from '../../http/route';

export const recommendations: Feature = {
  routes: [
    route(recommend, async ({ db, customerId, query }) => {
      const reader = query.for === 'me' ? customerId : null;
      const wish = sql`(${query.genres ?? null}, ${query.ageBand ?? null}, ${query.languages ?? null})::shop.reading_wish`;
      return { items: await valueOf(db, sql<Recommendation[]>`shop.recommend(${reader}, ${wish})`) };
    }),
  ],
  jobs: [
    {
      name: 'learn-neighbours',
      priority: 'upkeep',
      everySeconds: 6 * 3600,
      step: async ({ db }) => ((await valueOf(db, sql<boolean>`shop.learn_neighbours()`)) ? 'more' : 'done'),
    },
  ],
};
