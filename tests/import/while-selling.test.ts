import { once } from 'node:events';

import { getBook } from '@bookstore/domain/api/catalogue';
import { withClient } from '@bookstore/sandbox/database/client';
import { undoImport } from '@bookstore/staff/catalogue/undo';
import { afterAll, expect, it } from 'vitest';

import { copies, tillOf } from '../checkout/support';
import { nextIsbn, type BookRow } from '../support/books';
import { spawnBookstore } from '../support/command';
import { startTestShop } from '../support/test-shop';
import { catalogueOf } from './files';

const shop = await startTestShop();
afterAll(shop.close);
const { file, load, book, fingerprint } = catalogueOf(shop);
const mari = await shop.signUp();

const till = await tillOf(shop);

const buy = async (sold: BookRow, qty: number) => (await till.buy(mari, [copies(sold, qty)])).id;
const ship = (orderId: string) =>
  shop.sql(`update shop.orders set status = 'ready' where id = $1`, [orderId]);
const waiting = async () => (await shop.sql('select from pg_locks where not granted')).length;

/** Holds an import still after it has written its books, by locking the log that it writes last. */
function withImportsHeld<Result>(work: () => Promise<Result>): Promise<Result> {
  return withClient(shop.databaseUrl, async (client) => {
    await client.query('begin; lock table shop.imports');
    return work();
  });
}

it('leaves the catalogue as it was when killed in mid-import', async () => {
  const { isbn } = await shop.addBook();
  const path = file('isbn,title,price,stock,store', `${isbn},Changed,7,1,tartu`, `${nextIsbn()},New,5,1,`);
  const before = await fingerprint();

  await withImportsHeld(async () => {
    const command = await spawnBookstore(['import', path, '--data', shop.folder]);
    await expect.poll(waiting, { timeout: 50_000 }).toBe(1);
    command.kill('SIGKILL');
    await once(command, 'close');
  });
  // Its turn ends only when Postgres has finished with the dead command's transaction.
  await shop.sql('select shop.lock_catalogue()');
  expect(await fingerprint()).toEqual(before);
  expect(await shop.bookstore('import', path)).toMatchObject({
    stdout: expect.stringContaining('1 added, 1 changed'),
  });
});

it('sells a book that is being imported, while shipping and the next import wait their turn', async () => {
  const sold = await shop.addBook({ priceCents: 1000, stockQty: 10 });

  const queued = await withImportsHeld(async () => {
    const first = load(['isbn,price,stock', `${sold.isbn},12,20`]);
    await expect.poll(waiting).toBe(1);

    const orderId = await buy(sold, 2);
    expect(await shop.guest.call(getBook, { params: { id: sold.id } })).toMatchObject({
      priceCents: 1000,
      stockQty: 8,
    });

    const others = [ship(orderId), load(['isbn,price', `${sold.isbn},13`])];
    await expect.poll(waiting).toBe(3);
    return [first, ...others];
  });
  await Promise.all(queued);
  expect(await book(sold.isbn)).toMatchObject({ priceCents: 1300, stockQty: 18 });
});

it('does not bring back copies that were shipped after the count, or after an import that is undone', async () => {
  const sold = await shop.addBook({ stockQty: 10 });
  await ship(await buy(sold, 1));
  const [{ now }] = await shop.sql<{ now: Date }>(`select clock_timestamp() + interval '1 ms' as now`);
  await ship(await buy(sold, 2));

  const path = file('isbn,stock', `${sold.isbn},30`);
  await shop.bookstore('import', path, '--counted-at', now.toISOString());
  expect(await book(sold.isbn)).toMatchObject({ stockQty: 28 });

  await ship(await buy(sold, 3));
  await undoImport(shop.db);
  expect(await book(sold.isbn)).toMatchObject({ stockQty: 4 });

  expect(await shop.bookstore('import', path, '--counted-at', '2999-01-01 10:00')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('in the future'),
  });
});
