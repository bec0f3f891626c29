import { placeholder } from '@/navigation/placeholder';
import { route } from '@/navigation/route';

export const wishlistRoutes = {
  Wishlist: route(placeholder('Wishlist'), { path: 'wishlist' }),
};
