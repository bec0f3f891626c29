import type { Database } from '@bookstore/api/database/database';
import { SHOP_TIME_ZONE } from '@bookstore/domain/locales';
import { toDecimal } from '@bookstore/domain/money';
import { csvHeading, decimalText, toCsv, type Dialect } from '@bookstore/feeds/table/write';
import { sql } from 'kysely';

/** One part of a document. Amounts include VAT, and a refund's are negative. */
interface Entry {
  time: string;
  document: 'receipt' | 'credit_note' | 'app_store' | 'google_play';
  number: number | null;
  /** Our order's number, or what the app store's own statement knows the purchase by. */
  order: string | null;
  item: 'books' | 'delivery' | 'e-books';
  /** Null for e-books, whose VAT the app stores collect and pay. */
  vatPercent: number | null;
  grossCents: number;
  vatCents: number;
}

interface Total extends Pick<Entry, 'item' | 'vatPercent'> {
  salesCents: number;
  refundsCents: number;
  vatCents: number;
}

export interface MonthReport {
  month: string;
  totals: Total[];
  entries: Entry[];
}

function totalsOf(entries: Entry[]): Total[] {
  const totals = new Map<string, Total>();
  for (const { item, vatPercent, grossCents, vatCents } of entries) {
    const key = `${item} ${vatPercent}`;
    const total = totals.get(key) ?? { item, vatPercent, salesCents: 0, refundsCents: 0, vatCents: 0 };
    total[grossCents < 0 ? 'refundsCents' : 'salesCents'] += grossCents;
    total.vatCents += vatCents;
    totals.set(key, total);
  }
  return [...totals].sort(([a], [b]) => a.localeCompare(b)).map(([, total]) => total);
}

/** A document belongs to the month in which it was issued, and an e-book to the one in which its store dates it. */
export async function reportMonth(db: Database, month: string): Promise<MonthReport> {
  const first = sql`${`${month}-01`}::timestamp`;
  const { rows } = await sql<Entry>`
    select
      to_char(at at time zone ${SHOP_TIME_ZONE}, 'YYYY-MM-DD HH24:MI:SS') as time, document, number, "order", item,
      vat_percent, gross::integer as gross_cents, vat::integer as vat_cents
    from (
      select paid_at, 'receipt', receipt_number, number::text, part.*, shop.vat_in(gross, percent)
      from shop.orders, lateral (
        values ('books', book_vat_percent, books_cents::bigint), ('delivery', delivery_vat_percent, delivery_cents)
      ) part (item, percent, gross)
      where part.item = 'books' or gross > 0
      union all
      select refund.created_at, 'credit_note', credit_note_number, number::text, item, percent, -gross, -vat
      from shop.refunds refund join shop.orders on orders.id = refund.order_id, lateral (
        values
          ('books', book_vat_percent, amount_cents - refund.delivery_cents, book_vat_cents),
          ('delivery', delivery_vat_percent, refund.delivery_cents, delivery_vat_cents)
      ) part (item, percent, gross, vat)
      where credit_note_number is not null and (gross > 0 or part.item = 'books' and amount_cents = 0)
      union all
      select at, store::text, null, order_id, 'e-books', null, amount_cents, 0 from shop.ebook_sales
    ) entry (at, document, number, "order", item, vat_percent, gross, vat)
    where at >= ${first} at time zone ${SHOP_TIME_ZONE}
      and at < (${first} + interval '1 month') at time zone ${SHOP_TIME_ZONE}
    order by at, document desc, number, item
  `.execute(db);
  return { month, totals: totalsOf(rows), entries: rows };
}

export function reportAsCsv({ entries }: MonthReport, dialect: Dialect): string {
  const euros = (cents: number): string => decimalText(toDecimal(cents), dialect);
  const rows = entries.map(({ time, document, number, order, item, vatPercent, grossCents, vatCents }) => [
    ...[time, document, number, order, item],
    ...(vatPercent === null
      ? [null, null, null]
      : [decimalText(String(vatPercent), dialect), euros(grossCents - vatCents), euros(vatCents)]),
    euros(grossCents),
  ]);
  const names = ['time', 'document', 'number', 'order', 'item', 'vat_percent', 'net', 'vat', 'gross'];
  return csvHeading(names, dialect) + toCsv(rows, dialect);
}
