import { randomBytes } from 'node:crypto';

import { Hono } from 'hono';

import type { StandIn, StandInContext } from '../stand-in';
import { API_KEY, checkoutApi, THEME_ID } from './checkout-api';
import { hostedPage } from './hosted-page';
import { Ledger, type Payment } from './ledger';
import { MERCHANT_ACCOUNT, Webhooks } from './webhooks';

export interface AdyenStandIn extends StandIn {
  ledger: Ledger;
  webhooks: Webhooks;
  /** One attempt to pay, even on a page that has closed, as a slow bank's can be. Gives its reference. */
  pay: (paymentUrl: string, outcome?: 'approved' | 'refused') => string;
}

export async function startAdyen(context: StandInContext): Promise<AdyenStandIn> {
  const hmacKey = await context.saved('hmac-key', () => randomBytes(32).toString('hex'));
  const webhooks = new Webhooks(context, hmacKey.value);
  const ledger = new Ledger(context.folder, webhooks);

  const routes = new Hono()
    .route('/v72', checkoutApi(context, ledger))
    .route('/pay', hostedPage(ledger))
    // Not Adyen's: the demo shop tells of its past payments here, so that they can be refunded.
    .post('/past-payments', async (c) => {
      for (const payment of await c.req.json<Payment[]>()) ledger.payments.set(payment.pspReference, payment);
      return c.body(null, 204);
    });

  return {
    settings: {
      ADYEN_URL: `${context.url}/v72`,
      ADYEN_API_KEY: API_KEY,
      ADYEN_MERCHANT_ACCOUNT: MERCHANT_ACCOUNT,
      ADYEN_HMAC_KEY: hmacKey.value,
      ADYEN_THEME_ID: THEME_ID,
    },
    routes,
    ledger,
    webhooks,
    pay(paymentUrl, outcome = 'approved') {
      const session = ledger.sessions.get(paymentUrl.split('/').at(-1) ?? '');
      if (!session) throw new Error(`There is no payment page at ${paymentUrl}.`);
      return ledger.charge(session, outcome === 'approved');
    },
    close: () => webhooks.close(),
  };
}
