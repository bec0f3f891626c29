import type { Home } from '@bookstore/domain/api/home';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { keepAsSplash } from '@/platform/splash';

/** Time for the shelves and hearts that follow the first frame. */
const SETTLE_MS = 300;
const WEEK_MS = 7 * 24 * 3_600_000;

/** Keeps Home's look for the next start, until one of its offers ends. */
export function useAsSplash(home: Home | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!home) return;
      const ends = home.offers.map(({ endsAt }) => Date.parse(endsAt));
      const timer = setTimeout(keepAsSplash, SETTLE_MS, Math.min(Date.now() + WEEK_MS, ...ends));
      return () => clearTimeout(timer);
    }, [home]),
  );
}
