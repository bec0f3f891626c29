import { downloadBook, downloadSample, getLibrary, type OwnedBook } from '@bookstore/domain/api/library';
import { create } from 'zustand';

import { api } from '@/api/client';
import { hasCode } from '@/api/error';
import { invalidate } from '@/api/queries';
import { files } from '@/platform/files';
import { type DownloadControls, DownloadError } from '@/platform/files-contract';

import { copies, type Copy, keyOf, type Kind, setWanted, wantedBooks } from './copies';

const KEPT_SAMPLES = 10;

export type Transfer =
  { state: 'running'; fraction: number; controller: AbortController } | { state: 'failed'; error: unknown };

export const useTransfers = create<Record<string, Transfer | undefined>>(() => ({}));

export function useTransfer(kind: Kind, bookId: string): Transfer | undefined {
  return useTransfers((transfers) => transfers[keyOf(kind, bookId)]);
}

function stop(key: string): void {
  const transfer = useTransfers.getState()[key];
  if (transfer?.state === 'running') transfer.controller.abort();
  useTransfers.setState({ [key]: undefined });
}

async function fetchCopy(kind: Kind, bookId: string, controls: DownloadControls): Promise<Copy> {
  const key = keyOf(kind, bookId);
  const link = await api(kind === 'book' ? downloadBook : downloadSample, { params: { bookId } });
  const { title, authors, language, md5 } = link;
  const fileName = `${key}.${md5}.epub`;
  await files.download(fileName, link, controls);
  return {
    title,
    authors,
    language,
    md5,
    fileName,
    sampleShare: 'sampleShare' in link ? link.sampleShare : null,
  };
}

async function keep(kind: Kind, bookId: string, copy: Copy): Promise<void> {
  const replaced = copies[kind].get()[bookId];
  copies[kind].update((known) => ({ ...known, [bookId]: copy }));
  if (replaced && replaced.fileName !== copy.fileName) await files.removeStartingWith(replaced.fileName);

  if (kind === 'book') setWanted(bookId, false);
  const spentSamples = kind === 'book' ? [bookId] : Object.keys(copies.sample.get()).slice(0, -KEPT_SAMPLES);
  for (const id of spentSamples) await removeCopy('sample', id);
}

/** Downloads a book or its sample, unless that is under way. The outcome shows in `useTransfer` and `copies`. */
export async function download(kind: Kind, bookId: string): Promise<void> {
  const key = keyOf(kind, bookId);
  if (useTransfers.getState()[key]?.state === 'running') return;
  if (kind === 'book') setWanted(bookId, true);

  const controller = new AbortController();
  const report = (transfer: Transfer | undefined): void => {
    if (!controller.signal.aborted) useTransfers.setState({ [key]: transfer });
  };
  const controls: DownloadControls = {
    signal: controller.signal,
    onProgress: (fraction) => report({ state: 'running', fraction, controller }),
  };
  controls.onProgress(0);

  try {
    const copy = await fetchCopy(kind, bookId, controls).catch((error: unknown) => {
      if (error instanceof DownloadError && error.reason === 'link_refused')
        return fetchCopy(kind, bookId, controls);
      throw error;
    });
    const isStillWanted = !controller.signal.aborted && key === keyOf(kind, bookId);
    await (isStillWanted ? keep(kind, bookId, copy) : files.removeStartingWith(copy.fileName));
    report(undefined);
  } catch (error) {
    report({ state: 'failed', error });
    if (hasCode(error, 'not_owned')) {
      setWanted(bookId, false);
      await invalidate(getLibrary);
    }
  }
}

export function cancelDownload(kind: Kind, bookId: string): void {
  stop(keyOf(kind, bookId));
  if (kind === 'book') setWanted(bookId, false);
}

export function removeCopy(kind: Kind, bookId: string): Promise<void> {
  cancelDownload(kind, bookId);
  copies[kind].update(({ [bookId]: _removed, ...others }) => others);
  return files.removeStartingWith(keyOf(kind, bookId));
}

export function removeAllOf(accountId: string): Promise<void> {
  for (const key of Object.keys(useTransfers.getState())) if (key.startsWith(accountId)) stop(key);
  return files.removeStartingWith(accountId);
}

/** Makes the phone agree with the shop: refunded books go, and wanted books and corrected files come. */
export async function followLibrary(books: OwnedBook[]): Promise<void> {
  const held = copies.book.get();
  const lost = Object.keys(held).filter((bookId) => !books.some(({ id }) => id === bookId));
  const due = books.filter(({ id, file }) => {
    const copy = held[id];
    return file && (copy ? copy.md5 !== file.md5 : wantedBooks.get().includes(id));
  });
  await Promise.all([
    ...lost.map((id) => removeCopy('book', id)),
    ...due.map(({ id }) => download('book', id)),
  ]);
}
