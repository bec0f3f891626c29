import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Job } from '../../jobs/job';

const BATCH = 100;

export const expireOrders: Job = {
  name: 'expire-orders',
  priority: 'money',
  async step({ db }) {
    // One order a transaction, which keeps the stock locks in their fixed order.
    for (let count = 0; count < BATCH; count++) {
      if (!(await valueOf(db, sql<boolean>`shop.expire_order()`))) return 'done';
    }
    return 'more';
  },
};
