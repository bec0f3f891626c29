import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getLibrary } from '@bookstore/domain/api/library';
import { attachEpub } from '@bookstore/staff/ebooks/attach';

import type { BookRow, NewBook } from '../support/books';
import type { Customer, TestShop } from '../support/test-shop';
import { aNovel } from './novel';

/** An e-book with a file attached. */
export async function addEbook(shop: TestShop, details: NewBook = {}, epub?: Uint8Array): Promise<BookRow> {
  const book = await shop.addBook({ format: 'ebook', priceCents: 599, ...details });
  const path = join(shop.folder, `${book.isbn}.epub`);
  writeFileSync(path, epub ?? (await aNovel()));
  await attachEpub(shop.api, book.isbn, path);
  return book;
}

export async function ownedIds(customer: Customer): Promise<string[]> {
  return (await customer.call(getLibrary)).items.map(({ id }) => id);
}
