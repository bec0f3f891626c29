import { useDeferredValue } from 'react';

/** False for a component's first render. What waits for it is rendered in the background, and delays no tap. */
export function useIsDrawn(): boolean {
  return useDeferredValue(true, false);
}
