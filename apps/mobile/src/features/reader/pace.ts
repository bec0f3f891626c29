import { z } from 'zod';

import { stored } from '@/storage/stored';

/** In characters a minute. Outside these bounds the reader was skimming, or away. */
const BELIEVABLE = { min: 200, max: 4000 };
const WEIGHT_OF_A_PAGE = 0.15;

const pace = stored({ scope: 'device', key: 'reading.pace', schema: z.number().positive(), initial: 1000 });

export function recordPace(characters: number, milliseconds: number): void {
  const measured = characters / (milliseconds / 60_000);
  if (measured >= BELIEVABLE.min && measured <= BELIEVABLE.max) {
    pace.update((usual) => usual + (measured - usual) * WEIGHT_OF_A_PAGE);
  }
}

export function minutesToRead(characters: number): number {
  return Math.max(1, Math.round(characters / pace.get()));
}
