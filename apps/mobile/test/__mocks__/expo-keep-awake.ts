import { useEffect, useId } from 'react';

/** The screen may sleep when this is empty. */
export const wakeLocks = new Set<string>();

export function useKeepAwake(): void {
  const id = useId();
  useEffect(() => {
    wakeLocks.add(id);
    return () => void wakeLocks.delete(id);
  }, [id]);
}
