import type { OwnedBook } from '@bookstore/domain/api/library';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { RestoreButton } from '@/features/billing/RestoreButton';
import { BookRowsSkeleton } from '@/features/book/BookRow';
import { useReadingProgress } from '@/features/reader/progress';
import { useWarmReader } from '@/features/reader/warm-up';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { toast, toastError } from '@/ui/toast';

import { download, removeCopy } from './downloads';
import { LibraryRow } from './LibraryRow';
import { useLibrary } from './queries';
import { sortShelf } from './sort';

function BookMenu({ book, onClose }: { book: OwnedBook; onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };
  const remove = (): void => {
    const undo = (): void => void download('book', book.id);
    removeCopy('book', book.id).then(() => toast(t('library.removed'), { undo }), toastError);
  };
  return (
    <Sheet open title={book.title} onClose={onClose}>
      <Column>
        <ListRow
          icon={BookOpen}
          title={t('library.read')}
          onPress={closing(() => open('Reader', { bookId: book.id }))}
        />
        <ListRow
          icon={Info}
          title={t('library.aboutBook')}
          onPress={closing(() => open('Book', { id: book.id }))}
        />
        <ListRow
          icon={Trash}
          title={t('library.remove')}
          detail={t('library.removeDetail')}
          trailing={null}
          destructive
          onPress={closing(remove)}
        />
      </Column>
    </Sheet>
  );
}

export function LibraryScreen(): ReactNode {
  const { t } = useI18n();
  const library = useLibrary({ fresh: true });
  const readings = useReadingProgress();
  const [menuBook, setMenuBook] = useState<OwnedBook>();
  useWarmReader(!!library.data?.items.length);

  const skeleton = (
    <Inset>
      <BookRowsSkeleton rows={4} />
    </Inset>
  );
  const empty = (
    <EmptyState
      icon={LibraryBig}
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage')}
      action={{ label: t('library.findBooks'), onPress: () => open('Discover') }}
    />
  );
  return (
    <Screen title={t('library.title')} scroll={false}>
      <QueryView query={library} skeleton={skeleton}>
        {({ items }) => (
          <List
            items={sortShelf(items, readings)}
            keyOf={(book) => book.id}
            renderItem={(book) => (
              <LibraryRow book={book} progress={readings[book.id]?.progress} onMenu={setMenuBook} />
            )}
            empty={empty}
            footer={<RestoreButton />}
            onRefresh={library.refetch}
          />
        )}
      </QueryView>
      {menuBook && <BookMenu book={menuBook} onClose={() => setMenuBook(undefined)} />}
    </Screen>
  );
}
