import type { ReactNode } from 'react';

export function ReaderBackground(): ReactNode {
  return null;
}
