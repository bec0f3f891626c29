import { useMemo } from 'react';

import type { OpenBook } from '@/features/library/open-book';

import { latestFirst, usePositions } from './sync/positions';

/** A sample's page reports progress through the sample, and what is saved is progress through the book. */
export function inWholeBook({ sampleShare }: OpenBook, { progress }: { progress: number }): number {
  return progress * (sampleShare ?? 1);
}

/** How far each book has been read, from 0 to 1, and when, on whichever device read it last. */
export function useReadingProgress(): Record<string, { progress: number; readAt: string }> {
  const positions = usePositions();
  return useMemo(() => {
    const latestLast = [...positions].sort(latestFirst).reverse();
    return Object.fromEntries(
      latestLast.map(({ bookId, progress, updatedAt }) => [
        bookId,
        { progress, readAt: new Date(updatedAt).toISOString() },
      ]),
    );
  }, [positions]);
}
