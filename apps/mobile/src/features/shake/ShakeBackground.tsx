import type { ReactNode } from 'react';

export function ShakeBackground(): ReactNode {
  return null;
}
