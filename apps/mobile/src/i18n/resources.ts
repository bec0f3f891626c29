import type { Locale } from '@bookstore/domain/locales';

import { accountStrings } from '@/features/account/strings';
import { alertsStrings } from '@/features/alerts/strings';
import { billingStrings } from '@/features/billing/strings';
import { bookStrings } from '@/features/book/strings';
import { cartStrings } from '@/features/cart/strings';
import { checkoutStrings } from '@/features/checkout/strings';
import { discoverStrings } from '@/features/discover/strings';
import { feedbackStrings } from '@/features/feedback/strings';
import { homeStrings } from '@/features/home/strings';
import { libraryStrings } from '@/features/library/strings';
import { newsStrings } from '@/features/news/strings';
import { offersStrings } from '@/features/offers/strings';
import { ordersStrings } from '@/features/orders/strings';
import { readerStrings } from '@/features/reader/strings';
import { recommendStrings } from '@/features/recommend/strings';
import { reviewsStrings } from '@/features/reviews/strings';
import { saleStrings } from '@/features/sale/strings';
import { scanStrings } from '@/features/scan/strings';
import { searchStrings } from '@/features/search/strings';
import { shakeStrings } from '@/features/shake/strings';
import { storesStrings } from '@/features/stores/strings';
import { wishlistStrings } from '@/features/wishlist/strings';

import { errorStrings } from './errors';
import { sharedStrings } from './strings';

const groups = {
  account: accountStrings,
  alerts: alertsStrings,
  billing: billingStrings,
  book: bookStrings,
  cart: cartStrings,
  checkout: checkoutStrings,
  discover: discoverStrings,
  feedback: feedbackStrings,
  home: homeStrings,
  library: libraryStrings,
  news: newsStrings,
  offers: offersStrings,
  orders: ordersStrings,
  reader: readerStrings,
  recommend: recommendStrings,
  reviews: reviewsStrings,
  sale: saleStrings,
  scan: scanStrings,
  search: searchStrings,
  shake: shakeStrings,
  stores: storesStrings,
  wishlist: wishlistStrings,
  errors: errorStrings,
};

export type English = typeof sharedStrings.en & {
  [Name in keyof typeof groups]: (typeof groups)[Name]['en'];
};

/** The shared words, and each feature's under its name. */
export function stringsIn(locale: Locale): object {
  const named = Object.entries(groups).map(([name, strings]) => [name, strings[locale]] as const);
  return { ...sharedStrings[locale], ...Object.fromEntries(named) };
}
