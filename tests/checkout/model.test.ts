import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sendRefunds } from '@bookstore/api/features/payments/send-refunds';
import { cancelOrder, placeOrder } from '@bookstore/domain/api/orders';
import { API_PATH } from '@bookstore/domain/hosting';
import { toDecimal } from '@bookstore/domain/money';
import type { WebhookEvent } from '@bookstore/sandbox/stand-ins/adyen/webhooks';
import { importFile } from '@bookstore/staff/catalogue/import';
import { advanceOrders } from '@bookstore/staff/orders/advance';
import { checkAccounts } from '@bookstore/staff/orders/check';
import { refundOrder, retryRefunds } from '@bookstore/staff/orders/refund';
import { sql } from 'kysely';
import { MersenneTwister19937, Random } from 'random-js';
import { afterAll, expect, test } from 'vitest';

import { startBookstore } from '../support/command';
import { startTestShop } from '../support/test-shop';
import { openAdyenLine } from './adyen-line';
import { gatherCrowd, type Shopper } from './crowd';
import { Model, totalOf, type ModelOrder } from './model';
import { copies, tillOf } from './support';

const ORDERS = Number(process.env.CHECKOUT_ORDERS ?? 80);
const FIRST_SEED = Number(process.env.CHECKOUT_SEED ?? 1);
const STEPS_A_RUN = 200;
/** Starting a process to kill takes as long as a whole run. */
const RUNS_A_KILL = 20;
const MS_AN_ORDER = 1000;

const adyenLine = await openAdyenLine();
const shop = await startTestShop({
  settings: ({ settings }) => ({ ADYEN_URL: adyenLine.leadTo(settings.ADYEN_URL!) }),
});
afterAll(() => shop.close().finally(adyenLine.close));
const till = await tillOf(shop);
const { adyen } = shop.standIns;

const STATUSES: Record<ModelOrder['state'], string[]> = {
  holding: ['created', 'failed'],
  released: ['failed'],
  paid: ['paid'],
  shipped: ['shipped'],
  closed: ['cancelled', 'refunded'],
};

/** A first try at a checkout, which holds the books and opens a session that the customer never hears of. */
type Mishap = (shopper: Shopper, body: object) => Promise<void>;

const loseAdyensAnswer: Mishap = async (shopper, body) => {
  const refusal = await adyenLine.broken(() => shopper().refusal(placeOrder, { body }));
  expect(refusal).toMatchObject({ code: 'payment_unavailable' });
};

const killTheServer: Mishap = async (shopper, body) => {
  const server = await startBookstore([
    'serve',
    '--port',
    '0',
    '--no-web',
    '--no-jobs',
    '--data',
    shop.folder,
  ]);
  const kill = () => server.stop('SIGKILL');
  const request = adyenLine.broken(() => shopper(server.url + API_PATH).send(placeOrder, { body }), kill);
  await expect(request).rejects.toThrow('fetch failed');
};

/** One run, on books and customers of its own. Gives the number of orders that it made. */
async function run(seed: number): Promise<number> {
  const random = new Random(MersenneTwister19937.seed(seed));
  const customers = await gatherCrowd(shop, 6);
  const model = new Model([]);
  for (const counted of [2, 6, 12, 30]) {
    const { id, isbn, priceCents } = await shop.addBook({
      stockQty: counted,
      priceCents: random.integer(500, 3000),
    });
    model.books.push({ id, isbn, priceCents, counted });
  }
  /** Events that Adyen has yet to deliver, or will deliver again. */
  const inTheMail: WebhookEvent[] = [];

  const withOrder = (states: ModelOrder['state'][], act: (order: ModelOrder) => unknown) => () => {
    const candidates = model.orders.filter(({ state }) => states.includes(state));
    return candidates.length > 0 && act(random.pick(candidates));
  };

  async function checkOut(mishap?: Mishap) {
    const customer = random.integer(0, customers.length - 1);
    const wanted = random
      .sample(model.books, random.integer(1, 2))
      .map((book) => ({ book, qty: random.integer(1, 2) }));
    const expectedTotalCents = totalOf(wanted) - Number(random.bool(0.05));
    const lines = wanted.map(({ book, qty }) => copies(book, qty));
    const body = { key: randomUUID(), lines, delivery: till.pickup, expectedTotalCents };
    const refusal = model.refusal(customer, wanted, expectedTotalCents);
    const sessionsBefore = adyen.ledger.sessions.values().length;
    if (!refusal) await mishap?.(customers[customer]!, body);

    const reply = await (await customers[customer]!().send(placeOrder, { body })).json();
    expect(reply.code).toBe(refusal);
    expect(adyen.ledger.sessions.values()).toHaveLength(sessionsBefore + Number(!refusal));
    if (!refusal) model.place(customer, wanted, reply);
  }

  async function deliver(isDoubled = random.bool(0.3)) {
    inTheMail.push(...adyen.webhooks.take());
    if (inTheMail.length === 0) return;
    const [event] = inTheMail.splice(random.integer(0, inTheMail.length - 1), 1) as [WebhookEvent];
    if (isDoubled) inTheMail.push(event);
    expect(await adyen.webhooks.post(event)).toBe(200);
    const order = model.orders.find(({ id }) => id === event.merchantReference);
    if (order && event.success) model.authorise(order);
  }

  async function forge({ id, lines }: ModelOrder) {
    const amount = { value: totalOf(lines), currency: 'EUR' };
    const event = {
      eventCode: 'AUTHORISATION',
      success: true,
      pspReference: randomUUID(),
      merchantReference: id,
      amount,
    };
    expect(await adyen.webhooks.post(event, random.hex(64))).toBe(401);
  }

  async function expire(order: ModelOrder) {
    await shop.db
      .updateTable('orders')
      .set({ expiresAt: new Date(0) })
      .where('id', '=', order.id)
      .execute();
    await sql`select shop.expire_order()`.execute(shop.db);
    model.release(order);
  }

  async function cancel(order: ModelOrder) {
    const { status } = await customers[order.customer]!().send(cancelOrder, { params: { id: order.id } });
    expect(status).toBe(order.state === 'shipped' ? 409 : 200);
    if (status === 200) order.state = 'closed';
  }

  async function ship(order: ModelOrder) {
    expect((await advanceOrders(shop.db, [{ order: order.id }], 'shipped')).refused).toEqual([]);
    model.ship(order);
  }

  async function refund(order: ModelOrder) {
    const [line, restock] = [random.pick(order.lines.filter(({ qty }) => qty > 0)), random.bool()];
    await refundOrder(shop.db, order.id, {
      lines: [{ isbn: line.book.isbn, qty: 1 }],
      restock,
      withDelivery: false,
    });
    model.refundCopy(order, line, restock);
  }

  async function editPrice() {
    const book = Object.assign(random.pick(model.books), { priceCents: random.integer(500, 3000) });
    await shop.db
      .updateTable('books')
      .set({ priceCents: book.priceCents })
      .where('id', '=', book.id)
      .execute();
  }

  async function importCount() {
    for (const book of model.books) book.counted = random.integer(0, 16);
    const rows = model.books.map(
      ({ isbn, priceCents, counted }) => `${isbn},${toDecimal(priceCents)},${counted}`,
    );
    const path = join(shop.folder, 'count.csv');
    writeFileSync(path, ['isbn,price,stock', ...rows].join('\n'));
    await importFile(shop.db, path, { force: true });
  }

  /** All fail or none, since a batch reaches Adyen in an order that the seed does not decide. */
  async function sendDueRefunds(failure?: 'refused' | 'bounced') {
    adyen.ledger.refundFailures.splice(0, Infinity, ...(failure ? Array(100).fill(failure) : []));
    await shop.db
      .updateTable('refunds')
      .set({ dueAt: new Date(0) })
      .where('status', '=', 'pending')
      .execute();
    while ((await sendRefunds.step(shop.api)) === 'more');
  }

  const weighted: [number, () => unknown][] = [
    [27, checkOut],
    [3, () => checkOut(loseAdyensAnswer)],
    [12, withOrder(['holding'], (order) => adyen.pay(order.paymentUrl))],
    [4, withOrder(['released', 'paid', 'closed'], (order) => adyen.pay(order.paymentUrl))],
    [4, withOrder(['holding', 'paid'], (order) => adyen.pay(order.paymentUrl, 'refused'))],
    [30, deliver],
    [2, withOrder(['holding', 'released'], forge)],
    [3, withOrder(['holding'], expire)],
    [3, withOrder(['holding', 'paid', 'shipped'], cancel)],
    [3, withOrder(['paid'], ship)],
    [3, withOrder(['paid', 'shipped'], refund)],
    [3, () => sendDueRefunds(random.pick([undefined, undefined, 'refused', 'bounced'] as const))],
    [1, () => adyenLine.broken(sendDueRefunds)],
    [2, editPrice],
    [2, importCount],
  ];
  const actions = weighted.flatMap(([weight, action]) => Array.from({ length: weight }, () => action));
  // While the shelves are full, so that the checkout gets as far as Adyen.
  if (seed % RUNS_A_KILL === 1) while (model.orders.length === 0) await checkOut(killTheServer);
  for (let step = 0; step < STEPS_A_RUN; step++) await random.pick(actions)();

  async function drain() {
    await sendDueRefunds();
    inTheMail.push(...adyen.webhooks.take());
    while (inTheMail.length > 0) await deliver(false);
  }
  await drain();
  const failed = await shop.db
    .selectFrom('refunds')
    .select('orderId')
    .distinct()
    .where('status', '=', 'failed')
    .execute();
  for (const { orderId } of failed) await retryRefunds(shop.db, orderId);
  await drain();

  const rows = await shop.db
    .selectFrom('orders')
    .select(['id', 'status'])
    .where(
      'id',
      'in',
      model.orders.map(({ id }) => id),
    )
    .execute();
  for (const order of model.orders) {
    expect(STATUSES[order.state]).toContain(rows.find(({ id }) => id === order.id)?.status);
    expect(till.kept(order)).toBe(model.earned(order));
  }
  for (const book of model.books) {
    const claims = { held: model.copiesIn('holding', book), sold: model.copiesIn('paid', book) };
    expect(await till.stock(book)).toEqual({ counted: book.counted, ...claims });
  }
  expect(await checkAccounts(shop.db)).toMatchObject({ addsUp: true, problems: [] });
  expect(await shop.sql(`select id from shop.refunds where status <> 'succeeded'`)).toEqual([]);
  return model.orders.length;
}

test(
  `over ${ORDERS} orders, the shop holds, sells and keeps what the model does`,
  { timeout: ORDERS * MS_AN_ORDER },
  async () => {
    for (let [seed, orders] = [FIRST_SEED, 0]; orders < ORDERS; seed++) {
      orders += await run(seed).catch((cause: unknown) => {
        throw new Error(`The run with CHECKOUT_SEED=${seed} failed.`, { cause });
      });
    }
  },
);
