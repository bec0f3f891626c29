import type { RatedBook } from '@bookstore/domain/api/reviews';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { space } from '@/theme/tokens';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';

export const BEST_FIRST = [5, 4, 3, 2, 1];

/** The average, and a bar for how many gave each number of stars. */
export function RatingSummary({
  book: { ratingAvg, ratingCount, starCounts },
}: {
  book: RatedBook;
}): ReactNode {
  const { t, number } = useI18n();
  if (ratingAvg === null) return <Text color="muted">{t('reviews.none')}</Text>;

  return (
    <Row gap="xl">
      <Column gap="xs" align="center">
        <Text preset="display" aria-hidden>
          {number(ratingAvg, 1)}
        </Text>
        <Stars value={ratingAvg} />
        <Text preset="caption" color="muted">
          {t('reviews.count', { count: ratingCount })}
        </Text>
      </Column>
      <Column grow>
        {BEST_FIRST.map((stars) => {
          const count = starCounts[stars - 1] ?? 0;
          const label = `${t('common.stars', { count: stars })}: ${t('reviews.count', { count })}`;
          return (
            <Row key={stars} gap="sm">
              <Text preset="caption" color="muted" aria-hidden align="center" style={{ minWidth: space.md }}>
                {stars}
              </Text>
              <Column grow>
                <ProgressBar value={count / ratingCount} label={label} color="star" />
              </Column>
            </Row>
          );
        })}
      </Column>
    </Row>
  );
}
