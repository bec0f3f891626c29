import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { CartLine } from '@bookstore/domain/api/cart';
import type { Endpoint } from '@bookstore/domain/api/endpoint';
import { cancelOrder, placeOrder } from '@bookstore/domain/api/orders';
import { API_PATH } from '@bookstore/domain/hosting';
import { withClient } from '@bookstore/sandbox/database/client';
import { checkAccounts } from '@bookstore/staff/orders/check';
import { afterAll, expect, test } from 'vitest';

import type { RawInput } from '../support/caller';
import { startBookstore } from '../support/command';
import { startTestShop } from '../support/test-shop';
import { gatherCrowd, type Shopper } from './crowd';
import { copies, tillOf } from './support';

const shop = await startTestShop({ host: 'node' });
const till = await tillOf(shop);
const { adyen } = shop.standIns;

// A test shop commits before it has written, which a crash would undo. The trigger notes any moment at
// which more copies are claimed than the warehouse has.
await shop.sql(`
  alter role current_user set synchronous_commit = on;
  create table public.oversold (book_id uuid);
  create function public.witness() returns trigger language plpgsql as $$
  begin
    insert into public.oversold select id from shop.books where id = new.book_id and stock_qty < new.held_qty + new.sold_qty;
    return null;
  end $$;
  create trigger witness after update on shop.stock_claims for each row execute function public.witness();`);

await shop.restartDatabase();

const servers = await Promise.all(
  [1, 2].map(() => startBookstore(['serve', '--port', '0', '--no-web', '--data', shop.folder])),
);
const apis = servers.map(({ url }) => url + API_PATH);
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await shop.close();
});

const orderOf = (lines: CartLine[]) => ({
  body: { key: randomUUID(), lines, delivery: till.pickup, expectedTotalCents: 1000 * lines.length },
});

/** Repeats a request, on one process and then the other, for as long as it gets no answer or "try later". */
async function persist(
  shopper: Shopper,
  first: number,
  endpoint: Endpoint,
  input: RawInput,
  isCrashing = false,
) {
  for (let turn = first; ; turn++) {
    const reply = await shopper(apis[turn % apis.length])
      .send(endpoint, input)
      .then((response) => response.json())
      .catch(() => ({ status: 503 }));
    if (reply.status !== 503 && !(isCrashing && reply.status === 500)) return reply;
    await sleep(50);
  }
}

const tally = (replies: { code?: string; paymentUrl?: string }[]) =>
  replies.reduce<Record<string, number>>((counts, { code, paymentUrl }) => {
    const outcome = paymentUrl ? 'payment page' : String(code);
    return { ...counts, [outcome]: (counts[outcome] ?? 0) + 1 };
  }, {});

async function killPostgres() {
  const { cluster, pids } = await withClient(shop.superuserUrl, async (client) => {
    const query = `select current_setting('data_directory') as cluster, array_agg(pid) as pids from pg_stat_activity`;
    return (await client.query<{ cluster: string; pids: number[] }>(query)).rows[0]!;
  });
  const pidFile = join(cluster, 'postmaster.pid');
  for (const pid of [parseInt(readFileSync(pidFile, 'utf8')), ...pids]) {
    try {
      process.kill(pid, 'SIGKILL');
    } catch (cause) {
      expect(cause).toMatchObject({ code: 'ESRCH' });
    }
  }
  // It refuses to start until the last of the old processes has let go of its memory.
  await expect
    .poll(async () => {
      rmSync(pidFile, { force: true });
      await shop.restartDatabase();
      return shop.sql('select true as up');
    })
    .toEqual([{ up: true }]);
}

test('of 200 customers who race for 5 copies through two processes, exactly 5 get a payment page', async () => {
  const book = await shop.addBook({ stockQty: 5 });
  const crowd = await gatherCrowd(shop, 200);
  const replies = await Promise.all(
    crowd.map((shopper, index) => persist(shopper, index, placeOrder, orderOf([copies(book)]))),
  );

  expect(tally(replies)).toEqual({ 'payment page': 5, out_of_stock: 195 });
  expect(await till.stock(book)).toEqual({ counted: 5, held: 5, sold: 0 });
});

test('carts that hold the same books in opposite orders never deadlock', async () => {
  const lines = await Promise.all(
    [1, 2, 3, 4].map(async () => copies(await shop.addBook({ stockQty: 500 }))),
  );
  adyen.webhooks.mode = 'doubled';

  const replies = await Promise.all(
    (await gatherCrowd(shop, 24)).map(async (shopper, index) => {
      const own = index % 2 ? lines : lines.toReversed();
      // The second checkout releases the first one's books while it takes others.
      const first = await persist(shopper, index, placeOrder, orderOf(own.slice(0, 3)));
      const second = await persist(shopper, index, placeOrder, orderOf(own.slice(1)));
      for (const { paymentUrl } of [first, second]) adyen.pay(paymentUrl);
      await persist(shopper, index, cancelOrder, { params: second });
      return [first, second];
    }),
  );
  await expect.poll(() => adyen.webhooks.release()).toBe(0);

  expect(tally(replies.flat())).toEqual({ 'payment page': 48 });
  const [cluster] = await withClient(
    shop.superuserUrl,
    async (client) => (await client.query('show data_directory')).rows,
  );
  expect(readFileSync(`${cluster.data_directory}.log`, 'utf8')).not.toContain('deadlock');
});

test('no copy is oversold and no cent or paid order lost when the API and Postgres are killed under load', async () => {
  const books = await Promise.all([8, 20, 1000].map((stockQty) => shop.addBook({ stockQty })));
  const orders: { id: string; isCancelled: boolean }[] = [];
  adyen.webhooks.mode = 'doubled';
  adyen.webhooks.apiUrl = apis[0]!;
  let isOpen = true;

  const shopping = (await gatherCrowd(shop, 8)).map(async (shopper, index) => {
    for (let visit = index; isOpen; visit++) {
      const lines = books.slice(visit % books.length).map((book) => copies(book));
      const order = await persist(shopper, visit, placeOrder, orderOf(lines), true);
      if (!order.paymentUrl) continue;
      adyen.pay(order.paymentUrl);
      const isCancelled = visit % 4 === 0;
      if (isCancelled) await persist(shopper, visit, cancelOrder, { params: order }, true);
      orders.push({ id: order.id, isCancelled });
    }
  });
  async function moreOrders() {
    const goal = orders.length + 25;
    await expect.poll(() => orders.length, { interval: 10 }).toBeGreaterThan(goal);
  }

  await moreOrders();
  await servers[0]!.stop('SIGKILL');
  adyen.webhooks.apiUrl = apis[1]!;
  await moreOrders();
  await killPostgres();
  await moreOrders();
  isOpen = false;
  await Promise.all(shopping);

  await expect
    .poll(async () => {
      const unheard = await adyen.webhooks.release();
      // A killed job's claim on its refunds runs out.
      await shop.sql(`update shop.refunds set due_at = now() where status = 'pending'`);
      await shop.runJobs();
      return unheard + (await shop.sql(`select from shop.refunds where status <> 'succeeded'`)).length;
    })
    .toBe(0);

  const rows = await shop.sql<{ id: string; status: string; total_cents: number; is_sold_out: boolean }>(
    `select id, status, total_cents, exists (select from shop.refunds where order_id = orders.id and reason = 'sold_out') as is_sold_out
     from shop.orders`,
  );
  for (const order of orders) {
    const row = rows.find(({ id }) => id === order.id);
    const expected = order.isCancelled || row?.is_sold_out ? ['refunded', 0] : ['paid', row?.total_cents];
    expect([row?.status, till.kept(order)]).toEqual(expected);
  }
  expect(await shop.sql('table public.oversold')).toEqual([]);
  expect(await checkAccounts(shop.db)).toMatchObject({ addsUp: true, shortages: [], problems: [] });
});
