import { listStores, type Store } from '@bookstore/domain/api/stores';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { route } from '../../http/route';

export const stores: Feature = {
  routes: [
    route(listStores, async ({ db }) => ({ items: await valueOf(db, sql<Store[]>`shop.store_directory()`) })),
  ],
};
