import type pg from 'pg';

import { MERCHANT_ACCOUNT } from '../stand-ins/adyen/webhooks';
import { STAND_INS_PATH } from '../stand-ins/start';
import { daysFromNow, type Demo, type DemoBook } from './demo';

interface PastOrder {
  id: string;
  customer_id: string;
  paid_at: Date;
  status: 'ready' | 'delivered';
  store_index: number;
  book_ids: string[];
}

const HISTORY_DAYS = 90;

function pastOrder({ random }: Demo, customerId: string, books: DemoBook[], daysAgo: number): PastOrder {
  return {
    id: random.uuid4(),
    customer_id: customerId,
    paid_at: daysFromNow(-daysAgo),
    status: daysAgo < 4 ? 'ready' : 'delivered',
    store_index: random.integer(0, 99),
    book_ids: books.map((book) => book.id),
  };
}

/** Each reader has bought most of their favourites, one to three at a time and more often of late. */
function inventOrders(demo: Demo): PastOrder[] {
  const { random, readers, knownBooks, accountId } = demo;
  const orders = readers.flatMap(({ id, favourites }) => {
    const unread = random.sample(favourites, Math.ceil(favourites.length * 0.7));
    const own: PastOrder[] = [];
    while (unread.length > 0) {
      const daysAgo = 1 + HISTORY_DAYS * random.real(0, 1) ** 1.3;
      own.push(pastOrder(demo, id, unread.splice(0, random.integer(1, 3)), daysAgo));
    }
    return own;
  });
  const english = knownBooks.filter((book) => book.language === 'en' && book.format === 'print');
  orders.push(
    pastOrder(demo, accountId, english.slice(4, 6), 40),
    pastOrder(demo, accountId, english.slice(8, 9), 6),
  );
  return orders.sort((a, b) => a.paid_at.getTime() - b.paid_at.getTime());
}

// The rows are written as they would stand by now. Going through checkout would date them all today, and
// would send mail about each. All have left the warehouse, so none has a claim on the stock.
const HISTORY = `
  insert into shop.stock_claims (book_id) select distinct unnest(book_ids) from past on conflict do nothing;

  insert into shop.orders (
    id, customer_id, status, delivery_method, store_id, place_name, address_line, town, recipient_name,
    min_days, max_days, books_cents, book_vat_percent, delivery_cents, delivery_vat_percent,
    psp_reference, receipt_number, created_at, expires_at, paid_at, shipped_at, delivered_at
  )
  select
    past.id, customer_id, status, method, store.id, store.name, store.address_line, store.town, display_name,
    min_days, max_days, (select sum(price_cents) from shop.books where id = any (book_ids)), book_vat_percent,
    fee_cents, vat_percent, 'DEMO' || lpad(receipt::text, 12, '0'), receipt,
    paid_at - interval '2 minutes', paid_at + interval '28 minutes', paid_at,
    paid_at + interval '22 hours',
    case when status = 'delivered' then paid_at + interval '3 days' end
  from past
  join shop.customers on customers.id = customer_id
  join shop.delivery_prices on method = 'pickup'
  cross join shop.checkout_settings
  cross join lateral (
    select * from shop.stores order by code offset store_index % (select count(*) from shop.stores) limit 1
  ) store
  order by receipt;

  insert into shop.order_lines (order_id, book_id, position, isbn, title, authors, qty, unit_cents, shipped_qty)
  select past.id, book.id, array_position(book_ids, book.id), isbn, title, authors, 1, price_cents, 1
  from past join shop.books book on book.id = any (book_ids);

  insert into shop.order_events (order_id, kind, at)
  select id, kind::shop.order_event_kind, at from shop.orders, lateral (
    values ('created', created_at), ('paid', paid_at), ('ready', shipped_at), ('delivered', delivered_at)
  ) step (kind, at)
  where at is not null order by at;

  insert into shop.payments (psp_reference, order_id, amount_cents, received_at)
  select psp_reference, id, total_cents, paid_at from shop.orders;

  insert into shop.payment_events (
    psp_reference, event_code, success, merchant_account, merchant_reference, amount_cents, currency, received_at
  )
  select psp_reference, 'AUTHORISATION', true, '${MERCHANT_ACCOUNT}', order_id, amount_cents, currency, received_at
  from shop.payments;

  update shop.document_counters set last_number = (select count(*) from past) where kind = 'receipt';

  drop table past;`;

export async function seedOrders(demo: Demo): Promise<void> {
  const { db, settings } = demo;
  await db.query(
    `create temporary table past as
     select * from rows from (json_to_recordset($1) as (
       id uuid, customer_id uuid, paid_at timestamptz, status shop.order_status, store_index integer, book_ids uuid[]
     )) with ordinality past (id, customer_id, paid_at, status, store_index, book_ids, receipt)`,
    [JSON.stringify(inventOrders(demo))],
  );
  await db.query(HISTORY);

  const { rows: payments } = await db.query(
    `select psp_reference as "pspReference", order_id as reference, 0 as "refundedValue",
       json_build_object('value', amount_cents, 'currency', currency) as amount
     from shop.payments`,
  );
  const response = await fetch(`${settings.SUPABASE_URL}${STAND_INS_PATH}/adyen/past-payments`, {
    method: 'POST',
    body: JSON.stringify(payments),
  });
  if (!response.ok) throw new Error(`The Adyen stand-in answered ${response.status} to the demo's payments.`);
}

/** Moves the history forward by the whole days since its last step, or the bestsellers would run out in a month. */
export async function renewOrders(db: pg.Client): Promise<void> {
  await db.query(`
    with untouched as (
      select id from shop.orders
      where psp_reference like 'DEMO%' and not exists (
        select from shop.order_events where order_id = orders.id and (is_announced or refund_id is not null)
      )
    ),
    aged as (
      select id, gap from untouched, (
        select date_trunc('day', now() - max(at)) from shop.order_events where order_id in (select id from untouched)
      ) since (gap)
      where gap >= '2 days'
    ),
    events as (update shop.order_events set at = at + gap from aged where order_id = aged.id),
    payments as (update shop.payments set received_at = received_at + gap from aged where order_id = aged.id)
    update shop.orders
    set created_at = created_at + gap, expires_at = expires_at + gap, paid_at = paid_at + gap,
      shipped_at = shipped_at + gap, delivered_at = delivered_at + gap
    from aged where orders.id = aged.id`);
}
