import type { Book } from '@bookstore/domain/api/catalogue';
import type { SearchHit } from '@bookstore/domain/api/search';
import type { ReactNode } from 'react';

import { BookRow } from '@/features/book/BookRow';
import { useI18n } from '@/i18n/use-i18n';

interface Props {
  hit: SearchHit;
  overline?: string;
  onPress?: (book: Book) => void;
}

export function HitRow({ hit, ...row }: Props): ReactNode {
  const { t } = useI18n();
  const otherFormat = hit.format === 'print' ? 'ebook' : 'print';
  return (
    <BookRow
      {...row}
      book={hit}
      stockSuffix={hit.inBothFormats ? t(`search.alsoAs.${otherFormat}`) : undefined}
    />
  );
}
