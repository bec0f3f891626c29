import { useEffect, useState } from 'react';

/** Gives the focus back to what opened a dialog. The library's own note of it misses one whose field takes the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );
}
