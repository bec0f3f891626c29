import { deliveryMethods } from '@bookstore/domain/api/delivery';
import { feedbackTopics } from '@bookstore/domain/api/feedback';
import { orderStatuses } from '@bookstore/domain/api/orders';
import { reportReasons, reviewStatuses } from '@bookstore/domain/api/reviews';
import { ageBands, formats, LOW_STOCK_QTY } from '@bookstore/domain/books';
import { appStores } from '@bookstore/domain/ebooks';
import { locales } from '@bookstore/domain/locales';
import { orderNewsKinds } from '@bookstore/domain/order-news';
import { afterAll, expect, test } from 'vitest';

import { startTestShop } from '../support/test-shop';

const shop = await startTestShop();
afterAll(shop.close);
await shop.addBook();

const valuesOf = (type: string) => `enum_range(null::shop.${type})::text[]`;

test.each([
  [valuesOf('age_band'), ageBands],
  [valuesOf('app_store'), appStores],
  [valuesOf('book_format'), formats],
  [valuesOf('delivery_method'), deliveryMethods],
  [valuesOf('feedback_topic'), feedbackTopics],
  [valuesOf('locale'), locales],
  [valuesOf('order_event_kind'), ['created', ...orderNewsKinds]],
  [valuesOf('order_status'), orderStatuses],
  [valuesOf('report_reason'), reportReasons],
  [valuesOf('review_status'), reviewStatuses],
  ['shop.low_stock_qty()', LOW_STOCK_QTY],
])('%s is what the app knows it to be', async (expression, value) => {
  expect(await shop.sql(`select ${expression} as value`)).toEqual([{ value }]);
});

test.each([
  [`update shop.books set quotes = '{null}'`, 'books_quotes_check'],
  [`update shop.books set series_number = 'NaN'`, 'books_series_number_check'],
  [`update shop.books set year = 20270105`, 'books_year_check'],
  [`update shop.books set price_cents = -1`, 'books_price_cents_check'],
  [`update shop.stores set address_line = ' '`, 'stores_address_line_check'],
  [`insert into shop.price_tiers values (123, 'E-book 1.23')`, 'price_tiers_product_id_check'],
  [
    `insert into shop.articles (title, body_md, published_at) values ('{"et": "a"}', '{"et": "b"}', '-infinity')`,
    'articles_published_at_check',
  ],
])('a back office cannot %s', async (statement, constraint) => {
  await expect(shop.sql(statement)).rejects.toMatchObject({ constraint });
});
