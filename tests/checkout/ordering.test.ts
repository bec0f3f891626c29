import { randomUUID } from 'node:crypto';

import { quoteCart } from '@bookstore/domain/api/cart';
import { getLastDelivery, listLockers } from '@bookstore/domain/api/delivery';
import {
  cancelOrder,
  getOrder,
  listOrders,
  placeOrder,
  withdrawFromOrder,
} from '@bookstore/domain/api/orders';
import { afterAll, describe, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { copies, courier, recipient, tillOf } from './support';

const shop = await startTestShop();
afterAll(shop.close);
const till = await tillOf(shop);
const { adyen, omniva } = shop.standIns;
const mari = await shop.signUp({ locale: 'en' });
const jaan = await shop.signUp();
await shop.runJobs();

const setBook = (book: { id: string }, change: object) =>
  shop.db.updateTable('books').set(change).where('id', '=', book.id).execute();

test('a script that sends only the required fields can quote, order and follow the order', async () => {
  const book = await shop.addBook({ stockQty: 2 });
  const post = (path: string, body: object) =>
    jaan.fetch(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  const cartOf = (qty: number) => ({ lines: [{ bookId: book.id, qty }], delivery: till.pickup });
  const order = (qty: number, expectedTotalCents: number) =>
    post('/orders', { ...cartOf(qty), key: randomUUID(), expectedTotalCents });

  expect(await (await post('/cart/quote', cartOf(2))).json()).toMatchObject({ totalCents: 2000 });
  expect(await (await order(3, 3000)).json()).toMatchObject({ status: 409, code: 'out_of_stock' });
  expect(await (await order(2, 1999)).json()).toMatchObject({ status: 409, code: 'price_changed' });
  const { id, status, paymentUrl } = await (await order(2, 2000)).json();
  expect([status, (await fetch(paymentUrl)).status]).toEqual(['created', 200]);
  expect(await (await jaan.fetch(`/orders/${id}`)).json()).toMatchObject({ id, status, totalCents: 2000 });
  const download = await jaan.fetch(`/library/${book.id}/download`, { method: 'POST' });
  expect(await download.json()).toMatchObject({ status: 403, code: 'not_owned' });
});

describe('a quote', () => {
  test('adds the fee, shows the VAT, and says how much more earns free delivery', async () => {
    const book = await shop.addBook({ priceCents: 1750 });
    const quote = (qty: number) =>
      shop.guest.call(quoteCart, { body: { lines: [copies(book, qty)], delivery: { method: 'locker' } } });

    // 9% of the books is 144.495, and 24% of the fee is 57.87.
    expect(await quote(1)).toMatchObject({
      booksCents: 1750,
      deliveryCents: 299,
      totalCents: 2049,
      vatCents: 202,
    });
    expect((await quote(1)).options.map((option) => option.toFreeCents)).toEqual([null, 1750, 4250]);
    expect(await quote(2)).toMatchObject({ deliveryCents: 0, totalCents: 3500 });
  });

  test('cuts each line down to what can be bought', async () => {
    const scarce = await shop.addBook({ stockQty: 1 });
    const others = [
      await shop.addBook({ format: 'ebook' }),
      await shop.addBook({ hidden: true }),
      { id: randomUUID() },
    ];
    const quote = await shop.guest.call(quoteCart, {
      body: { lines: [scarce, ...others].map((book) => copies(book, 2)) },
    });

    expect(quote.lines.map(({ book, qty }) => [book?.id, qty])).toEqual([
      [scarce.id, 1],
      ...others.map(() => [undefined, 0]),
    ]);
    expect(quote.totalCents).toBe(1000);
  });

  test('offers a customer the copies that their own unpaid order holds', async () => {
    const book = await shop.addBook({ stockQty: 1 });
    await till.place(mari, [copies(book)]);
    const body = { lines: [copies(book)] };
    expect((await mari.call(quoteCart, { body })).lines[0]?.qty).toBe(1);
    expect((await jaan.call(quoteCart, { body })).lines[0]?.qty).toBe(0);
  });
});

describe('placing an order', () => {
  test('an offer price is rounded once, and is the same in the quote, the order and at Adyen', async () => {
    const book = await shop.addBook({ priceCents: 1295 });
    await shop.sql(
      `with offer as (
         insert into shop.offers (title, percent_off, starts_at, ends_at)
         values ('{"en": "Thirty off"}', 30, now(), now() + interval '1 day') returning id
       )
       insert into shop.offer_books (offer_id, book_id, position) select id, $1, 0 from offer`,
      [book.id],
    );
    const order = await till.buy(mari, [copies(book, 3)]);
    expect(await till.read(mari, order)).toMatchObject({ totalCents: 2721, lines: [{ unitCents: 907 }] });
    expect(till.kept(order)).toBe(2721);
  });

  test('one key gives one order and one payment page, however often it is sent', async () => {
    const book = await shop.addBook();
    const request = await till.request(mari, [copies(book, 2)]);
    const replies = await Promise.all([1, 2, 3].map(() => mari.call(placeOrder, request)));

    expect(new Set(replies.map((reply) => reply.id + reply.paymentUrl)).size).toBe(1);
    expect(await till.stock(book)).toMatchObject({ held: 2 });
    const another = { body: { ...request.body, lines: [copies(book)] } };
    expect(await mari.refusal(placeOrder, another)).toMatchObject({ code: 'key_reused' });
  });

  test.each([
    ['price_changed', { priceCents: 1100 }, 2200],
    ['price_changed', { priceCents: 900 }, 1800],
    ['out_of_stock', { stockQty: 1 }, 1000],
    ['not_for_sale', { hidden: true }, 0],
  ])('refuses with %s after %o, and keeps the earlier hold', async (code, change, totalCents) => {
    const [held, book] = [await shop.addBook(), await shop.addBook()];
    await till.place(jaan, [copies(held)]);
    const request = await till.request(jaan, [copies(book, 2)]);
    await setBook(book, change);

    expect(await jaan.refusal(placeOrder, request)).toMatchObject({
      status: 409,
      code,
      quote: { totalCents },
    });
    expect([(await till.stock(held))?.held, (await till.stock(book))?.held]).toEqual([1, 0]);
  });

  test('refuses bad lines and deliveries', async () => {
    const book = await shop.addBook({ stockQty: 50 });
    const { body } = await till.request(mari, [copies(book)]);
    const codeFor = async (change: object) =>
      (await (await mari.send(placeOrder, { body: { ...body, ...change } })).json()).code;

    for (const change of [
      { lines: [] },
      { lines: [copies(book, 11)] },
      { lines: [copies(book, 10), copies({ id: book.id.toUpperCase() }, 10)] },
      { delivery: { ...courier, address: { ...courier.address, postcode: '1012' } } },
      { delivery: { ...courier, recipient: { ...recipient, name: 'Mari\r\nBcc: x@example.com' } } },
      { delivery: { ...courier, recipient: { ...recipient, phone: '+358401234567' } } },
      { delivery: { method: 'locker', lockerId: '96000', recipient: { ...recipient, phone: '6001234' } } },
    ]) {
      expect(await codeFor(change), JSON.stringify(change)).toBe('invalid_request');
    }
    expect(await codeFor({ delivery: { method: 'pickup', storeId: randomUUID() } })).toBe(
      'delivery_unavailable',
    );
    expect(await codeFor({ delivery: { method: 'locker', lockerId: '1', recipient } })).toBe(
      'delivery_unavailable',
    );
  });

  test('a new checkout and an abandoned one both free their copies', async () => {
    const [first, second] = [await shop.addBook({ stockQty: 1 }), await shop.addBook({ stockQty: 1 })];
    await till.place(mari, [copies(first)]);
    const abandoned = await till.place(mari, [copies(second)]);
    expect(await till.stock(first)).toMatchObject({ held: 0 });

    await till.expire(abandoned);
    expect(await till.read(mari, abandoned)).toMatchObject({ status: 'failed', paymentUrl: null });
    expect((await till.place(jaan, [copies(first), copies(second)])).status).toBe('created');
  });

  test('one customer cannot keep a book off the shelf by renewing unpaid orders', async () => {
    const [last, plentiful] = [await shop.addBook({ stockQty: 1 }), await shop.addBook({ stockQty: 100 })];
    let order = await till.place(mari, [copies(last), copies(plentiful)]);
    for (let renewal = 0; renewal < 4; renewal++)
      order = await till.place(mari, [copies(last), copies(plentiful)]);
    await till.expire(order);

    expect(await mari.refusal(placeOrder, await till.request(mari, [copies(last)]))).toMatchObject({
      code: 'too_many_holds',
    });
    expect((await till.place(mari, [copies(plentiful)])).status).toBe('created');
    expect((await till.place(jaan, [copies(last)])).status).toBe('created');
  });

  test('sends a phone back to the app, and a browser to the site', async () => {
    const book = await shop.addBook();
    for (const [returnTo, origin] of [
      ['app', 'bookstore:/'],
      ['web', shop.url],
    ] as const) {
      const { body } = await till.request(jaan, [copies(book)]);
      const { id, paymentUrl } = await jaan.call(placeOrder, { body: { ...body, returnTo } });
      const card = new URLSearchParams({ number: '4111111111111111' });
      const response = await fetch(paymentUrl!, { method: 'POST', body: card, redirect: 'manual' });
      expect(response.headers.get('location')).toContain(`${origin}/checkout/${id}?`);
    }
  });
});

describe('a customer’s orders', () => {
  test('are nobody else’s to see or change', async () => {
    const order = await till.buy(mari, [copies(await shop.addBook())]);
    for (const endpoint of [getOrder, cancelOrder, withdrawFromOrder]) {
      expect(await jaan.refusal(endpoint, { params: order })).toMatchObject({ code: 'not_found' });
    }
    await expect(mari.sql(`update shop.orders set status = 'delivered'`)).rejects.toThrow(
      'permission denied',
    );
  });

  test('are listed newest first, without abandoned ones, and keep what was agreed', async () => {
    const [liis, book] = [await shop.signUp(), await shop.addBook({ title: 'Kevade' })];
    await till.place(liis, [copies(book)]);
    const [older, newer] = [await till.buy(liis, [copies(book)]), await till.buy(liis, [copies(book)])];
    await setBook(book, { title: 'Suvi', priceCents: 5000 });

    const first = await liis.call(listOrders, { query: { limit: 1 } });
    const second = await liis.call(listOrders, { query: { limit: 1, cursor: first.nextCursor! } });
    expect(first.items).toMatchObject([{ id: newer.id, lines: [{ title: 'Kevade', unitCents: 1000 }] }]);
    expect(second).toMatchObject({ items: [{ id: older.id }], nextCursor: null });
  });

  test('a gift is marked as one, and its address is not remembered', async () => {
    const [liis, book] = [await shop.signUp(), await shop.addBook()];
    await till.buy(liis, [copies(book)], { method: 'locker', lockerId: '96000', recipient });
    await till.buy(liis, [copies(book)], { ...courier, isGift: true });
    await till.buy(liis, [{ ...copies(book), giftToken: randomUUID() }], {
      method: 'locker',
      lockerId: '96001',
      recipient,
    });

    expect((await liis.call(getLastDelivery)).delivery).toMatchObject({
      lockerId: '96001',
      street: null,
      ...recipient,
    });
    const purchases = await liis.sql('select is_gift from shop.purchases order by paid_at');
    expect(purchases.map((row) => row.is_gift)).toEqual([false, true, true]);
  });

  test('outlive the account without the person, an open one’s address until it closes', async () => {
    const [liis, book] = [await shop.signUp(), await shop.addBook()];
    const open = await till.buy(liis, [copies(book)], courier);
    const unpaid = await till.place(liis, [copies(book)], courier);
    const row = async ({ id }: { id: string }) =>
      (await shop.sql('select * from shop.orders where id = $1', [id]))[0];
    await shop.sql('delete from auth.users where id = $1', [liis.id]);

    expect(await row(open)).toMatchObject({ customer_id: null, address_line: 'Pikk 12-4' });
    expect(await till.stock(book)).toMatchObject({ held: 0, sold: 1 });
    await shop.sql(`update shop.orders set status = 'shipped', tracking_code = 'CC1EE' where id = $1`, [
      open.id,
    ]);
    await shop.sql(`update shop.orders set status = 'delivered' where id = $1`, [open.id]);
    expect(JSON.stringify([await row(open), await row(unpaid)])).not.toMatch(
      /Pikk|Mari|5551234|Tallinn|CC1EE|http/,
    );

    adyen.pay(unpaid.paymentUrl);
    await till.settle();
    expect([till.kept(open), till.kept(unpaid), till.mailTo(liis)]).toEqual([1499, 0, []]);
  });
});

describe('the locker list', () => {
  const lockers = async () => (await shop.guest.call(listLockers)).items;

  test('has Estonia’s lockers, and no post office or place without a position', async () => {
    const list = await lockers();
    expect(list).toHaveLength(omniva.rows.length - 3);
    expect(list[0]).toMatchObject({ id: '96000', town: 'Tallinn', lat: 59.437, lng: 24.7536 });
  });

  test('survives a bad download, and follows a good one', async () => {
    const before = await lockers();
    for (const kind of ['down', 'nonsense'] as const) {
      shop.faults.omniva = { kind };
      await shop.runJobs('refresh-lockers');
    }
    shop.faults.omniva = null;
    const cutOff = omniva.rows.splice(2);
    await shop.runJobs('refresh-lockers');
    expect(await lockers()).toEqual(before);

    omniva.rows.push(...cutOff.slice(1));
    await shop.runJobs('refresh-lockers');
    expect(await lockers()).toEqual(before.toSpliced(2, 1));
  });
});
