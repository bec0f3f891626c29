import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';

const shop = await startTestShop({ host: 'edge' });
afterAll(shop.close);

test('the function refuses a newer database, and starts once that is mended', async () => {
  await shop.sql(`insert into supabase_migrations.schema_migrations (version) values ('29990101000000')`);
  expect(await (await shop.guest.fetch('/health')).json()).toMatchObject({
    status: 503,
    detail: expect.stringContaining('The database is newer than this program'),
  });

  await shop.sql(`delete from supabase_migrations.schema_migrations where version = '29990101000000'`);
  expect((await shop.guest.fetch('/health')).status).toBe(200);
});

test.each(['/jobs/run', '/jobs/turn'])('%s is only for the holder of the secret', async (path) => {
  const customer = await shop.signUp();
  for (const caller of [shop.guest, customer]) {
    expect((await caller.fetch(path, { method: 'POST', body: '{"jobs":[]}' })).status).toBe(401);
  }
});
