import { randomUUID } from 'node:crypto';

import { type Localised, locales } from '@bookstore/domain/locales';
import { type Context, Hono } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { html, raw } from 'hono/html';
import { z } from 'zod';

import type { Ledger } from './ledger';

const choices = ['buy', 'defer', 'cancel'] as const;

const WORDS: Localised<Record<(typeof choices)[number] | 'store' | 'note', string>> = {
  en: {
    store: 'Stand-in app store',
    note: 'Sandbox store account. No money moves.',
    buy: 'Confirm purchase',
    defer: 'Ask a parent to approve',
    cancel: 'Cancel',
  },
  et: {
    store: 'Rakendusepoe asendaja',
    note: 'Poe proovikonto. Raha ei liigu.',
    buy: 'Kinnita ost',
    defer: 'Küsi vanemalt luba',
    cancel: 'Loobu',
  },
  ru: {
    store: 'Имитация магазина приложений',
    note: 'Тестовый аккаунт магазина. Деньги не списываются.',
    buy: 'Подтвердить покупку',
    defer: 'Попросить разрешения у родителя',
    cancel: 'Отмена',
  },
};

const STYLE = `
  body { margin: 0; height: 100vh; display: grid; align-items: end; background: #0007; font: 16px system-ui; }
  form { box-sizing: border-box; width: min(100%, 460px); margin: 0 auto; padding: 24px 20px; display: grid; gap: 10px;
    background: #f4f4f7; color: #16161a; border-radius: 18px 18px 0 0; }
  h1, p { margin: 0; } h1 { font-size: 19px; } small { color: #55555e; }
  p { display: flex; justify-content: space-between; gap: 16px; padding: 16px; background: #fff; border-radius: 12px; }
  b { white-space: nowrap; }
  button { min-height: 48px; border: 0; border-radius: 12px; background: none; color: #0a58ca; font: inherit; cursor: pointer; }
  button[value=buy] { background: #0a58ca; color: #fff; font-weight: 600; }`;

const orderSchema = z.object({
  productId: z.string().max(150),
  appAccountToken: z.guid(),
  title: z.string(),
  price: z.string(),
  locale: z.enum(locales),
});

/** A cookie plays the phone, so that each browser hears only of its own unfinished purchases. */
function deviceOf(c: Context): string {
  const device = getCookie(c, 'store_device') ?? randomUUID();
  setCookie(c, 'store_device', device, { path: '/sandbox', sameSite: 'Strict', maxAge: 365 * 24 * 3600 });
  return device;
}

/** What StoreKit is to a phone, for the web app: the purchase sheet and the queue of unfinished purchases. */
export function sheetRoutes(ledger: Ledger): Hono {
  return new Hono()
    .get('/sheet', (c) => {
      const order = orderSchema.safeParse(c.req.query()).data;
      if (!order) return c.text('This is not an order.', 400);
      const words = WORDS[order.locale];
      return c.html(
        html`<!doctype html>
          <html lang="${order.locale}">
            <meta name="viewport" content="width=device-width" />
            <title>${words.store}</title>
            <style>
              ${raw(STYLE)}
            </style>
            <form method="post">
              <h1>${words.store}</h1>
              <p>${order.title} <b>${order.price}</b></p>
              <small>${words.note}</small>
              ${choices.map((choice) => html`<button name="choice" value="${choice}">${words[choice]}</button>`)}
            </form>
          </html>`,
      );
    })
    .post('/sheet', async (c) => {
      const order = orderSchema.safeParse(c.req.query()).data;
      const choice = z.enum(choices).safeParse((await c.req.parseBody()).choice).data;
      if (!order || !choice) return c.text('This is not an order.', 400);
      const { productId, appAccountToken, title } = order;
      if (choice !== 'cancel') {
        const needsApproval = choice === 'defer';
        await ledger.buy({ productId, appAccountToken, title, needsApproval, device: deviceOf(c) });
      }
      return c.html(`<script>parent.postMessage('${choice}', '*')</script>`);
    })
    .get('/unfinished', async (c) => {
      const device = deviceOf(c);
      const own = ledger.transactions.filter((known) => known.device === device && !known.needsApproval);
      return c.json(
        await Promise.all(
          own.map(async (known) => ({ id: known.transactionId, receipt: await ledger.receiptOf(known) })),
        ),
      );
    })
    .delete('/unfinished/:id', (c) => {
      const id = c.req.param('id');
      if (!ledger.transactions.some(({ transactionId }) => transactionId === id)) return c.notFound();
      ledger.finish(id);
      return c.body(null, 204);
    });
}
