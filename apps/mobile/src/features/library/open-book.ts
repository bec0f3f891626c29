import { useEffect, useState } from 'react';

import { files } from '@/platform/files';
import type { OpenFile } from '@/platform/files-contract';
import { useStored } from '@/storage/stored';

import { copies, type Copy, type Kind } from './copies';
import { download, removeCopy } from './downloads';

export interface OpenBook extends Pick<Copy, 'title' | 'authors' | 'language' | 'sampleShare'> {
  id: string;
  /** Differs between a sample and its book, and between two versions of a book. */
  fileName: string;
  file: Omit<OpenFile, 'close'>;
}

/**
 * Opens the phone's copy, and downloads one if there is none. A whole book always wins over its sample.
 * `fileName` is known as soon as there is a copy, and `book` once its file is open.
 */
export function useOpenBook(id: string | undefined, wanted: Kind): { book?: OpenBook; fileName?: string } {
  const whole = useStored(copies.book)[id ?? ''];
  const sample = useStored(copies.sample)[id ?? ''];
  const kind = whole ? 'book' : wanted;
  const fileName = (kind === 'book' ? whole : sample)?.fileName;
  const [book, setBook] = useState<OpenBook>();

  useEffect(() => {
    if (!id) return;
    const copy = copies[kind].get()[id];
    if (!copy) return void download(kind, id);

    let isCurrent = true;
    const opening = files.open(copy.fileName).catch(() => null);
    void opening.then((file) => {
      if (!isCurrent) return;
      // The system can take a file away, as when a phone is restored. Forgetting it brings it back.
      if (file) setBook({ ...copy, id, file });
      else void removeCopy(kind, id);
    });
    return () => {
      isCurrent = false;
      setBook(undefined);
      void opening.then((file) => file?.close());
    };
  }, [id, kind, fileName]);

  return { book: book?.fileName === fileName ? book : undefined, fileName };
}
