import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from 'vitest';

import { addOwner, type Belongings } from '../access/owner';
import { editorOf } from '../alerts/wisher';
import { copies, tillOf } from '../checkout/support';
import { nextIsbn } from '../support/books';
import type { TestShop } from '../support/test-shop';

/** Nothing here ends before 2999, so that it reads the same on any later day. */
const BACK_OFFICE = `
  delete from shop.price_tiers;
  insert into shop.price_tiers values (499, 'ebook_499');
  insert into shop.articles (title, body_md) values ('{"et": "Uudis", "ru": "Новость"}', '{"et": "**Tere!**"}');
  insert into shop.lists (title) values ('{"en": "Classics"}');
  insert into shop.offers (title, percent_off, ends_at) values ('{"en": "Winter"}', 20, '2999-01-01');
  insert into shop.article_books select articles.id, books.id from shop.articles, shop.books where not hidden;
  insert into shop.list_books select lists.id, books.id from shop.lists, shop.books where not hidden;
  insert into shop.offer_books select offers.id, books.id from shop.offers, shop.books where not hidden;
  insert into shop.reviews (book_id, author_key, author_name, stars, text, status)
  select id, gen_random_uuid(), 'Jaan', 5, 'Soe ja naljakas lugu 🇪🇪', 'published' from shop.books where not hidden;`;

/** What only a vendor's service, a large shop or a job stopped midway leaves behind. */
const LEFT_BY_JOBS = `
  insert into shop.klevu_passes (kind, finished_at) values ('feed', now()) on conflict do nothing;
  insert into shop.klevu_records select id, gen_random_uuid(), '1000' from shop.books limit 1 on conflict do nothing;
  insert into shop.outside_books values ('9795000000018', null, '2999-01-01');
  insert into shop.open_play_tokens (token) values ('a purchase that is not consumed yet');
  insert into shop.import_hidings select id, (select kind from shop.imports limit 1) from shop.books where hidden;
  insert into shop.neighbour_progress default values on conflict do nothing;
  insert into shop.work_fan_counts select work_id, count(*) from shop.work_fans group by work_id on conflict do nothing;
  insert into shop.work_neighbours
  select gen_random_uuid(), array[work_id], '{0.5}', array[id] from shop.books where not hidden limit 1;`;

/** Uses an empty shop until every table has a row. */
export async function useEverything(shop: TestShop): Promise<Belongings> {
  const catalogue = join(shop.folder, 'books.csv');
  const isbn = nextIsbn();
  for (const price of ['14.95', '15.95']) {
    writeFileSync(
      catalogue,
      `isbn,title,authors,language,price,stock\n${isbn},Kevade,Oskar Luts,et,${price},7`,
    );
    expect(await shop.bookstore('import', catalogue)).toMatchObject({ code: 0 });
  }
  await shop.addBook({ hidden: true });
  await shop.sql(BACK_OFFICE);

  const belongings = await addOwner(shop);
  const { book, owner } = belongings;
  await shop.sql('insert into shop.store_stock select $1, id, 2 from shop.stores limit 1', [book.id]);
  const { setStock } = editorOf(shop);
  await setStock(book, 3);
  await shop.runJobs('count-bestsellers', 'learn-neighbours');
  // An alert that is still to be raised, and a receipt still to be mailed.
  await setStock(book, 50);
  await (await tillOf(shop)).buy(owner, [copies(book)]);
  await shop.sql('insert into shop.billing_testers values ($1)', [owner.id]);
  await shop.sql(LEFT_BY_JOBS);
  return belongings;
}
