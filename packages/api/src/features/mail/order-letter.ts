import { type Order, vatOf } from '@bookstore/domain/api/orders';
import { brand } from '@bookstore/domain/brand';
import { describeDestination } from '@bookstore/domain/destination';
import { intlTags, type Locale, SHOP_TIME_ZONE } from '@bookstore/domain/locales';
import { formatMoney } from '@bookstore/domain/money';
import { orderHeadline, type OrderNewsKind } from '@bookstore/domain/order-news';
import type { Letter } from '@bookstore/vendors/smtp/index';

import { type Content, layOut, type Row } from './layout';
import { wordings } from './order-wording';

export interface OrderStep {
  kind: OrderNewsKind;
  at: string;
  refundId: string | null;
}

function dates(locale: Locale, timeStyle?: 'short'): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(intlTags[locale], {
    dateStyle: 'long',
    timeStyle,
    timeZone: SHOP_TIME_ZONE,
  });
}

function lineRows({ lines }: Order, locale: Locale): Row[] {
  return lines.map(({ title, qty, unitCents }) => ({
    label: `${title} (${qty} × ${formatMoney(unitCents, locale)})`,
    value: formatMoney(qty * unitCents, locale),
  }));
}

function receipt(order: Order, at: string, locale: Locale): Content['table'] {
  const words = wordings[locale];
  const row = (label: string, cents: number): Row => ({ label, value: formatMoney(cents, locale) });
  return {
    caption: words.receipt(order.receiptNumber ?? 0, dates(locale).format(new Date(at))),
    rows: [
      ...lineRows(order, locale),
      row(words.delivery, order.deliveryCents),
      { ...row(words.total, order.totalCents), isStrong: true },
      ...order.vat.map((rate) => row(words.vat(rate.percent), rate.cents)),
      row(words.net, order.totalCents - vatOf(order)),
    ],
  };
}

/** What each step says. A sentence whose fact the order lacks is null. */
function story(
  order: Order,
  step: OrderStep,
  locale: Locale,
): { sentences: (string | null | undefined)[]; table?: Content['table'] } {
  const words = wordings[locale];
  const { arrival, delivery, withdrawUntil } = order;
  const place = describeDestination(delivery);
  const expected =
    arrival && words.arrives(dates(locale).formatRange(new Date(arrival.earliest), new Date(arrival.latest)));
  const tracking = delivery.trackingCode && words.tracking(delivery.trackingCode);
  const refund = order.refunds.find(({ id }) => id === step.refundId);
  const amount = formatMoney(refund?.amountCents ?? 0, locale);

  switch (step.kind) {
    case 'paid':
      return {
        sentences: [words.paid, words.goesTo(place), expected, words.rights],
        table: receipt(order, step.at, locale),
      };
    case 'shipped':
      return { sentences: [words.goesTo(place), expected, tracking] };
    case 'ready':
      return { sentences: [words.collect(place, order.number), tracking] };
    case 'delivered':
      return {
        sentences: [
          words.delivered,
          withdrawUntil && words.withdrawUntil(dates(locale).format(new Date(withdrawUntil))),
        ],
      };
    case 'cancelled':
      return { sentences: [words.cancelled] };
    case 'withdrawn':
      return {
        sentences: [
          words.withdrawn(dates(locale, 'short').format(new Date(step.at))),
          words.sendBack(brand.contact.address),
        ],
        table: { caption: `${brand.name}, ${words.order(order.number)}`, rows: lineRows(order, locale) },
      };
    case 'refund_started':
      return { sentences: [refund && words.reasons[refund.reason], words.refundStarted(amount)] };
    case 'refund_done':
      return {
        sentences: [words.refundDone(amount)],
        table:
          refund?.creditNoteNumber && order.receiptNumber
            ? {
                caption: words.creditNote(refund.creditNoteNumber, order.receiptNumber),
                rows: [
                  { label: words.refunded, value: amount, isStrong: true },
                  { label: words.anyVat, value: formatMoney(refund.vatCents, locale) },
                ],
              }
            : undefined,
      };
  }
}

export function orderLetter(order: Order, step: OrderStep, locale: Locale, shopUrl: string): Promise<Letter> {
  const words = wordings[locale];
  const heading = orderHeadline(step.kind, locale);
  const { sentences, table } = story(order, step, locale);
  const { company, address, registryCode, vatNumber, email, phone } = brand.contact;
  return layOut({
    subject: `${heading} (${words.order(order.number)})`,
    locale,
    heading,
    paragraphs: sentences.flatMap((sentence) => sentence || []),
    table,
    link: { label: words.view, url: `${shopUrl}/orders/${order.id}` },
    footer: [
      company,
      address,
      `${words.registryCode} ${registryCode}`,
      `${words.vatNumber} ${vatNumber}`,
      email,
      phone,
    ].join(' · '),
  });
}
