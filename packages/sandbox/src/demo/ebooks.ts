import type { Demo } from './demo';

export function seedEbooks(_demo: Demo): Promise<void> {
  return Promise.resolve();
}
