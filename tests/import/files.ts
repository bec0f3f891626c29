import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { importFile } from '@bookstore/staff/catalogue/import';

import type { TestShop } from '../support/test-shop';

export function catalogueOf(shop: TestShop) {
  function file(...lines: string[]): string {
    const path = join(shop.folder, `${randomUUID()}.csv`);
    writeFileSync(path, lines.join('\n'));
    return path;
  }

  return {
    file,
    load: (lines: string[], options?: Parameters<typeof importFile>[2]) =>
      importFile(shop.db, file(...lines), options),
    book: (isbn: string) =>
      shop.db.selectFrom('books').selectAll().where('isbn', '=', isbn).executeTakeFirst(),
    /** Changes whenever a row of the catalogue is written, even with the values that it had. */
    async fingerprint(): Promise<unknown> {
      const tables = ['books', 'price_periods', 'store_stock', 'search_rows'];
      const rows = tables
        .map((table) => `select xmin::text || t::text from shop.${table} t`)
        .join(' union all ');
      return shop.sql(`select md5(string_agg(row, '' order by row)) from (${rows}) written (row)`);
    },
  };
}
