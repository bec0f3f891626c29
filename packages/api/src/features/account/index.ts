import { deleteAccount, exportMyData, getProfile, updateProfile } from '@bookstore/domain/api/account';

import type { Feature } from '../../feature';
import { route, routeInSteps } from '../../http/route';
import { closeAccount } from './close-account';
import { personalData } from './personal-data';

const PROFILE = [
  'id',
  'email',
  'displayName',
  'locale',
  'notifyWishlist',
  'notifyOffers',
  'notifyAtNight',
] as const;

export const account: Feature = {
  routes: [
    route(getProfile, ({ db, customerId }) =>
      db.selectFrom('customers').select(PROFILE).where('id', '=', customerId).executeTakeFirstOrThrow(),
    ),

    route(updateProfile, ({ db, customerId, body }) =>
      db
        .updateTable('customers')
        .set(body)
        .where('id', '=', customerId)
        .returning(PROFILE)
        .executeTakeFirstOrThrow(),
    ),

    route(exportMyData, async ({ db }) => ({ exportedAt: new Date(), data: await personalData(db) }), {
      allowance: { most: 10, perSeconds: 3600 },
    }),

    routeInSteps(
      deleteAccount,
      async ({ shop, transact, customerId, body }) => {
        const customer = await transact((db) =>
          db
            .selectFrom('customers')
            .select(['id', 'email'])
            .where('id', '=', customerId)
            .executeTakeFirstOrThrow(),
        );
        await closeAccount(shop, customer, body.password);
      },
      // Whoever holds an unlocked phone must not be able to guess the password here.
      { allowance: { most: 5, perSeconds: 900 } },
    ),
  ],
};
