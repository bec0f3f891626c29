import { withClient } from '../database/client';
import { renewNews } from './news';
import { renewOffers } from './offers';

/** Brings the offers and the news of a demo shop that was left alone up to today. Other shops are untouched. */
export function renewDemo(databaseUrl: string): Promise<void> {
  return withClient(databaseUrl, async (db) => {
    await db.query('begin');
    await renewOffers(db);
    await renewNews(db);
    await db.query('commit');
  });
}
