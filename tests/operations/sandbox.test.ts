import { getBook } from '@bookstore/domain/api/catalogue';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);

test('one port serves the configuration, Auth and the API', async () => {
  const config = await (await fetch(`${shop.url}/config.json`)).json();
  expect(config).toMatchObject({
    supabaseUrl: shop.url,
    publishableKey: expect.stringMatching(/^sb_publishable_/),
  });

  const customer = await shop.signUp({ displayName: 'Mari' });
  expect(await customer.sql('select display_name from shop.customers')).toEqual([{ display_name: 'Mari' }]);

  const { id } = await shop.addBook({ title: 'Kevade' });
  expect(await shop.guest.call(getBook, { params: { id } })).toMatchObject({ title: 'Kevade' });
});

test.each([
  '/_system/info',
  '/rest/v1/',
  '/auth/v1/../../_system/info',
  '/auth/v1/%2e%2e/%2e%2e/_system/info',
])("the Auth server's other routes are not served: %s", async (path) => {
  expect((await fetch(shop.url + path)).status).toBe(404);
});

test('the shop is owned by a role that is no superuser', async () => {
  const owner = await shop.sql(
    `select rolname, rolsuper from pg_roles join pg_namespace on nspowner = pg_roles.oid where nspname = 'shop'`,
  );
  expect(owner).toEqual([{ rolname: 'postgres', rolsuper: false }]);
});

test("db-url prints a running shop's address", async () => {
  expect(await shop.bookstore('db-url')).toEqual({ code: 0, stdout: `${shop.databaseUrl}\n`, stderr: '' });
});

test('the API carries on after Postgres restarts', async () => {
  await shop.runJobs();
  await shop.restartDatabase();
  await expect.poll(async () => (await shop.guest.fetch('/health')).status).toBe(200);
});
