import { useMemo } from 'react';

import { latestFirst, usePositions } from './sync/positions';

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
