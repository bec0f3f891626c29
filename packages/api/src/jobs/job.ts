import type { Shop } from '../shop';

/** In the order they get their turn. */
export const priorities = ['money', 'service', 'marketing', 'upkeep'] as const;

export interface Job {
  name: string;
  priority: (typeof priorities)[number];
  /**
   * Makes the job periodic: one host runs it, this long after it last finished. Without it the job is a
   * queue, which every host works at each wake by claiming due rows with `for update skip locked`.
   */
  everySeconds?: number;
  /** Does one bounded piece of work, safe to repeat, and says whether more is waiting. */
  step(shop: Shop): Promise<'more' | 'done'>;
}
