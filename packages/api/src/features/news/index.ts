import { type Article, getArticle, listNews } from '@bookstore/domain/api/news';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';
import { newsCards, toNewsPage } from './feed';

export const news: Feature = {
  routes: [
    route(listNews, async ({ db, query }) =>
      toNewsPage(await valueOf(db, newsCards(query.limit, query.cursor)), query.limit),
    ),

    route(getArticle, async ({ db, params }) => {
      const article = await valueOf(db, sql<Article | null>`shop.article(${params.id})`);
      if (!article) throw new Refusal('not_found');
      return article;
    }),
  ],
};
