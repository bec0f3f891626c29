import type pg from 'pg';

import { articles } from './articles';
import { booksTitled, daysFromNow, type Demo, insertRows, linkBooks } from './demo';

const DAYS_BETWEEN_ARTICLES = 2.5;

const dateOf = (index: number): Date => daysFromNow(-0.5 - index * DAYS_BETWEEN_ARTICLES);

export async function seedNews(demo: Demo): Promise<void> {
  for (const [index, { body, books, ...article }] of articles.entries()) {
    const id = demo.random.uuid4();
    const published_at = dateOf(index);
    await insertRows(demo.db, 'shop.articles', [{ id, ...article, body_md: body, published_at }]);
    await linkBooks(demo.db, 'article', id, booksTitled(demo, books));
  }
}

/** Dates the articles around today again, once the next one is overdue. */
export async function renewNews(db: pg.Client): Promise<void> {
  for (const [index, { slug, title }] of articles.entries()) {
    await db.query(
      'update shop.articles set published_at = $3 where slug = $1 and title = $2 and published_at < $4',
      [slug, title, dateOf(index), dateOf(index + 1)],
    );
  }
}
