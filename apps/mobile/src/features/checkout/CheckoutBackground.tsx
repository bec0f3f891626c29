import type { ReactNode } from 'react';

export function CheckoutBackground(): ReactNode {
  return null;
}
