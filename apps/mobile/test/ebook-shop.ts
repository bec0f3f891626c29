import { createHash } from 'node:crypto';

import { downloadBook, getLibrary, type OwnedBook } from '@bookstore/domain/api/library';
import { screen } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { usePurchases } from '@/features/billing/progress';
import { useTransfers } from '@/features/library/downloads';

import type * as FileSystem from './__mocks__/expo-file-system';
import type * as Iap from './__mocks__/expo-iap';
import { anId } from './books';
import { refuse, serve } from './fake-api';
import { renderApp } from './render-app';

export const { disk } = require('expo-file-system') as typeof FileSystem;
export const { store } = require('expo-iap') as typeof Iap;

export const never = () => new Promise<never>(() => undefined);

export function anEbook(n: number, title: string, content = `The text of ${title}`) {
  const bytes = Buffer.from(content);
  const file = { sizeBytes: bytes.length, md5: createHash('md5').update(bytes).digest('hex') };
  const names = { id: anId(n), workId: anId(100 + n), title, authors: ['Oskar Luts'], language: 'et' };
  return { ...names, coverUrl: null, grantedAt: '2027-01-01T10:00:00Z', file, bytes } satisfies OwnedBook & {
    bytes: Buffer;
  };
}

export type Ebook = ReturnType<typeof anEbook>;

function forgetMemory() {
  store.onUpdate.clear();
  store.onError.clear();
  usePurchases.setState({}, true);
  useTransfers.setState({}, true);
  queryClient.clear();
}

/** Serves a library that follows `owned` as it changes, on a phone with an empty disk and store account. */
export function serveLibrary(owned: Ebook[]) {
  disk.reset();
  store.reset();
  forgetMemory();
  const find = (id?: string) => owned.find((book) => book.id === id);
  disk.answer = (url) => find(url.split('/').pop())?.bytes ?? 404;
  serve(getLibrary, () => ({ items: owned }));
  return serve(downloadBook, ({ params }) => {
    const book = find(params.bookId);
    return book ? { ...book, ...book.file, url: `http://127.0.0.1:9/${book.id}` } : refuse('not_owned');
  });
}

/** Kills the app and starts it again. What was in memory is gone; the disk and the store account remain. */
export async function relaunch(path: string, meanwhile = () => {}) {
  screen.unmount();
  forgetMemory();
  meanwhile();
  await renderApp({ path });
}

export const filesOnDisk = () => [...disk.files.values()].map((bytes) => Buffer.from(bytes).toString());
