import { route } from '@/navigation/route';

import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export const ordersRoutes = {
  Orders: route(() => OrdersScreen, { path: 'orders', tab: 'Account', signIn: true }),
  Order: route(() => OrderScreen, { path: 'orders/:id', tab: 'Account', signIn: true }),
};
