import type { ReactNode } from 'react';

export function AccountBackground(): ReactNode {
  return null;
}
