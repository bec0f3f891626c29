import { useState, type ReactNode } from 'react';

import { Arriving } from '@/features/library/Arriving';
import { useOpenBook } from '@/features/library/open-book';
import type { ScreenProps } from '@/navigation/route';

import { Reader } from './Reader';

/** A page shows one file in its life. This changes when that file goes, but not when a waiting page gets it. */
function usePageKey(fileName: string | undefined): number {
  const [page, setPage] = useState({ key: 0, fileName });
  if (page.fileName !== fileName) setPage({ key: page.key + (page.fileName ? 1 : 0), fileName });
  return page.key;
}

/** With no book it is out of sight, warming up for one. */
export function ReaderScreen({ params }: ScreenProps<{ bookId?: string; sample?: boolean }>): ReactNode {
  const { bookId } = params;
  const kind = params.sample ? 'sample' : 'book';
  const { book, fileName } = useOpenBook(bookId, kind);
  const key = usePageKey(fileName);
  return bookId && !fileName ? <Arriving bookId={bookId} kind={kind} /> : <Reader key={key} book={book} />;
}
