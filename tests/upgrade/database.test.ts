import { syncReading } from '@bookstore/domain/api/reading';
import { getWishlist } from '@bookstore/domain/api/wishlist';
import { withClient } from '@bookstore/sandbox/database/client';
import { migrate } from '@bookstore/sandbox/database/migrate';
import { describe, expect, onTestFinished, test } from 'vitest';

import { copies, tillOf } from '../checkout/support';
import { startTestShop, type TestShop } from '../support/test-shop';
import { recordRelease } from './record';
import { digestsOf, readMigration, readRelease, releasedVersions, repliesTo, signIn } from './release';

const { RECORD_RELEASE } = process.env;
if (RECORD_RELEASE) await recordRelease(RECORD_RELEASE);

/** Puts a shop's database back to what an older version's migrations made, holding that version's rows. */
async function goBack(shop: TestShop, migrations: string[], rows: string): Promise<void> {
  await withClient(shop.databaseUrl, async (client) => {
    await client.query('drop schema shop cascade');
    for (const file of migrations) await client.query(readMigration(file));
    await client.query('delete from supabase_migrations.schema_migrations where version <> all ($1)', [
      migrations.map((file) => file.split('_')[0]),
    ]);
  });
  // The rows already hold what the triggers would write.
  await withClient(shop.superuserUrl, (client) =>
    client.query(`set session_replication_role = replica; ${rows}`),
  );
}

describe.each(releasedVersions())('a database of version %s', (version) => {
  const { migrations, rows, account, replies } = readRelease(version);

  test('was made by migrations that have not been edited since', () => {
    expect(digestsOf(Object.keys(migrations))).toEqual(migrations);
  });

  test('is migrated, reads as it did, and carries on', async () => {
    const shop = await startTestShop();
    onTestFinished(shop.close);
    await goBack(shop, Object.keys(migrations), rows);
    await migrate(shop.databaseUrl);

    const customer = await signIn(shop, account);
    expect(await repliesTo(customer, Object.keys(replies))).toMatchObject(replies);
    expect(await customer.call(syncReading, { body: { since: 0, positions: [], marks: [] } })).toMatchObject({
      positions: [{ progress: 0.5 }],
      marks: [{ note: 'Words that only their writer may see' }],
    });

    const till = await tillOf(shop);
    const [wish] = (await customer.call(getWishlist)).items;
    const order = await till.buy(customer, [copies(wish!.book)]);
    expect(await till.read(customer, order)).toMatchObject({ status: 'paid' });
    expect(await shop.bookstore('check')).toMatchObject({ code: 0 });
    expect(shop.errors).toEqual([]);
  });
});
