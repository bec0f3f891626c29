import type { Demo } from './demo';

export function seedReviews(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
