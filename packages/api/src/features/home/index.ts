import { getHome, type Home } from '@bookstore/domain/api/home';
import { sql } from 'kysely';

import type { Feature } from '../../feature';
import { route } from '../../http/route';
import type { ShelfPage } from '../catalogue/shelf';
import { newsCards, toNewsPage } from '../news/feed';

const NEW_RELEASES = 8;
const NEWS_CARDS = 4;

export const home: Feature = {
  routes: [
    route(getHome, async ({ db, query }) => {
      const { offers, releases, cards } = await db
        .selectNoFrom([
          sql<Home['offers']>`shop.home_offers()`.as('offers'),
          sql<ShelfPage>`shop.new_releases_page(${query.languages ?? null}, null, ${NEW_RELEASES})`.as(
            'releases',
          ),
          newsCards(NEWS_CARDS).as('cards'),
        ])
        .executeTakeFirstOrThrow();
      return { offers, newReleases: releases.items, news: toNewsPage(cards, NEWS_CARDS) };
    }),
  ],
};
