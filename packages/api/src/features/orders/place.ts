import { type OrderStatus, placeOrder } from '@bookstore/domain/api/orders';
import { paymentReturnPath } from '@bookstore/domain/payment-return';
import type { ProblemCode } from '@bookstore/domain/api/problems';
import { brand } from '@bookstore/domain/brand';
import type { Locale, Localised } from '@bookstore/domain/locales';
import { VendorError } from '@bookstore/vendors/vendor';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../database/database';
import { Refusal } from '../../http/refusal';
import { routeInSteps } from '../../http/route';
import type { Shop } from '../../shop';
import { type PricedCart, toQuote } from '../cart/quote';

interface Placed {
  order: {
    id: string;
    number: number;
    status: OrderStatus;
    totalCents: number;
    expiresAt: string;
    isPayable: boolean;
    paymentUrl: string | null;
  };
  payer: { id: string; email: string | null; locale: Locale };
}

const ADYEN_LOCALES: Localised = { et: 'et-EE', en: 'en-US', ru: 'ru-RU' };

async function holdBooks(db: Database, request: object): Promise<Placed> {
  const result = await valueOf(
    db,
    sql<Placed | { refusal: ProblemCode; quote?: PricedCart }>`shop.place_order(${JSON.stringify(request)})`,
  );
  if ('refusal' in result)
    throw new Refusal(result.refusal, { quote: result.quote && toQuote(result.quote) });
  return result;
}

/** After a failure the order keeps its hold, and the same key finds any session that Adyen did make. */
async function openPaymentPage(shop: Shop, { order, payer }: Placed, returnUrl: string): Promise<string> {
  try {
    const paymentUrl = await shop.vendors.adyen.createSession({
      reference: order.id,
      cents: order.totalCents,
      returnUrl,
      expiresAt: order.expiresAt,
      shopper: { reference: payer.id, email: payer.email, locale: ADYEN_LOCALES[payer.locale] },
    });
    await sql`update shop.orders set payment_url = ${paymentUrl} where id = ${order.id}`.execute(shop.db);
    return paymentUrl;
  } catch (cause) {
    if (!(cause instanceof VendorError)) throw cause;
    shop.log.error('payment_session_failed', cause, { order: order.number });
    throw new Refusal('payment_unavailable', { retryAfterSeconds: 2 });
  }
}

export const placeOrderRoute = routeInSteps(placeOrder, async ({ shop, transact, body }) => {
  const { returnTo, ...request } = body;
  const placed = await transact((db) => holdBooks(db, request));
  const { isPayable, expiresAt, paymentUrl, ...order } = placed.order;
  if (!isPayable) return { ...order, paymentUrl: null };

  const origin = returnTo === 'app' ? `${brand.scheme}://` : `${shop.settings.PUBLIC_URL}/`;
  return {
    ...order,
    paymentUrl: paymentUrl ?? (await openPaymentPage(shop, placed, origin + paymentReturnPath(order.id))),
  };
});
