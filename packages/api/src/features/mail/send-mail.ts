import type { Locale } from '@bookstore/domain/locales';
import type { Letter } from '@bookstore/vendors/smtp/index';
import { VendorError } from '@bookstore/vendors/vendor';
import { sql } from 'kysely';

import type { Job } from '../../jobs/job';
import { messageOf } from '../../log';
import type { Shop } from '../../shop';
import { type StoredOrder, toOrder } from '../orders/details';
import { orderLetter, type OrderStep } from './order-letter';

const BATCH = 10;
/** With waits that double from a minute up to six hours, about three days. */
const MOST_ATTEMPTS = 20;

type DueMail = { id: string; recipient: string; replyTo: string | null; attempts: number } & (
  | { news: null; subject: string; body: string }
  | { news: { order: StoredOrder; step: OrderStep; locale: Locale } }
);

async function write({ settings }: Shop, mail: DueMail): Promise<Letter> {
  if (!mail.news) return { subject: mail.subject, text: mail.body };
  const { order, step, locale } = mail.news;
  return orderLetter(toOrder(order), step, locale, settings.PUBLIC_URL);
}

async function send(shop: Shop, mail: DueMail): Promise<void> {
  const { id, recipient, replyTo, attempts } = mail;
  try {
    await shop.vendors.smtp.send({ id, to: recipient, replyTo, ...(await write(shop, mail)) });
    await shop.db.deleteFrom('mailOutbox').where('id', '=', id).execute();
  } catch (cause) {
    shop.log.error('mail_not_sent', cause, { mail: id });
    const isHopeless = attempts >= MOST_ATTEMPTS || (cause instanceof VendorError && !cause.isTemporary);
    await shop.db
      .updateTable('mailOutbox')
      .set({ lastError: messageOf(cause), ...(isHopeless && { dueAt: null }) })
      .where('id', '=', id)
      .execute();
  }
}

export const sendMail: Job = {
  name: 'send-mail',
  priority: 'service',
  async step(shop) {
    const { rows } = await sql<DueMail>`
      with due as materialized (
        select id from shop.mail_outbox where due_at <= now() order by due_at limit ${BATCH} for update skip locked
      )
      update shop.mail_outbox mail
      set attempts = attempts + 1, due_at = now() + least(2 ^ attempts, 360) * interval '1 minute'
      from due where mail.id = due.id
      returning mail.id, recipient, reply_to, attempts, subject, body, (
        select json_build_object(
          'order', shop.order_details(event.order_id),
          'step', json_build_object('kind', event.kind, 'at', event.at, 'refundId', event.refund_id),
          'locale', customer.locale
        )
        from shop.order_events event, shop.customers customer
        where event.id = mail.order_event_id and customer.id = mail.customer_id
      ) as news
    `.execute(shop.db);
    await Promise.all(rows.map((mail) => send(shop, mail)));
    return rows.length === BATCH ? 'more' : 'done';
  },
};
