import { setTimeout as sleep } from 'node:timers/promises';

import { cancelOrder } from '@bookstore/domain/api/orders';

import { reads } from '../../bench/api/reads';
import { pick, type Call } from '../../bench/api/scenario';
import { sampleWorld } from '../../bench/api/world';
import { writes } from '../../bench/api/writes';
import { copies, tillOf } from '../checkout/support';
import { createCaller } from '../support/caller';
import type { TestShop } from '../support/test-shop';

const VISITORS = { readers: 4, writers: 2, buyers: 2 };

export interface Traffic {
  /** Turns that were completed, by kind of visitor. */
  turns: Record<string, number>;
  failures: { at: number; message: string }[];
  /** Orders that a card was charged for. */
  chargedOrders: string[];
}

/** Browses, writes, buys, cancels and edits prices through the shop's own port until `until` aborts. */
export async function runTraffic(shop: TestShop, until: AbortSignal): Promise<Traffic> {
  const world = await sampleWorld(shop);
  const till = await tillOf(shop);
  const { adyen } = shop.standIns;
  adyen.webhooks.mode = 'doubled';
  const onSale = await Promise.all(Array.from({ length: 10 }, () => shop.addBook({ stockQty: 100_000 })));

  const traffic: Traffic = { turns: {}, failures: [], chargedOrders: [] };
  const callerFor = (token?: string) =>
    createCaller(shop.apiUrl, shop.databaseUrl, token ? { id: '', token } : undefined);
  const call: Call = (endpoint, input, as) => callerFor(as?.token).call(endpoint, input);

  async function buy(): Promise<void> {
    const customer = callerFor(pick(world.people).token);
    const order = await till.place(customer, [copies(pick(onSale))]);
    const fate = pick(['paid', 'paid', 'cancelled', 'paid twice', 'abandoned']);
    if (fate === 'abandoned') return;
    traffic.chargedOrders.push(order.id);
    adyen.pay(order.paymentUrl);
    if (fate === 'paid twice') adyen.pay(order.paymentUrl);
    if (fate === 'cancelled') await customer.call(cancelOrder, { params: order });
  }

  const reprice = () =>
    shop.sql('update shop.books set price_cents = $2 where id = $1', [
      pick(world.books).id,
      500 + Math.floor(Math.random() * 2000),
    ]);

  async function visit(kind: string, restMs: number, turn: () => Promise<unknown>): Promise<void> {
    while (!until.aborted) {
      try {
        await turn();
        traffic.turns[kind] = (traffic.turns[kind] ?? 0) + 1;
      } catch (error) {
        traffic.failures.push({ at: Date.now(), message: `${kind}: ${(error as Error).message}` });
      }
      await sleep(restMs);
    }
  }

  const crowd = (count: number, start: () => Promise<void>) => Array.from({ length: count }, start);
  await Promise.all([
    ...crowd(VISITORS.readers, () => visit('read', 10, () => pick(reads).play(call, world))),
    ...crowd(VISITORS.writers, () => visit('write', 50, () => pick(writes).play(call, world))),
    ...crowd(VISITORS.buyers, () => visit('buy', 400, buy)),
    visit('reprice', 500, reprice),
  ]);
  return traffic;
}
