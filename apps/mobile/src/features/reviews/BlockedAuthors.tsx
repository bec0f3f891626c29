import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { useMyReviews, useUnblock } from './queries';

export function BlockedAuthors(): ReactNode {
  const { t } = useI18n();
  const authors = useMyReviews().data?.blockedAuthors ?? [];
  const unblock = useUnblock();
  if (authors.length === 0) return null;

  return (
    <RowGroup title={t('reviews.blockedAuthors')}>
      {authors.map(({ authorKey, authorName }) => (
        <ListRow
          key={authorKey}
          title={authorName ?? t('reviews.anonymous')}
          trailing={
            <Button variant="quiet" compact label={t('reviews.unblock')} onPress={() => unblock(authorKey)} />
          }
        />
      ))}
    </RowGroup>
  );
}
