import type { Book } from '@bookstore/domain/api/catalogue';
import { lookUpIsbn, type OutsideBook } from '@bookstore/domain/api/scan';
import { useEffect, type ReactNode } from 'react';

import { useApiQuery } from '@/api/queries';
import { BookRow } from '@/features/book/BookRow';
import { useI18n } from '@/i18n/use-i18n';
import { open, replace } from '@/navigation/navigate';
import type { ScreenProps } from '@/navigation/route';
import { Badge } from '@/ui/Badge';
import { BookCover } from '@/ui/BookCover';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { QueryView } from '@/ui/QueryView';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const COVER_WIDTH = 140;

function NotSoldHere({ outside, editions }: { outside: OutsideBook; editions: Book[] }): ReactNode {
  const { t } = useI18n();
  const { isbn, title, authors, year } = outside;
  const q = authors[0] ?? title;
  return (
    <>
      <Column gap="lg" align="center">
        <BookCover book={outside} width={COVER_WIDTH} />
        <Column gap="xs" align="center">
          <Text preset="title" heading={1} align="center">
            {title}
          </Text>
          {authors.length > 0 && <Text align="center">{authors.join(', ')}</Text>}
          <Text preset="caption" color="muted" align="center">
            {[year, t('scan.isbnNumber', { isbn })].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Badge tone="warning" label={t('scan.notSold')} />
        <Text preset="caption" color="muted" align="center">
          {t('scan.source')}
        </Text>
      </Column>
      {editions.length > 0 ? (
        <Section title={t('scan.ourEditions')}>
          <Column>
            {editions.map((book) => (
              <BookRow key={book.id} book={book} />
            ))}
          </Column>
        </Section>
      ) : (
        <Button
          variant="secondary"
          label={t('scan.searchFor', { q })}
          onPress={() => open('Search', { q })}
        />
      )}
    </>
  );
}

/** A book known only by its ISBN. One that we turn out to sell gives way to its own page. */
export function IsbnScreen({ params }: ScreenProps<{ isbn: string }>): ReactNode {
  const { t } = useI18n();
  const query = useApiQuery(lookUpIsbn, { params: { code: params.isbn } });
  const id = query.data && 'book' in query.data ? query.data.book.id : undefined;
  const outside = query.data && 'outside' in query.data ? query.data.outside : undefined;

  useEffect(() => {
    if (id) replace('Book', { id });
  }, [id]);

  return (
    <Screen
      pageTitle={outside?.title}
      footer={outside && <Button label={t('cart.add')} disabled onPress={() => undefined} />}
    >
      <QueryView query={query}>{(found) => 'outside' in found && <NotSoldHere {...found} />}</QueryView>
    </Screen>
  );
}
