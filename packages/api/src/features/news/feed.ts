import { id, instant, type Page } from '@bookstore/domain/api/fields';
import type { NewsCard } from '@bookstore/domain/api/news';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import { readCursor, toPage } from '../../http/cursor';

const positionSchema = z.tuple([instant, id]);

export function newsCards(limit: number, cursor?: string): RawBuilder<NewsCard[]> {
  const [time, articleId] = readCursor(cursor, positionSchema) ?? [null, null];
  return sql`shop.news_cards(${time}, ${articleId}, ${limit + 1})`;
}

export function toNewsPage(cards: NewsCard[], limit: number): Page<NewsCard> {
  return toPage(cards, limit, (last) => [last.publishedAt, last.id]);
}
