import { accountRoutes } from '@/features/account/routes';
import { alertsRoutes } from '@/features/alerts/routes';
import { bookRoutes } from '@/features/book/routes';
import { cartRoutes } from '@/features/cart/routes';
import { checkoutRoutes } from '@/features/checkout/routes';
import { discoverRoutes } from '@/features/discover/routes';
import { feedbackRoutes } from '@/features/feedback/routes';
import { homeRoutes } from '@/features/home/routes';
import { libraryRoutes } from '@/features/library/routes';
import { newsRoutes } from '@/features/news/routes';
import { offersRoutes } from '@/features/offers/routes';
import { ordersRoutes } from '@/features/orders/routes';
import { readerRoutes } from '@/features/reader/routes';
import { recommendRoutes } from '@/features/recommend/routes';
import { reviewsRoutes } from '@/features/reviews/routes';
import { saleRoutes } from '@/features/sale/routes';
import { scanRoutes } from '@/features/scan/routes';
import { searchRoutes } from '@/features/search/routes';
import { shakeRoutes } from '@/features/shake/routes';
import { storesRoutes } from '@/features/stores/routes';
import { wishlistRoutes } from '@/features/wishlist/routes';

import { NotFoundScreen } from './NotFoundScreen';
import { route, type Route } from './route';

export const routes = {
  ...accountRoutes,
  ...alertsRoutes,
  ...bookRoutes,
  ...cartRoutes,
  ...checkoutRoutes,
  ...discoverRoutes,
  ...feedbackRoutes,
  ...homeRoutes,
  ...libraryRoutes,
  ...newsRoutes,
  ...offersRoutes,
  ...ordersRoutes,
  ...readerRoutes,
  ...recommendRoutes,
  ...reviewsRoutes,
  ...saleRoutes,
  ...scanRoutes,
  ...searchRoutes,
  ...shakeRoutes,
  ...storesRoutes,
  ...wishlistRoutes,
  NotFound: route(() => NotFoundScreen, { path: 'not-found' }),
};

type Routes = typeof routes;

declare global {
  /** Each screen's params, by name. It is global so that a screen can open another without importing it. */
  type ScreenParams = { [Name in keyof Routes]: Routes[Name] extends Route<infer Params> ? Params : never };
}
