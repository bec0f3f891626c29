import type { Book } from '@bookstore/domain/api/catalogue';
import {
  type BookList,
  getDiscover,
  getList,
  listBestsellers,
  listGenre,
  listNewReleases,
  MOST_BOOKS_IN_LIST,
} from '@bookstore/domain/api/lists';
import { type RawBuilder, sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';
import type { Job } from '../../jobs/job';
import { placeAfter, type ShelfPage, toBookPage } from '../catalogue/shelf';

function bestsellers(languages: string[] | undefined, most: number): RawBuilder<Book[]> {
  return sql`shop.bestselling(${languages ?? null}, ${most})`;
}

const countBestsellers: Job = {
  name: 'count-bestsellers',
  priority: 'upkeep',
  everySeconds: 60,
  async step({ db }) {
    await valueOf(db, sql`shop.count_bestsellers()`);
    return 'done';
  },
};

export const lists: Feature = {
  routes: [
    route(getDiscover, ({ db, query }) =>
      db
        .selectNoFrom([
          sql<BookList[]>`shop.list_grid()`.as('lists'),
          bestsellers(query.languages, 10).as('bestsellers'),
        ])
        .executeTakeFirstOrThrow(),
    ),

    route(getList, async ({ db, params }) => {
      const list = await valueOf(
        db,
        sql<BookList | null>`shop.book_list(${params.id}, ${MOST_BOOKS_IN_LIST})`,
      );
      if (!list) throw new Refusal('not_found');
      return list;
    }),

    route(listBestsellers, async ({ db, query }) => ({
      items: await valueOf(db, bestsellers(query.languages, 50)),
    })),

    route(listNewReleases, async ({ db, query: { languages, cursor, limit } }) => {
      const page = sql<ShelfPage>`shop.new_releases_page(${languages ?? null}, ${placeAfter(cursor)}, ${limit})`;
      return toBookPage(await valueOf(db, page));
    }),

    route(listGenre, async ({ db, params, query: { languages, cursor, limit } }) => {
      const page = sql<ShelfPage>`shop.genre_page(${params.genre}, ${languages ?? null}, ${placeAfter(cursor)}, ${limit})`;
      return toBookPage(await valueOf(db, page));
    }),
  ],
  jobs: [countBestsellers],
};
