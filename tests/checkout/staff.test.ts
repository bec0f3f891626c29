import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { quoteCart } from '@bookstore/domain/api/cart';
import { cancelOrder, placeOrder, withdrawFromOrder } from '@bookstore/domain/api/orders';
import { withClient } from '@bookstore/sandbox/database/client';
import { checkAccounts } from '@bookstore/staff/orders/check';
import { rules } from '@bookstore/staff/orders/check-rules';
import { listOrders } from '@bookstore/staff/orders/list';
import { refundOrder } from '@bookstore/staff/orders/refund';
import { reportMonth } from '@bookstore/staff/orders/report';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { copies, courier, tillOf } from './support';

const shop = await startTestShop({ size: 'small' });
afterAll(shop.close);
const till = await tillOf(shop);
const mari = await shop.signUp({ locale: 'en' });

test('the demo’s orders add up, and can be refunded', async () => {
  expect(await checkAccounts(shop.db)).toMatchObject({ addsUp: true, shortages: [], problems: [] });
  const [order] = await shop.sql<{ id: string }>(
    `select id from shop.orders where status = 'delivered' limit 1`,
  );
  await refundOrder(shop.db, order!.id, { lines: null, restock: true, withDelivery: true });
  await till.settle();
  expect(await shop.sql('select status from shop.orders where id = $1', [order!.id])).toEqual([
    { status: 'refunded' },
  ]);
});

test('orders lists what to pack and ships in bulk, passing over one that was just cancelled', async () => {
  const book = await shop.addBook({ title: 'Rehepapp' });
  const orders = [];
  for (const qty of [1, 2, 3]) orders.push(await till.buy(mari, [copies(book, qty)], courier));
  const [first, cancelled, third] = orders.map(({ number }) => number);
  expect((await shop.bookstore('orders')).stdout).toMatch(
    new RegExp(`${third}.*3 × ${book.isbn} Rehepapp.*Pikk 12-4, 10123 Tallinn`),
  );

  await mari.call(cancelOrder, { params: orders[1]! });
  const file = join(shop.folder, 'parcels.csv');
  writeFileSync(file, `order;tracking\n${cancelled};CE2EE\n${third};CE3EE\n${first};\n`);
  expect(await shop.bookstore('orders', 'ship', `${first}=CE1EE`, '--file', file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Order ${cancelled} is cancelled, so it cannot become shipped.`),
  });

  expect(await till.stock(book)).toEqual({ counted: 6, held: 0, sold: 0 });
  const read = await Promise.all(orders.map((order) => till.read(mari, order)));
  expect(read.map(({ delivery }) => delivery.trackingCode)).toEqual(['CE1EE', null, 'CE3EE']);
});

test('refunds by line restock or not as told, and the month’s report nets to nothing', async () => {
  const book = await shop.addBook({ priceCents: 1295 });
  const order = await till.buy(mari, [copies(book, 3)], courier);
  await shop.sql(`update shop.orders set status = 'shipped' where id = $1`, [order.id]);
  const refund = (qty: number, restock: boolean) =>
    refundOrder(shop.db, order.id, { lines: [{ isbn: book.isbn, qty }], restock, withDelivery: false });

  const command = ['orders', 'refund', String(order.number), '--line', `${book.isbn}=1`];
  expect((await shop.bookstore(...command)).stderr).toContain('--restock or --no-restock');
  expect((await shop.bookstore(...command, '--restock')).stdout).toContain('12.95 goes back');
  await refund(1, false);
  await expect(refund(2, true)).rejects.toThrow('fewer copies left');
  await till.settle();
  expect([(await till.stock(book))?.counted, till.kept(order)]).toEqual([8, 1794]);
  await refundOrder(shop.db, order.id, { lines: null, restock: true, withDelivery: true });

  // Half past midnight on the first of July in Tallinn, and still June in UTC.
  await shop.sql(`update shop.orders set paid_at = '2020-06-30 21:30Z' where id = $1`, [order.id]);
  await shop.sql(`update shop.refunds set created_at = '2020-07-31 20:59Z' where order_id = $1`, [order.id]);
  expect((await reportMonth(shop.db, '2020-06')).entries).toEqual([]);
  expect((await reportMonth(shop.db, '2020-07')).totals).toEqual([
    { item: 'books', vatPercent: 9, salesCents: 3885, refundsCents: -3885, vatCents: 0 },
    { item: 'delivery', vatPercent: 24, salesCents: 499, refundsCents: -499, vatCents: 0 },
  ]);
  const rows = (await shop.bookstore('report', '--month', '2020-07')).stdout.trim().split('\n');
  const { receiptNumber } = await till.read(mari, order);
  expect(rows[1]).toBe(
    `2020-07-01 00:30:00,receipt,${receiptNumber},${order.number},books,9,35.64,3.21,38.85`,
  );
  expect(rows.at(-1)).toMatch(/,credit_note,\d+,\d+,delivery,24,-4.02,-0.97,-4.99$/);
});

test('a withdrawal is listed until it is refunded, and its last copy takes the delivery fee with it', async () => {
  const book = await shop.addBook();
  const order = await till.buy(mari, [copies(book, 2)], courier);
  await shop.sql(`update shop.orders set status = 'shipped' where id = $1`, [order.id]);
  await mari.call(withdrawFromOrder, { params: order });
  const oneCopy = { lines: [{ isbn: book.isbn, qty: 1 }], restock: true, withDelivery: false };

  expect(await refundOrder(shop.db, order.id, oneCopy)).toMatchObject({ amountCents: 1000 });
  expect((await checkAccounts(shop.db)).withdrawn).toEqual([order.number]);
  expect(await refundOrder(shop.db, order.id, oneCopy)).toMatchObject({ amountCents: 1499 });
  await till.settle();
  expect([till.kept(order), (await checkAccounts(shop.db)).withdrawn]).toEqual([0, []]);
});

test('an order with no name and no phone shows staff whom to write to', async () => {
  const nameless = await shop.signUp();
  await shop.sql(`update shop.customers set display_name = '' where id = $1`, [nameless.id]);
  const { number } = await till.buy(nameless, [copies(await shop.addBook())]);
  expect(await listOrders(shop.db, 'paid', 100)).toContainEqual(
    expect.objectContaining({ number, email: nameless.email }),
  );
  expect((await shop.bookstore('orders', 'show', String(number))).stdout).toContain(nameless.email);
});

test('check lists the later payer when a stock count leaves paid orders short', async () => {
  const book = await shop.addBook({ stockQty: 4 });
  await till.buy(mari, [copies(book, 2)]);
  const later = await till.buy(mari, [copies(book, 2)]);
  await shop.sql('update shop.books set stock_qty = 3 where id = $1', [book.id]);

  const { code, stdout } = await shop.bookstore('check', '--json');
  expect([code, JSON.parse(stdout).shortages]).toMatchObject([0, [{ order: later.number, missingQty: 1 }]]);
  await refundOrder(shop.db, later.id, {
    lines: [{ isbn: book.isbn, qty: 1 }],
    restock: false,
    withDelivery: false,
  });
  expect([(await checkAccounts(shop.db)).shortages, await till.stock(book)]).toEqual([
    [],
    { counted: 3, held: 0, sold: 3 },
  ]);
});

test('each of check’s rules notices its own kind of damage', async () => {
  await till.settle();
  const damages = [
    'update shop.order_lines set unit_cents = unit_cents + 1',
    `update shop.payments set currency = 'SEK'`,
    `delete from shop.payment_events where event_code = 'AUTHORISATION'`,
    `update shop.refunds set amount_cents = 1 where reason = 'cancelled'`,
    'update shop.refunds set delivery_cents = delivery_cents + 1',
    'update shop.order_lines set refunded_qty = 0',
    `delete from shop.payment_events where event_code <> 'AUTHORISATION'`,
    'update shop.stock_claims set held_qty = held_qty + 1',
    'update shop.document_counters set last_number = last_number + 1',
  ];
  expect(damages).toHaveLength(Object.keys(rules).length);
  await withClient(shop.databaseUrl, async (client) => {
    for (const [index, [rule, query]] of Object.entries(rules).entries()) {
      const { sql: text } = sql`${query}`.compile(shop.db);
      expect((await client.query(text)).rowCount, rule).toBe(0);
      await client.query(`begin; ${damages[index]}`);
      expect((await client.query(text)).rowCount, rule).toBeGreaterThan(0);
      await client.query('rollback');
    }
  });
});

test('a pause stops new orders with a notice, and lets open payment pages finish', async () => {
  const lines = [copies(await shop.addBook())];
  const open = await till.place(mari, lines);
  await shop.bookstore('checkout', 'pause', '--en', 'Counting stock until noon.');

  expect((await shop.guest.call(quoteCart, { body: { lines } })).pause).toEqual({
    notice: { en: 'Counting stock until noon.' },
  });
  expect(await mari.refusal(placeOrder, await till.request(mari, lines))).toMatchObject({
    code: 'checkout_paused',
  });
  shop.standIns.adyen.pay(open.paymentUrl);
  await till.settle();
  expect((await till.read(mari, open)).status).toBe('paid');

  await shop.bookstore('checkout', 'resume');
  expect((await till.place(mari, lines)).status).toBe('created');
});
