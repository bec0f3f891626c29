import { useEffect, useState } from 'react';

import type { FocusLoan } from './focus-return';

function giveBack(owner: HTMLElement | null): void {
  if (document.activeElement === document.body) owner?.focus({ preventScroll: true });
}

/** Gives the focus back to what opened a dialog. The library's own note of it misses one whose field takes the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => giveBack(opener), [opener]);
}

/** Lends the focus once, and only if a keyboard is in use. A field shows its focus to a finger too. */
export function offerFocus(): FocusLoan | undefined {
  const owner = document.querySelector<HTMLElement>(':focus-visible:not(input, textarea)');
  if (!owner) return undefined;
  let isLent = false;
  return (id) => {
    if (isLent) return undefined;
    isLent = true;
    document.getElementById(id)?.focus();
    return () => giveBack(owner);
  };
}
