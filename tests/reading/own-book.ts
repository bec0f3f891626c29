import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { attachEpub } from '@bookstore/staff/ebooks/attach';
import { grantBook } from '@bookstore/staff/ebooks/customers';

import type { BookRow } from '../support/books';
import { corpusPath } from '../support/corpus';
import type { Customer, TestShop } from '../support/test-shop';

/** Adds an e-book to the shop, attaches the file to it and gives it to the customer. */
export async function ownBook(
  shop: TestShop,
  customer: Customer,
  title: string,
  path: string,
): Promise<BookRow> {
  const book = await shop.addBook({ format: 'ebook', title });
  await attachEpub(shop.api, book.isbn, path);
  await grantBook(shop.db, book.isbn, customer.email);
  return book;
}

export function corpusEpubs(): { name: string; path: string }[] {
  const folder = corpusPath('epub');
  return readdirSync(folder)
    .filter((file) => file.endsWith('.epub'))
    .map((file) => ({ name: file.replace(/\.epub$/, ''), path: join(folder, file) }));
}
