import type { ReactNode } from 'react';

export function LibraryBackground(): ReactNode {
  return null;
}
