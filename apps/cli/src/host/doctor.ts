import { valueOf } from '@bookstore/api/database/database';
import { checkSchema } from '@bookstore/api/database/schema-version';
import { errorsOnly } from '@bookstore/api/log';
import { readServerSettings, readSettingsOnUse } from '@bookstore/api/settings';
import { openShop, type Shop } from '@bookstore/api/shop';
import { migrationVersions } from '@bookstore/sandbox/database/migrate';
import { checkTiers } from '@bookstore/staff/ebooks/tiers';
import { call, jsonOf } from '@bookstore/vendors/call';
import type { Environment } from '@bookstore/vendors/settings';
import { vendorsInUse } from '@bookstore/vendors/vendors';
import { sql } from 'kysely';
import { z } from 'zod';

import { siteSettingsSchema } from '../site/site';
import { explain } from '../terminal/explain';

export interface Finding {
  name: string;
  fault: string | null;
}

async function checkCatalogueRole({ catalogue }: Shop): Promise<void> {
  if (await valueOf(catalogue, sql<boolean>`has_any_column_privilege('shop.customers', 'select')`)) {
    throw new Error('CATALOGUE_DATABASE_URL can read customers; it must sign in as shop_catalogue.');
  }
  await catalogue.selectFrom('stores').select('id').limit(1).execute();
}

async function checkAuth({ settings }: Shop): Promise<void> {
  const auth = `${settings.SUPABASE_URL}/auth/v1`;
  const headers = { apikey: settings.SUPABASE_PUBLISHABLE_KEY };
  await call('Auth', `${auth}/settings`, jsonOf(z.object({ external: z.object({}) })), { headers });
  if (settings.SUPABASE_JWT_SECRET) return;

  const { keys } = await call(
    'Auth',
    `${auth}/.well-known/jwks.json`,
    jsonOf(z.object({ keys: z.array(z.unknown()) })),
  );
  if (keys.length === 0)
    throw new Error('Auth publishes no signing key; give it one, or set SUPABASE_JWT_SECRET.');
}

/** Tries each thing that the shop depends on, with harmless calls. */
export async function examine(env: Environment, allowSandbox: boolean): Promise<Finding[]> {
  const shop = openShop(readSettingsOnUse(env), errorsOnly);
  const checks: [string, () => unknown][] = [
    ['Settings', () => readServerSettings(env, { also: siteSettingsSchema, allowSandbox })],
    ['Database', () => checkSchema(shop.db, migrationVersions())],
    ['Catalogue role', () => checkCatalogueRole(shop)],
    ['E-book tiers', () => checkTiers(shop.db)],
    ['Auth', () => checkAuth(shop)],
    ...vendorsInUse(env).map(([key, vendor]): [string, () => unknown] => [
      vendor.name,
      () => vendor.probe(shop.vendors[key]),
    ]),
  ];
  return Promise.all(
    checks.map(async ([name, check]) => ({
      name,
      fault: await Promise.resolve()
        .then(check)
        .then(() => null, explain),
    })),
  ).finally(shop.close);
}
