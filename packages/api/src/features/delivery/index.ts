import { getLastDelivery, listLockers } from '@bookstore/domain/api/delivery';

import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { refreshLockers } from './refresh-lockers';

export const delivery: Feature = {
  isEssential: true,
  routes: [
    route(listLockers, async ({ db }) => ({
      items: await db.selectFrom('lockers').selectAll().orderBy('id').execute(),
    })),

    route(getLastDelivery, async ({ db }) => {
      const last = await db
        .selectFrom('orders')
        .select([
          'deliveryMethod as method',
          'storeId',
          'lockerId',
          'addressLine as street',
          'postcode',
          'town',
        ])
        .select(['recipientName as name', 'recipientPhone as phone'])
        .where('isGift', '=', false)
        .orderBy('number', 'desc')
        .limit(1)
        .executeTakeFirst();
      if (!last) return { delivery: null };
      // The address of a store or a locker is not the customer's.
      return { delivery: last.method === 'courier' ? last : { ...last, street: null, town: null } };
    }),
  ],
  jobs: [refreshLockers],
};
