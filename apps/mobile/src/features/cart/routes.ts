import { route } from '@/navigation/route';

import { CartScreen } from './CartScreen';

export const cartRoutes = {
  Cart: route(() => CartScreen, { path: 'cart', fullScreen: true, noShake: true }),
};
