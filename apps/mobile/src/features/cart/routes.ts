import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const cartRoutes = {
  Cart: route(placeholder('Cart'), { path: 'cart' }),
};
