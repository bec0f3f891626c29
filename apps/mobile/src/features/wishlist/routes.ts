import { route } from '@/navigation/route';

import { GiftListScreen } from './GiftListScreen';
import { WishlistScreen } from './WishlistScreen';

export const wishlistRoutes = {
  Wishlist: route(() => WishlistScreen, { path: 'wishlist' }),
  GiftList: route(() => GiftListScreen, { path: 'gifts/:token' }),
};
