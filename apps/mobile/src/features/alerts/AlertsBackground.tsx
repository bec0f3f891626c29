import type { ReactNode } from 'react';

export function AlertsBackground(): ReactNode {
  return null;
}
