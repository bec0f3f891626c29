import type { ReactNode } from 'react';

export function WishlistBackground(): ReactNode {
  return null;
}
