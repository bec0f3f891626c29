import { createContext, use } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, maxWidth } from '@/theme/tokens';

/** How wide the current screen's content may grow. */
export const ColumnLimit = createContext<number>(maxWidth.readable);

/** The width inside the screen's margins, and the empty space at each side of its column. */
export function useColumn(): { width: number; side: number } {
  const { left, right } = useSafeAreaInsets();
  const available = useSafeAreaFrame().width - left - right;
  const column = Math.min(available, use(ColumnLimit));
  return { width: column - 2 * GUTTER, side: (available - column) / 2 };
}
