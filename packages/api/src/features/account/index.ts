import {
  deleteAccount,
  exportMyData,
  getProfile,
  type Profile,
  updateProfile,
} from '@bookstore/domain/api/account';

import type { Database } from '../../database/database';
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

function profileOf(db: Database, id: string): Promise<Profile> {
  return db.selectFrom('customers').select(PROFILE).where('id', '=', id).executeTakeFirstOrThrow();
}

export const account: Feature = {
  routes: [
    route(getProfile, ({ db, customerId }) => profileOf(db, customerId)),

    route(updateProfile, ({ db, customerId, body }) =>
      db
        .updateTable('customers')
        .set(body)
        .where('id', '=', customerId)
        .returning(PROFILE)
        .executeTakeFirstOrThrow(),
    ),

    routeInSteps(
      exportMyData,
      async ({ shop, transact, customerId }) => {
        const profile = await transact((db) => profileOf(db, customerId));
        return { exportedAt: new Date(), data: await personalData(shop.db, profile.id) };
      },
      { allowance: { most: 10, perSeconds: 3600 } },
    ),

    routeInSteps(
      deleteAccount,
      async ({ shop, transact, customerId, body }) => {
        const customer = await transact((db) => profileOf(db, customerId));
        await closeAccount(shop, customer, body.password);
      },
      // Whoever holds an unlocked phone must not be able to guess the password here.
      { allowance: { most: 5, perSeconds: 900 } },
    ),
  ],
};
