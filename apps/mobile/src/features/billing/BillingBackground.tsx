import type { ReactNode } from 'react';

export function BillingBackground(): ReactNode {
  return null;
}
