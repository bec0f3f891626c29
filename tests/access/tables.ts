import { describe, expect, test } from 'vitest';

import type { Customer, TestShop } from '../support/test-shop';
import { closedTables, openings, personalTables, publicTables } from './table-rules';

export async function tableNames(shop: TestShop, column = 'tableoid'): Promise<string[]> {
  const tables = await shop.sql<{ relname: string }>(
    `select relname from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'shop'::regnamespace and relkind in ('r', 'p', 'm') and attname = $1 order by 1`,
    [column],
  );
  return tables.map(({ relname }) => relname);
}

/** Tries every table as each database role, against its rule in table-rules.ts. */
export function walkTables(shop: TestShop, owner: Customer, other: Customer): void {
  async function rightsTo(table: string) {
    const rights = await shop.sql<{ role: string; rights: string[] }>(
      `select role, array(
        select "right" from unnest(array['select', 'insert', 'update', 'delete', 'truncate']) as "right"
        where case when "right" in ('delete', 'truncate') then has_table_privilege(role, $1::text, "right")
          else has_any_column_privilege(role, $1::text, "right") end
      ) as rights from unnest(array['anon', 'authenticated', 'shop_catalogue']) as role`,
      [`shop.${table}`],
    );
    return Object.fromEntries(rights.map((row) => [row.role, row.rights]));
  }

  async function columnsFor(table: string, right: string): Promise<string[]> {
    const columns = await shop.sql<{ attname: string }>(
      `select quote_ident(attname) as attname from pg_attribute
      where attrelid = $1::regclass and attnum > 0 and has_column_privilege('authenticated', attrelid, attnum, $2)`,
      [`shop.${table}`, right],
    );
    return columns.map(({ attname }) => attname);
  }

  describe('tables', () => {
    test('each has a rule and row security, and no view gets round it', async () => {
      expect(await tableNames(shop)).toEqual(
        [...publicTables, ...Object.keys(personalTables), ...closedTables].sort(),
      );
      expect(
        await shop.sql(`select relname from pg_class where relnamespace = 'shop'::regnamespace and case relkind
          when 'r' then not relrowsecurity
          when 'v' then not coalesce(reloptions && '{security_invoker=true,security_invoker=on}', false)
          end`),
      ).toEqual([]);
    });

    test.each(publicTables)('%s is read-only, and names no customer', async (table) => {
      expect(await rightsTo(table)).toEqual({
        anon: ['select'],
        authenticated: ['select'],
        shop_catalogue: ['select'],
      });
      const count = `select count(*) from shop.${table}`;
      const [all, ...seen] = await Promise.all([shop, shop.guest, owner, other].map(({ sql }) => sql(count)));
      expect(seen).toEqual([all, all, all]);
      expect(await columnsFor(table, 'select')).not.toContain('customer_id');
    });

    test.each(closedTables)('%s is closed', async (table) => {
      expect(await rightsTo(table)).toEqual({ anon: [], authenticated: [], shop_catalogue: [] });
      const refusals = [shop.guest, owner, other].map(({ sql }) =>
        expect(sql(`select from shop.${table}`)).rejects.toThrow('permission denied'),
      );
      await Promise.all(refusals);
    });

    test.each(Object.entries(personalTables))('%s is each customer’s own', async (table, writes) => {
      expect(await rightsTo(table)).toEqual({
        ...{ anon: [], authenticated: ['select', ...writes], shop_catalogue: [] },
        ...openings[table],
      });
      const from = `from shop.${table}`;
      // Another customer has nothing but an account, so any row that they can reach is someone else's.
      const notTheirs = table === 'customers' ? `where id <> '${other.id}'` : '';
      expect(await owner.sql(`select ${from}`), 'addOwner must give the owner a row here').not.toEqual([]);
      expect(await other.sql(`select ${from} ${notTheirs}`)).toEqual([]);
      await expect(shop.guest.sql(`select ${from}`)).rejects.toThrow('permission denied');

      if (writes.includes('delete')) expect(await other.sql(`delete ${from} returning 1`)).toEqual([]);
      if (writes.includes('update')) {
        const [column] = await columnsFor(table, 'update');
        expect(
          await other.sql(`update shop.${table} set ${column} = ${column} ${notTheirs} returning 1`),
        ).toEqual([]);
      }
      if (writes.includes('insert')) {
        const columns = (await columnsFor(table, 'insert')).join(', ');
        const [ownersRow] = await shop.sql(`select * ${from} where customer_id = $1`, [owner.id]);
        const forge = `insert into shop.${table} (${columns}) select ${columns} from json_populate_record(null::shop.${table}, $1)`;
        await expect(other.sql(forge, [ownersRow])).rejects.toThrow('row-level security');
        await expect(shop.guest.sql(forge, [ownersRow])).rejects.toThrow(
          /row-level security|permission denied/,
        );
      }
    });

    test('the role for public reads sees published reviews only, and not whose they are', async () => {
      const reviews = shop.api.catalogue.selectFrom('reviews');
      expect(await reviews.select('status').distinct().execute()).toEqual([{ status: 'published' }]);
      await expect(reviews.select('customerId').execute()).rejects.toThrow('permission denied');
    });
  });
}
