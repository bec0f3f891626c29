import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const ordersRoutes = {
  Orders: route(placeholder('Orders'), { path: 'orders', signIn: true }),
  Order: route(placeholder<{ id: string }>('Order'), { path: 'orders/:id', signIn: true }),
};
