import { Hono } from 'hono';
import { z } from 'zod';

import { isOpen, type Ledger, newReference } from './ledger';
import { paymentPage } from './page-view';
import { HANG_SECONDS, testCardOf } from './test-cards';

const typed = z.string().catch('');
const cardForm = z.object({ number: typed, expiry: typed, code: typed, holder: typed });

/** The page on which a shopper pays. Like Adyen's, it allows further tries after a refusal. */
export function hostedPage(ledger: Ledger): Hono {
  return new Hono().on(['GET', 'POST'], '/:id', async (c) => {
    const form = c.req.method === 'POST' ? cardForm.parse(await c.req.parseBody()) : null;
    const session = ledger.sessions.get(c.req.param('id'));
    if (!session) return c.text('There is no such payment.', 404);
    c.header('cache-control', 'no-store');
    if (!isOpen(session)) return c.html(paymentPage(session, session.isPaid ? 'paid' : 'closed'));
    if (!form) return c.html(paymentPage(session, 'open'));

    const card = testCardOf(form.number, form.holder);
    const isRefused = card === 'refuses' || (card === 'refusesOnce' && session.refusals === 0);
    ledger.charge(session, !isRefused, card === 'hangs' ? HANG_SECONDS * 1000 : 0);
    if (isRefused) return c.html(paymentPage(session, 'refused', form));
    if (card === 'hangs') return c.html(paymentPage(session, 'waiting'));

    const result = new URLSearchParams({ sessionId: session.id, sessionResult: newReference() });
    return c.redirect(`${session.returnUrl}${session.returnUrl.includes('?') ? '&' : '?'}${result}`, 303);
  });
}
