import { API_PATH } from '@bookstore/domain/hosting';

import type { TestShop } from '../support/test-shop';

/** A server's metrics by series, as in `name{label="value"}`. */
export async function scrape(origin: string, token: string | undefined): Promise<Record<string, number>> {
  const response = await fetch(`${origin}${API_PATH}/metrics`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const samples = (await response.text()).matchAll(/^(\w.*) (\S+)$/gm);
  return Object.fromEntries([...samples].map(([, series, value]) => [series, Number(value)]));
}

/** The queues that hold anything, and the money that is still owed. */
export function waitingWork(metrics: Record<string, number>): [series: string, value: number][] {
  return Object.entries(metrics).filter(
    ([series, value]) => /^bookstore_(queue_rows|unrefunded_cents)/.test(series) && value > 0,
  );
}

/** Lets the rest before each retry pass. */
export async function hurryRetries(shop: TestShop): Promise<void> {
  for (const table of ['refunds', 'mail_outbox', 'pushes', 'open_play_tokens']) {
    await shop.sql(`update shop.${table} set due_at = now() where due_at > now()`);
  }
}
