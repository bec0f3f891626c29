import { listAuthorBooks, listSeriesBooks, searchBooks } from '@bookstore/domain/api/search';

import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { klevuJobs } from './klevu/jobs';
import { worksOf } from './pages';
import { answerSearch } from './search';

export const search: Feature = {
  routes: [
    route(searchBooks, ({ shop, query }) => answerSearch(shop, query)),
    route(listAuthorBooks, ({ db, query }) => worksOf(db, 'author', query)),
    route(listSeriesBooks, ({ db, query }) => worksOf(db, 'series', query)),
  ],
  jobs: klevuJobs,
};
