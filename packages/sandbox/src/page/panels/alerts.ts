import { formatMoney } from '@bookstore/domain/money';
import { html } from 'hono/html';
import { z } from 'zod';

import { appLink, button, type Html, type Panel, type PanelContext, rows } from '../panel';

interface WishedBook {
  id: string;
  title: string;
  price_cents: number;
  stock_qty: number | null;
}

const bookForm = z.object({ id: z.guid() });
const stockForm = bookForm.extend({ qty: z.coerce.number().int().min(0) });

/** The latest hearts of anyone who has signed in, which leaves out the demo's invented readers. */
async function wishedBooks({ db }: PanelContext, row: (book: WishedBook) => Html | null): Promise<Html> {
  const { rows: books } = await db.query<WishedBook>(`
    select book.id, book.title, book.price_cents, stock.qty as stock_qty
    from (
      select book_id, max(added_at) as added_at from shop.wish_items
      where customer_id in (select user_id from auth.sessions) group by book_id
    ) wish
    join shop.listed_books book on book.id = wish.book_id
    left join shop.unsold_stock stock on stock.book_id = book.id
    order by wish.added_at desc limit 3`);
  return rows(
    books.flatMap((book) => row(book) ?? []),
    'Heart a book, and it shows here.',
  );
}

/** A browser has no push token, so whoever wishes for the book and has no phone is lent one. */
async function lendPhones({ db }: PanelContext, bookId: string): Promise<void> {
  await db.query(
    `insert into shop.devices (token, customer_id)
    select 'ExponentPushToken[sandbox-' || customer_id || ']', customer_id from shop.wish_items
    where book_id = $1 and customer_id in (select user_id from auth.sessions)
      and customer_id not in (select customer_id from shop.devices)
    on conflict do nothing`,
    [bookId],
  );
}

function priceRow({ id, title, price_cents }: WishedBook): Html {
  return html`<span class="grow">${title}, ${formatMoney(price_cents, 'en')}</span>
    ${button('lower-price', 'Lower the price', { id })}`;
}

function stockRow({ id, title, stock_qty }: WishedBook): Html | null {
  if (stock_qty === null) return null;
  const choices = [5, 2, 1, 0].map((qty) => button('set-stock', `Set to ${qty}`, { id, qty }));
  return html`<span class="grow">${title}, ${stock_qty} left</span>${choices}`;
}

export const alertsPanel: Panel = {
  cards: [
    {
      check: 5,
      title: 'Discount alert',
      steps: [
        html`Sign in, ${appLink('/search', 'find a book')} and tap its heart.`,
        'Lower its price here.',
        html`A banner arrives, the push shows under “Pushes sent”, and the
        ${appLink('/wishlist', 'wish list')} has the new price.`,
      ],
      render: (context) => wishedBooks(context, priceRow),
    },
    {
      check: 6,
      title: 'Low-stock alert',
      steps: [
        'Heart a printed book. Set its stock to 5 here, and then to 2. One alert arrives.',
        html`Set it to 1. The ${appLink('/alerts', 'inbox')} gets no second alert.`,
      ],
      render: (context) => wishedBooks(context, stockRow),
    },
    {
      title: 'Pushes sent',
      render: ({ standIns }) =>
        rows(
          standIns.expoPush.sent
            .slice(-8)
            .reverse()
            .map(
              ({ title, body, sentAt }) =>
                html`<span class="grow"><strong>${title}</strong><br />${body}</span>
                  <span class="muted">${sentAt.toLocaleTimeString('en-GB')}</span>`,
            ),
          'None yet.',
        ),
    },
  ],
  actions: {
    async 'lower-price'(context, form) {
      const { id } = bookForm.parse(form);
      await lendPhones(context, id);
      await context.db.query('update shop.books set price_cents = price_cents * 4 / 5 where id = $1', [id]);
      return 'The price is down by a fifth.';
    },
    async 'set-stock'(context, form) {
      const { id, qty } = stockForm.parse(form);
      await lendPhones(context, id);
      await context.db.query(
        `update shop.books
        set stock_qty = $2 + coalesce((select sold_qty from shop.stock_claims where book_id = $1), 0) where id = $1`,
        [id, qty],
      );
      return `The stock is ${qty}.`;
    },
  },
};
