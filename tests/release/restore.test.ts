import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { withClient } from '@bookstore/sandbox/database/client';
import { demoAccount } from '@bookstore/sandbox/demo/demo';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { startTestShop, type TestShop } from '../support/test-shop';

const lost = await startTestShop({ size: 'small' });
afterAll(lost.close);

const tool = (name: string, ...args: string[]) =>
  execFileSync(join(process.env.POSTGRES_TOOLS ?? '', name), args, { stdio: 'pipe' });

/** A digest of every row of every table, and who may use the table. */
async function contents(shop: TestShop): Promise<Record<string, unknown>> {
  const tables = await shop.sql<{ name: string; rights: string }>(
    `select oid::regclass::text as name, concat(relowner::regrole, relacl, relrowsecurity) as rights from pg_class
     where relkind = 'r' and relpersistence = 'p' and relnamespace = 'shop'::regnamespace or oid = 'auth.users'::regclass`,
  );
  const digests: Record<string, unknown> = {};
  for (const { name, rights } of tables) {
    digests[name] = [
      rights,
      await shop.sql(
        `select count(*), md5(string_agg(each_row::text, '' order by each_row::text)) from ${name} each_row`,
      ),
    ];
  }
  return digests;
}

/** The two ways that docs/operations.md gives. */
const ways = {
  async 'a whole dump, as a superuser'(restored: TestShop) {
    const dump = join(lost.folder, 'shop.dump');
    tool('pg_dump', '--format=custom', '--file', dump, lost.superuserUrl);
    // The new server has the roles, and an empty database.
    await withClient(restored.superuserUrl, (client) =>
      client.query('drop schema shop, auth, extensions, supabase_migrations cascade'),
    );
    tool('pg_restore', '--exit-on-error', '--dbname', restored.superuserUrl, dump);
  },

  async "the data alone, as a hosted project's owner"(restored: TestShop) {
    const dump = join(lost.folder, 'shop.sql');
    tool(
      'pg_dump',
      '--data-only',
      '--table=shop.*',
      '--table=auth.users',
      '--table=auth.identities',
      '--file',
      dump,
      lost.databaseUrl,
    );
    const restore = () =>
      tool(
        'psql',
        '--single-transaction',
        '--set=ON_ERROR_STOP=1',
        '--file=supabase/before-restore.sql',
        `--file=${dump}`,
        restored.databaseUrl,
      );
    restore();
    expect(restore).toThrow('This database has customers');
  },
};

test.each(Object.entries(ways))('%s restores into a shop that works', async (_way, restore) => {
  const restored = await startTestShop();
  onTestFinished(restored.close);
  await restore(restored);

  expect(await contents(restored)).toEqual(await contents(lost));
  expect(await restored.bookstore('check')).toMatchObject({ code: 0 });

  const signIn = await fetch(`${restored.url}/auth/v1/token?grant_type=password`, {
    method: 'POST',
    headers: { apikey: restored.settings.SUPABASE_PUBLISHABLE_KEY!, 'content-type': 'application/json' },
    body: JSON.stringify(demoAccount),
  });
  const headers = { authorization: `Bearer ${(await signIn.json()).access_token}` };
  expect((await (await restored.guest.fetch('/library', { headers })).json()).items).not.toEqual([]);

  // Triggers came back too: a new book is priced and found.
  await restored.addBook({ title: 'Taastatud varukoopia' });
  expect((await (await restored.guest.fetch('/search?q=varukoopia')).json()).items).toMatchObject([
    { priceCents: 1000 },
  ]);
});
