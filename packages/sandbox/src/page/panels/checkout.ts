import { formatMoney } from '@bookstore/domain/money';
import { html } from 'hono/html';
import { z } from 'zod';

import { HANG_SECONDS, TEST_EXPIRY, TEST_SECURITY_CODE, testCards } from '../../stand-ins/adyen/test-cards';
import { appLink, button, copyable, rows, type Card, type Html, type Panel } from '../panel';

const SHOWN = 6;

const STEPS = { shipped: 'Ship', ready: 'Ready', delivered: 'Deliver' };
type Step = keyof typeof STEPS;

interface OrderRow {
  id: string;
  number: number;
  status: string;
  total_cents: number;
  psp_reference: string | null;
  next: Step[];
}

const CARD_EFFECTS: Record<keyof typeof testCards, string> = {
  approves: 'is approved',
  refuses: 'is refused',
  refusesOnce: 'is refused, then approved',
  hangs: `hangs; the payment arrives after ${HANG_SECONDS} s`,
};

const printCheckout: Card = {
  check: 9,
  title: 'Print checkout',
  steps: [
    'Open the book, add it to the cart, and raise the quantity to 2.',
    'Leave 1 copy, and open the cart again: it falls to 1, says why, and cannot be raised.',
    'Choose a store, press Pay, and pay with a test card. The order is paid, under Account and below.',
  ],
  async render({ db }) {
    // Not the best-known book, which the other checks change.
    const { rows: books } = await db.query<{ id: string; title: string; stock_qty: number }>(
      `select id, title, stock_qty from shop.listed_books
       where id = (select id from shop.books where format = 'print' and not hidden and isbn > '9795' order by isbn offset 40 limit 1)`,
    );
    const bookRows = books.map(
      ({ id, title, stock_qty }) =>
        html`<span class="grow">${appLink(`/books/${id}`, title)} · ${stock_qty} left</span>
          ${button('leave-copies', 'Leave 5', { id, qty: 5 })}${button('leave-copies', 'Leave 1', { id, qty: 1 })}
          ${appLink('/cart', 'Cart')}`,
    );
    const cards = Object.entries(CARD_EFFECTS).map(
      ([card, effect]) =>
        html`${copyable(testCards[card as keyof typeof testCards])}<span class="grow">${effect}</span>`,
    );
    return html`${rows([...bookRows, ...cards], '')}
      <p class="muted">
        Expiry ${TEST_EXPIRY}, security code ${TEST_SECURITY_CODE}. The payment page can fill them in.
      </p>`;
  },
};

function orderRow({ id, number, status, total_cents, psp_reference, next }: OrderRow): Html {
  return html`<span class="grow">${number} · ${formatMoney(total_cents, 'en')} · ${status}</span>
    ${next.map((step) => button('advance-order', STEPS[step], { id, step }))}
    ${status === 'delivered' && button('refund-order', 'Refund', { id })}
    ${status === 'delivered' && psp_reference && button('charge-back', 'Chargeback', { psp_reference })}`;
}

const warehouse: Card = {
  title: 'The latest orders',
  steps: ['Each step sends a push and an e-mail. The command "bookstore orders" does the same, and more.'],
  async render({ db }) {
    const { rows: orders } = await db.query<OrderRow>(
      `select id, number, status, total_cents, psp_reference, array(
         select to_status::text from shop.order_transitions
         where from_status = status and to_status::text = any ($1) and (to_status, delivery_method) <> ('ready', 'courier')
         order by to_status
       ) as next
       from shop.orders order by number desc limit ${SHOWN}`,
      [Object.keys(STEPS)],
    );
    return html`${rows(orders.map(orderRow), 'Nobody has ordered yet.')}${button('fail-refund', 'Make the next refund fail')}`;
  },
};

const sentMail: Card = {
  title: 'E-mails sent',
  render: ({ standIns }) =>
    rows(
      standIns.smtp.sent
        .slice(-SHOWN)
        .reverse()
        .map(
          ({ to, subject, text }) =>
            html`<details class="grow">
              <summary>${subject} <span class="muted">to ${to}</span></summary>
              <pre>${text}</pre>
            </details>`,
        ),
      'None since the shop started.',
    ),
};

export const checkoutPanel: Panel = {
  cards: [printCheckout, warehouse, sentMail],
  actions: {
    async 'leave-copies'({ db }, { id, qty }) {
      await db.query(
        `update shop.books
         set stock_qty = $2::integer + coalesce((select held_qty + sold_qty from shop.stock_claims where book_id = id), 0)
         where id = $1`,
        [id, qty],
      );
      return `Copies left to buy: ${qty}.`;
    },
    async 'advance-order'({ db }, form) {
      const step = z.enum(Object.keys(STEPS)).parse(form.step);
      await db.query(
        `update shop.orders
         set status = $2, tracking_code = case when delivery_method <> 'pickup' then 'CE000' || number || 'EE' end
         where id = $1`,
        [form.id, step],
      );
      return `The order is ${step}.`;
    },
    async 'refund-order'({ db }, { id }) {
      await db.query('select shop.refund_order($1, null, restock => true, with_delivery => true)', [id]);
      return 'The refund is on its way to Adyen.';
    },
    'charge-back'({ standIns }, { psp_reference = '' }) {
      standIns.adyen.ledger.chargeBack(psp_reference);
      return 'The bank has taken the money back. See "bookstore orders problems".';
    },
    'fail-refund'({ standIns }) {
      standIns.adyen.ledger.refundFailures.push('refused');
      return 'Adyen will refuse the next refund. See "bookstore orders problems" then.';
    },
  },
};
