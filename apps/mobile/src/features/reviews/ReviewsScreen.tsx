import { listReviews, type RatedBook, type Review } from '@bookstore/domain/api/reviews';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactNode, useState } from 'react';

import { useApiPages } from '@/api/queries';
import { useKnownBook } from '@/features/book/known-book';
import { useI18n } from '@/i18n/use-i18n';
import type { ScreenProps } from '@/navigation/route';
import { EmptyState } from '@/ui/EmptyState';
import { EndlessList } from '@/ui/EndlessList';
import { Column } from '@/ui/layout';
import { RadioChips } from '@/ui/RadioChips';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { OwnReview } from './OwnReview';
import { useIsForMe } from './queries';
import { BEST_FIRST, RatingSummary } from './RatingSummary';
import { ReviewItem } from './ReviewItem';

const keyOf = (review: Review): string => review.id;

interface HeaderProps {
  book: RatedBook;
  stars: number | undefined;
  onFilter: (stars: number | undefined) => void;
}

function Header({ book, stars, onFilter }: HeaderProps): ReactNode {
  const { t } = useI18n();
  const given = BEST_FIRST.filter((count) => book.starCounts[count - 1]);
  return (
    <Column gap="lg">
      <Text preset="title">{book.title}</Text>
      <RatingSummary book={book} />
      <OwnReview book={book} />
      {(given.length > 1 || stars !== undefined) && (
        <RadioChips
          label={t('reviews.title')}
          options={[
            { value: undefined, label: t('common.all') },
            ...given.map((count) => ({ value: count, label: t('common.stars', { count }) })),
          ]}
          value={stars}
          onChange={onFilter}
        />
      )}
    </Column>
  );
}

export function ReviewsScreen({ params }: ScreenProps<{ bookId: string }>): ReactNode {
  const { t } = useI18n();
  const [stars, setStars] = useState<number>();
  const isForMe = useIsForMe();
  const known = useKnownBook(params.bookId, { enabled: false }).data;
  const query = useApiPages(
    listReviews,
    { params, query: { stars } },
    {
      select: (data) => ({
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter(isForMe) })),
      }),
    },
  );
  // The header holds the filter, so it must stay while another filter's reply is awaited, or fails.
  const [book, setBook] = useState<RatedBook | undefined>(known);
  const latest = query.data?.pages[0]?.book;
  if (latest && latest !== book) setBook(latest);

  return (
    <Screen title={t('reviews.title')} scroll={false}>
      <EndlessList
        query={query}
        keyOf={keyOf}
        renderItem={(review) => <ReviewItem review={review} />}
        header={book && <Header book={book} stars={stars} onFilter={setStars} />}
        empty={<EmptyState icon={MessageSquare} title={t('reviews.noneToShow')} />}
      />
    </Screen>
  );
}
