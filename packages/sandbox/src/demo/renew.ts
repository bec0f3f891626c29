import { withClient } from '../database/client';
import { renewNews } from './news';
import { renewOffers } from './offers';
import { renewOrders } from './orders';
import { renewHolidays } from './stores';

const HOUR_MS = 3_600_000;

/** Brings what a demo shop has that is dated up to today. What staff have made or changed is untouched. */
export function renewDemo(databaseUrl: string): Promise<void> {
  return withClient(databaseUrl, async (db) => {
    await db.query('begin');
    for (const renew of [renewOffers, renewNews, renewOrders, renewHolidays]) await renew(db);
    await db.query('commit');
  });
}

/** For a shop that is left running. The function it returns stops it. */
export function renewDemoHourly(databaseUrl: string): () => void {
  const timer = setInterval(() => void renewDemo(databaseUrl).catch(console.error), HOUR_MS).unref();
  return () => clearInterval(timer);
}
