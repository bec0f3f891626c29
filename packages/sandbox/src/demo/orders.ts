import type { Demo } from './demo';

export function seedOrders(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
