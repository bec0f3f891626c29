import type { Book, BookDetails } from '@bookstore/domain/api/catalogue';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { useOwnedBook } from '@/features/library/queries';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { Button } from '@/ui/Button';

import { BuyBar } from './BuyBar';

export function EbookActions({ book, details }: { book: Book; details?: BookDetails }): ReactNode {
  const { t } = useI18n();
  const bookId = book.id;
  if (useOwnedBook(bookId)) {
    return <Button label={t('library.read')} icon={BookOpen} onPress={() => open('Reader', { bookId })} />;
  }
  return (
    <BuyBar book={book} offer={details?.ebook}>
      {details?.ebook?.hasSample && (
        <Button
          label={t('billing.sample')}
          variant="secondary"
          grow
          onPress={() => open('Reader', { bookId, sample: true })}
        />
      )}
    </BuyBar>
  );
}
