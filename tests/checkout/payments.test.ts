import { randomUUID } from 'node:crypto';

import { registerDevice } from '@bookstore/domain/api/alerts';
import { cancelOrder, placeOrder, withdrawFromOrder } from '@bookstore/domain/api/orders';
import { notificationOf } from '@bookstore/sandbox/stand-ins/adyen/webhooks';
import { checkAccounts } from '@bookstore/staff/orders/check';
import { dismissPaymentProblem, listPaymentProblems } from '@bookstore/staff/orders/problems';
import { retryRefunds } from '@bookstore/staff/orders/refund';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';
import { copies, courier, tillOf } from './support';

const shop = await startTestShop({ settings: () => ({ ADYEN_DEADLINE_MS: '3000' }) });
afterAll(shop.close);
const till = await tillOf(shop);
const { adyen } = shop.standIns;
const mari = await shop.signUp({ locale: 'en' });
const jaan = await shop.signUp();

afterEach(async () =>
  expect((await checkAccounts(shop.db)).rules.flatMap((rule) => rule.brokenBy)).toEqual([]),
);

async function unpaidOrder(stockQty = 10) {
  const book = await shop.addBook({ stockQty });
  return { book, order: await till.place(mari, [copies(book)]) };
}

const authorisation = (order: { id: string }) => ({
  eventCode: 'AUTHORISATION',
  success: true,
  pspReference: randomUUID(),
  merchantReference: order.id,
  amount: { value: 1000, currency: 'EUR' },
});

const setStatus = ({ id }: { id: string }, status: string, more = '') =>
  shop.sql(`update shop.orders set status = $2 ${more} where id = $1`, [id, status]);

const problemsOf = async ({ number }: { number: number }) =>
  (await listPaymentProblems(shop.db)).filter(({ order }) => order === number).map(({ kind }) => kind);

describe('a webhook', () => {
  test.each([
    ['refusal first', [0, 1], 'failed'],
    ['success first', [1, 0], 'paid'],
  ])('of a refusal and of a success leave the order paid, %s', async (_, sequence, between) => {
    const { order } = await unpaidOrder();
    adyen.pay(order.paymentUrl, 'refused');
    adyen.pay(order.paymentUrl);
    const events = adyen.webhooks.take();
    const statuses = [];
    for (const index of sequence) {
      await adyen.webhooks.post(events[index]!);
      statuses.push((await till.read(mari, order)).status);
    }
    expect(statuses).toEqual([between, 'paid']);
  });

  test('that comes several times during a poll is acknowledged each time and sells the copies once', async () => {
    const { book, order } = await unpaidOrder();
    adyen.pay(order.paymentUrl);
    const [event] = adyen.webhooks.take();
    const [answers] = await Promise.all([
      Promise.all([1, 2, 3].map(() => adyen.webhooks.post(event!))),
      till.read(mari, order),
    ]);

    expect(answers).toEqual([200, 200, 200]);
    expect(await till.stock(book)).toEqual({ counted: 10, held: 0, sold: 1 });
    expect((await till.read(mari, order)).timeline.map(({ kind }) => kind)).toEqual(['created', 'paid']);
  });

  test('leaves the reason for a refusal on record, and nothing of the card', async () => {
    const { order } = await unpaidOrder();
    await adyen.webhooks.post({ ...authorisation(order), success: false, reason: 'Expired Card' });
    await adyen.webhooks.post({ ...authorisation(order), reason: '874574:1935:11/2030' });
    expect(
      await shop.sql(
        'select reason from shop.payment_events where merchant_reference = $1 order by success',
        [order.id],
      ),
    ).toEqual([{ reason: 'Expired Card' }, { reason: null }]);
  });

  test('is refused when signed with another key, changed after signing, or not signed', async () => {
    const { order } = await unpaidOrder();
    const refusal = JSON.stringify(
      notificationOf({ ...authorisation(order), success: false }, adyen.settings.ADYEN_HMAC_KEY!),
    );
    const bodies = [
      refusal.replace('"success":"false"', '"success":"true"'),
      refusal.replace('hmacSignature', 'x'),
      '{}',
    ];

    expect(await adyen.webhooks.post(authorisation(order), 'ab'.repeat(32))).toBe(401);
    for (const body of bodies)
      expect((await shop.guest.fetch('/webhooks/adyen', { method: 'POST', body })).status).toBe(401);
    expect((await till.read(mari, order)).status).toBe('created');
  });

  test.each([
    { value: 999, currency: 'EUR' },
    { value: 1000, currency: 'SEK' },
  ])('for %o pays for nothing, and the money goes back', async (amount) => {
    const { order } = await unpaidOrder();
    const event = { ...authorisation(order), amount };
    adyen.ledger.payments.set(event.pspReference, { ...event, reference: order.id, refundedValue: 0 });
    await adyen.webhooks.post(event);
    await till.settle();

    expect(await till.read(mari, order)).toMatchObject({
      status: 'created',
      refunds: [{ status: 'succeeded' }],
    });
    expect([till.kept(order), await problemsOf(order)]).toEqual([0, ['wrong_amount']]);
  });

  test('about another shop’s payment is listed for staff and never refunded', async () => {
    const { order } = await unpaidOrder();
    const strangers = [
      { ...authorisation(order), merchantAccountCode: 'SisterShop' },
      authorisation({ id: 'TILL-7' }),
    ];
    for (const event of [...strangers, { ...authorisation(order), eventCode: 'REPORT_AVAILABLE' }]) {
      expect(await adyen.webhooks.post(event)).toBe(200);
    }
    expect(await till.read(mari, order)).toMatchObject({ status: 'created', refunds: [] });

    const listed = async () =>
      (await listPaymentProblems(shop.db)).filter((problem) => problem.order === null);
    expect((await listed()).map(({ kind }) => kind)).toEqual(['other_merchant', 'unknown_reference']);
    for (const { pspReference } of strangers) await dismissPaymentProblem(shop.db, pspReference);
    expect(await listed()).toEqual([]);
  });
});

describe('money that comes late or twice', () => {
  test('pays for an expired order while its copies are still there', async () => {
    const { book, order } = await unpaidOrder(1);
    await till.expire(order);
    adyen.pay(order.paymentUrl);
    await till.settle();
    expect([(await till.read(mari, order)).status, await till.stock(book)]).toEqual([
      'paid',
      { counted: 1, held: 0, sold: 1 },
    ]);
  });

  test('goes back, with the reason, when someone else has the copy by then', async () => {
    const { book, order } = await unpaidOrder(1);
    await till.expire(order);
    await till.place(jaan, [copies(book)]);
    adyen.pay(order.paymentUrl);
    await till.settle();

    expect([(await till.read(mari, order)).status, till.kept(order)]).toEqual(['refunded', 0]);
    expect(till.mailTo(mari).map(({ text }) => text)).toContainEqual(expect.stringContaining('had sold out'));
  });

  test('goes back for a cancelled order, and for a second payment', async () => {
    const cancelled = (await unpaidOrder()).order;
    await mari.call(cancelOrder, { params: cancelled });
    const { order } = await unpaidOrder();
    for (const { paymentUrl } of [cancelled, order, order]) adyen.pay(paymentUrl);
    await till.settle();

    expect([till.kept(cancelled), till.kept(order)]).toEqual([0, 1000]);
    expect(await till.read(mari, order)).toMatchObject({
      status: 'paid',
      refunds: [{ reason: 'paid_twice' }],
    });
  });
});

test('when Adyen times out after making the session, the retry gets that session', async () => {
  const book = await shop.addBook();
  const request = await till.request(mari, [copies(book)]);
  const sessionsBefore = adyen.ledger.sessions.values().length;
  const newSessions = () => adyen.ledger.sessions.values().slice(sessionsBefore);

  shop.faults.adyen = { kind: 'slow', delayMs: 3600 };
  expect(await mari.refusal(placeOrder, request)).toMatchObject({ code: 'payment_unavailable' });
  shop.faults.adyen = null;
  await expect.poll(newSessions).toHaveLength(1);

  const order = await mari.call(placeOrder, request);
  expect(newSessions().map(({ id }) => order.paymentUrl?.endsWith(id))).toEqual([true]);
  expect(await till.stock(book)).toMatchObject({ held: 1 });
});

describe('a refund', () => {
  async function cancelledOrder() {
    const book = await shop.addBook();
    const order = await till.buy(mari, [copies(book, 2)], courier);
    expect(await mari.call(cancelOrder, { params: order })).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountCents: 2499 }],
    });
    return { book, order };
  }

  test('follows a cancellation once, waits out an outage, and ends only with Adyen’s webhook', async () => {
    const { book, order } = await cancelledOrder();
    await mari.call(cancelOrder, { params: order });
    expect(await till.stock(book)).toEqual({ counted: 10, held: 0, sold: 0 });

    shop.faults.adyen = { kind: 'down' };
    await shop.runJobs();
    shop.faults.adyen = null;
    await shop.sql('update shop.refunds set due_at = now()');
    await shop.runJobs();
    expect(await till.read(mari, order)).toMatchObject({
      status: 'cancelled',
      refunds: [{ status: 'sent' }],
    });

    await till.settle();
    expect([(await till.read(mari, order)).status, till.kept(order)]).toEqual(['refunded', 0]);
  });

  test.each(['refused', 'bounced'] as const)(
    'that is %s shows up for staff, who can send it again',
    async (failure) => {
      adyen.ledger.refundFailures.push(failure);
      const { order } = await cancelledOrder();
      await till.settle();
      expect([await problemsOf(order), till.kept(order)]).toEqual([['refund_failed'], 2499]);

      await retryRefunds(shop.db, String(order.number));
      await till.settle();
      expect([await problemsOf(order), till.kept(order), (await till.read(mari, order)).status]).toEqual([
        [],
        0,
        'refunded',
      ]);
    },
  );

  test('that failed and was paid back by hand closes the order, and no late event reopens it', async () => {
    adyen.ledger.refundFailures.push('refused');
    const { order } = await cancelledOrder();
    const settle = (note: string) =>
      shop.sql('select shop.settle_refunds($1, $2) as count', [order.id, note]);
    expect(await settle('Too early')).toEqual([{ count: 0 }]);
    await shop.runJobs();
    const [refusal] = adyen.webhooks.take();
    await adyen.webhooks.post(refusal!);

    await expect(settle(' ')).rejects.toThrow('settled_note');
    expect(await settle('Bank transfer 1042')).toEqual([{ count: 1 }]);
    await adyen.webhooks.post({ ...refusal!, eventCode: 'REFUND_FAILED', success: true });
    expect([await problemsOf(order), (await till.read(mari, order)).status]).toEqual([[], 'refunded']);

    await adyen.webhooks.post({ ...refusal!, success: true });
    expect(await problemsOf(order)).toEqual(['changed_at_adyen']);
  });

  test('made at Adyen, and a chargeback, show up for staff', async () => {
    const order = await till.buy(mari, [copies(await shop.addBook())]);
    adyen.ledger.refund(order.pspReference, 'by hand', 100);
    adyen.ledger.chargeBack(order.pspReference);
    await till.settle();
    expect((await problemsOf(order)).sort()).toEqual(['changed_at_adyen', 'chargeback']);
  });
});

describe('after paying', () => {
  test('each step sends a push and a mail, and the first is a receipt', async () => {
    const liis = await shop.signUp({ locale: 'en' });
    const token = 'ExponentPushToken[liis]';
    await liis.call(registerDevice, { body: { token } });
    const book = await shop.addBook({ title: '<b>Tõde</b> & õigus', priceCents: 1295 });
    const order = await till.buy(liis, [copies(book, 2)], courier);
    await till.settle();
    await setStatus(order, 'shipped', `, tracking_code = 'CE1EE'`);
    await till.settle();
    expect(await liis.refusal(cancelOrder, { params: order })).toMatchObject({ code: 'too_late' });
    await setStatus(order, 'delivered');
    await till.settle();
    await liis.call(withdrawFromOrder, { params: order });
    await liis.call(withdrawFromOrder, { params: order });
    await till.settle();

    const [receipt, shipped, , withdrawn, ...rest] = till.mailTo(liis);
    expect(receipt?.text).toMatch(
      /Receipt \d+.*\(2 × €12.95\): €25.90\sDelivery: €4.99\sTotal: €30.89\sIncluding VAT 9%: €2.14\sIncluding VAT 24%: €0.97.*VAT number EE/s,
    );
    expect(receipt?.html).toContain('&lt;b&gt;Tõde&lt;/b&gt; &amp; õigus');
    expect(shipped?.text).toContain('Tracking code: CE1EE');
    expect([withdrawn?.subject, rest]).toEqual([
      `We have received your withdrawal (order ${order.number})`,
      [],
    ]);
    expect(shop.standIns.expoPush.sent.filter(({ to }) => to === token)).toHaveLength(4);
  });

  test.each([
    [14, true],
    [15, false],
  ])('on day %i after delivery, withdrawing is possible: %s', async (days, isPossible) => {
    const order = await till.buy(jaan, [copies(await shop.addBook())]);
    await setStatus(order, 'ready');
    const firstMinute = `((now() at time zone 'Europe/Tallinn')::date - ${days})::timestamp at time zone 'Europe/Tallinn'`;
    await setStatus(order, 'delivered', `, delivered_at = ${firstMinute}`);
    expect((await jaan.send(withdrawFromOrder, { params: order })).status).toBe(isPossible ? 200 : 409);
  });

  test('a parcel that left just after midnight in Estonia counts its days from that day', async () => {
    const order = await till.buy(jaan, [copies(await shop.addBook())], courier);
    await setStatus(order, 'shipped', `, shipped_at = '2027-01-05T00:30+02:00'`);
    expect((await till.read(jaan, order)).arrival).toEqual({ earliest: '2027-01-06', latest: '2027-01-08' });
  });

  test('not even the back office can take an order backwards, or skip the money', async () => {
    const paid = await till.buy(mari, [copies(await shop.addBook())]);
    const { order: unpaid } = await unpaidOrder();
    await expect(setStatus(paid, 'failed')).rejects.toThrow('is paid, so it cannot become failed');
    await expect(setStatus(unpaid, 'paid')).rejects.toThrow('paid_orders_have_a_payment');
    await setStatus(paid, 'shipped');
    await expect(setStatus(paid, 'refunded')).rejects.toThrow('has not been paid back');
  });

  test('mail waits out an outage, and is given up only for an address that does not exist', async () => {
    await till.settle();
    await shop.sql(`select shop.queue_mail(address, 'Tere', 'Tekst') from unnest($1::text[]) address`, [
      ['a@example.com', 'b@nowhere.invalid'],
    ]);
    shop.faults.smtp = { kind: 'down' };
    await shop.runJobs();
    shop.faults.smtp = null;
    await shop.sql('update shop.mail_outbox set due_at = now() where due_at is not null');
    await shop.runJobs();

    expect(till.mailTo({ email: 'a@example.com' })).toHaveLength(1);
    expect(await shop.sql('select recipient, due_at from shop.mail_outbox')).toEqual([
      { recipient: 'b@nowhere.invalid', due_at: null },
    ]);
  });
});
