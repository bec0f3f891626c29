import type { DeliveryOption, Quote } from '@bookstore/domain/api/cart';
import { arrivalWindow, type Transit } from '@bookstore/domain/arrival';

/** A quote as `shop.quote_cart` gives it, with days in transit in place of dates. */
export type PricedCart = Omit<Quote, 'options'> & { options: (Omit<DeliveryOption, 'arrival'> & Transit)[] };

export function toQuote(cart: PricedCart): Quote {
  const now = new Date();
  return {
    ...cart,
    options: cart.options.map(({ minDays, maxDays, ...option }) => ({
      ...option,
      arrival: arrivalWindow(now, { minDays, maxDays }),
    })),
  };
}
