import type { ReactNode } from 'react';

import { BookGate } from '@/features/library/BookGate';
import type { ScreenProps } from '@/navigation/route';

import { Reader } from './Reader';

export function ReaderScreen({ params }: ScreenProps<{ bookId: string; sample?: boolean }>): ReactNode {
  return (
    <BookGate bookId={params.bookId} sample={params.sample ?? false}>
      {(book) => <Reader book={book} />}
    </BookGate>
  );
}
