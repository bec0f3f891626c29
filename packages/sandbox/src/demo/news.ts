import { articles } from './articles';
import { booksTitled, daysFromNow, type Demo, insertRows, linkBooks } from './demo';

const DAYS_BETWEEN_ARTICLES = 2.5;

export async function seedNews(demo: Demo): Promise<void> {
  for (const [index, { body, books, ...article }] of articles.entries()) {
    const id = demo.random.uuid4();
    const published_at = daysFromNow(-0.5 - index * DAYS_BETWEEN_ARTICLES);
    await insertRows(demo.db, 'shop.articles', [{ id, ...article, body_md: body, published_at }]);
    await linkBooks(demo.db, 'article', id, booksTitled(demo, books));
  }
}
