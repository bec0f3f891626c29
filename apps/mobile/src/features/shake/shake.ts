import { z } from 'zod';
import { create } from 'zustand';

import { open } from '@/navigation/navigate';
import { stored } from '@/storage/stored';

export const shakeEnabled = stored({
  scope: 'device',
  key: 'shakeEnabled',
  schema: z.boolean(),
  initial: true,
});

const newSeed = (): string => Math.random().toString(36).slice(2);

export const useShakeSeed = create<string>(newSeed);

/** What a shake does, and the button that stands in for one. */
export function showNewDeals(): void {
  useShakeSeed.setState(newSeed(), true);
  open('Shake');
}
