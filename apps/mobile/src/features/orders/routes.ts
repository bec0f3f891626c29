import { route } from '@/navigation/route';

import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export const ordersRoutes = {
  Orders: route(() => OrdersScreen, { path: 'orders', signIn: true }),
  Order: route(() => OrderScreen, { path: 'orders/:id', signIn: true }),
};
