import type { BookDetails } from '@bookstore/domain/api/catalogue';
import { inLocale } from '@bookstore/domain/locales';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ReviewsSection } from '@/features/reviews/ReviewsSection';
import { OnTheShelf } from '@/features/stores/OnTheShelf';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Quote } from '@/ui/Quote';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useIsDrawn } from '@/ui/use-is-drawn';

import { BookFacts } from './BookFacts';
import { BookShelf } from './BookShelf';
import { furtherEditions } from './editions';

/** A description up to this long is shown whole. */
const SHORT_DESCRIPTION = 480;

function Description({ text }: { text: string }): ReactNode {
  const { t } = useI18n();
  const [isOpen, setOpen] = useState(text.length <= SHORT_DESCRIPTION);
  return (
    <View>
      <Text selectable preset="prose" numberOfLines={isOpen ? undefined : 7}>
        {text}
      </Text>
      {!isOpen && <Button label={t('book.readMore')} variant="quiet" compact onPress={() => setOpen(true)} />}
    </View>
  );
}

function Further({ book }: { book: BookDetails }): ReactNode {
  const { t, locale, date } = useI18n();
  const editions = furtherEditions(book);
  return (
    <>
      <BookFacts book={book} />
      {book.articles.length > 0 && (
        <Section title={t('book.articles')}>
          <Card rows>
            {book.articles.map(({ id, kind, title, publishedAt }) => (
              <ListRow
                key={id}
                icon={Newspaper}
                title={inLocale(title, locale)}
                detail={`${t(`news.kinds.${kind}`)} · ${date(publishedAt)}`}
                to={['Article', { id }]}
              />
            ))}
          </Card>
        </Section>
      )}
      <ReviewsSection book={book} />
      {editions.length > 0 && (
        <Section title={t('book.editions')}>
          <BookShelf books={editions} />
        </Section>
      )}
      {book.alsoBought.length > 0 && (
        <Section title={t('book.alsoBought')}>
          <BookShelf books={book.alsoBought} />
        </Section>
      )}
    </>
  );
}

export function BookAbout({ book }: { book: BookDetails }): ReactNode {
  // What starts below the fold is drawn a moment later, so that the screen opens sooner.
  const isDrawn = useIsDrawn();
  return (
    <Column gap="xxl">
      <Column gap="xl">
        {book.shelves.length > 0 && <OnTheShelf book={book} />}
        {!!book.description && <Description text={book.description} />}
        {book.quotes.map((quote) => (
          <Quote key={quote}>
            <Text selectable preset="quote">
              {quote}
            </Text>
          </Quote>
        ))}
      </Column>
      {isDrawn && <Further book={book} />}
    </Column>
  );
}
