import type { Feature } from '../../feature';

export const wishlist: Feature = { routes: [] };
