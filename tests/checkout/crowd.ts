import { SignJWT } from 'jose';

import { createCaller, type Caller } from '../support/caller';
import type { TestShop } from '../support/test-shop';

/** A customer who can be sent to any of the shop's API processes. */
export type Shopper = (apiUrl?: string) => Caller;

/** Many customers at once. Signing each up would spend the run on hashing passwords. */
export async function gatherCrowd(shop: TestShop, count: number): Promise<Shopper[]> {
  const key = new TextEncoder().encode(shop.settings.SUPABASE_JWT_SECRET);
  const users = await shop.sql<{ id: string }>(
    'insert into auth.users (id) select gen_random_uuid() from generate_series(1, $1) returning id',
    [count],
  );
  return Promise.all(
    users.map(async ({ id }) => {
      const claims = new SignJWT({ sub: id, aud: 'authenticated' }).setExpirationTime('2h');
      const token = await claims.setProtectedHeader({ alg: 'HS256' }).sign(key);
      return (apiUrl = shop.apiUrl) => createCaller(apiUrl, shop.databaseUrl, { id, token });
    }),
  );
}
