import type { ReactNode } from 'react';

export function ContinueReading(): ReactNode {
  return null;
}
