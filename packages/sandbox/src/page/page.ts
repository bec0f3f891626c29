import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { html } from 'hono/html';
import { secureHeaders } from 'hono/secure-headers';
import { z } from 'zod';

import { LOOPBACK } from '../net/listen';
import { layout } from './layout';
import { offlineCookie } from './offline';
import type { Card, Html, PanelContext } from './panel';
import { alertsPanel } from './panels/alerts';
import { checkoutPanel } from './panels/checkout';
import { discoveryPanel } from './panels/discovery';
import { ebooksPanel } from './panels/ebooks';
import { faultsPanel } from './panels/faults';
import { reviewsPanel } from './panels/reviews';
import { scanPanel } from './panels/scan';
import { script } from './script';

const panels = [
  discoveryPanel,
  scanPanel,
  alertsPanel,
  reviewsPanel,
  checkoutPanel,
  ebooksPanel,
  faultsPanel,
];
const AFTER_THE_CHECKS = 100;
const cards = panels
  .flatMap((panel) => panel.cards)
  .sort((a, b) => (a.check ?? AFTER_THE_CHECKS) - (b.check ?? AFTER_THE_CHECKS));
const actions = new Map(panels.flatMap((panel) => Object.entries(panel.actions ?? {})));

const wording = (error: unknown): string =>
  error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;

async function draw(card: Card, context: PanelContext): Promise<Html> {
  try {
    return await html`${card.render?.(context)}`;
  } catch (error) {
    return html`<p role="alert">${wording(error)}</p>`;
  }
}

/** `/sandbox`: the acceptance checks to try by hand, with the editor's side of each. */
export function sandboxPage(shopUrl: string, context: PanelContext): Hono {
  const page = new Hono().basePath('/sandbox');
  // It acts as staff with no sign-in, so neither another site nor a name that points here may use it.
  page.use(async (c, next) =>
    new URL(c.req.url).hostname === LOOPBACK ? next() : c.redirect(`${shopUrl}/sandbox`),
  );
  page.use(
    csrf(),
    secureHeaders({ strictTransportSecurity: false, contentSecurityPolicy: { scriptSrc: ["'self'"] } }),
  );

  page.get('/', (c) => c.html(layout(cards, offlineCookie(shopUrl))));
  page.get('/script.js', (c) => c.body(script, 200, { 'content-type': 'text/javascript' }));
  page.get('/cards', async (c) =>
    c.json((await Promise.all(cards.map((card) => draw(card, context)))).map(String)),
  );
  page.post('/actions/:name', async (c) => {
    const action = actions.get(c.req.param('name'));
    if (!action) return c.notFound();
    try {
      return c.text(await action(context, Object.fromEntries(new URLSearchParams(await c.req.text()))));
    } catch (error) {
      return c.text(wording(error), 422);
    }
  });
  page.notFound((c) => (c.req.path === '/sandbox/' ? c.redirect('/sandbox') : c.text('Not found', 404)));
  return page;
}
