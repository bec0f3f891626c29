import type { Review } from '@bookstore/domain/api/reviews';
import { type ReactNode, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';

const FOLD = { lines: 6, characters: 400 };

/** A review's stars, date and text. A long one is folded. */
export function ReviewBody({ review }: { review: Review }): ReactNode {
  const { t, date } = useI18n();
  // An id, not a flag, because lists recycle their rows.
  const [unfoldedId, unfold] = useState<string>();
  const isLong = review.text.length > FOLD.characters || review.text.split('\n').length > FOLD.lines;
  const isFolded = isLong && unfoldedId !== review.id;

  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <Stars value={review.stars} size={14} />
        <Text preset="caption" color="muted">
          {date(review.createdAt)}
        </Text>
        {review.isBought && <Badge tone="success" label={t('reviews.bought')} />}
      </Row>
      <Text preset="prose" numberOfLines={isFolded ? FOLD.lines : undefined}>
        {review.text}
      </Text>
      {isFolded && (
        <Row>
          <Button variant="quiet" compact label={t('reviews.readMore')} onPress={() => unfold(review.id)} />
        </Row>
      )}
    </Column>
  );
}
