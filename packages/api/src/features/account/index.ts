import {
  deleteAccount,
  exportMyData,
  getProfile,
  type Profile,
  updateProfile,
} from '@bookstore/domain/api/account';
import type { ReplyOf } from '@bookstore/domain/api/endpoint';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { route, routeInSteps } from '../../http/route';
import { closeAccount } from './close-account';

type PersonalData = ReplyOf<typeof exportMyData>['data'];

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

    route(
      exportMyData,
      async ({ db }) => ({
        exportedAt: new Date(),
        data: await valueOf(db, sql<PersonalData>`shop.personal_data()`),
      }),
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
