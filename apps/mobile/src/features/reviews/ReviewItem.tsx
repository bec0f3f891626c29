import { reportReasons, type Review } from '@bookstore/domain/api/reviews';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { withAccount } from '@/navigation/navigate';
import { space } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useBlock, useReport } from './queries';
import { ReviewBody } from './ReviewBody';

/** Someone else's review, with the ways to report it and to block its author. */
export function ReviewItem({ review }: { review: Review }): ReactNode {
  const { t } = useI18n();
  const [isOpen, setOpen] = useState(false);
  const report = useReport();
  const block = useBlock();
  const name = review.authorName ?? t('reviews.anonymous');

  const choose = (action: () => void) => (): void => {
    setOpen(false);
    withAccount(action);
  };

  return (
    <Column style={{ paddingTop: space.xs, paddingBottom: space.lg }}>
      <Row justify="space-between" style={{ marginRight: -space.sm }}>
        <Text preset="label">{name}</Text>
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={t('reviews.options', { name })}
          onPress={() => setOpen(true)}
        />
      </Row>
      <ReviewBody review={review} />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title={t('reviews.report')}>
        <RowGroup>
          {reportReasons.map((reason) => (
            <ListRow
              key={reason}
              icon={Flag}
              title={t(`reviews.reasons.${reason}`)}
              trailing={null}
              onPress={choose(() => report({ id: review.id, reason }))}
            />
          ))}
        </RowGroup>
        {review.authorKey && (
          <RowGroup>
            <ListRow
              icon={Ban}
              destructive
              title={t('reviews.block', { name })}
              detail={t('reviews.blockDetail')}
              trailing={null}
              onPress={choose(() => block(review.id))}
            />
          </RowGroup>
        )}
      </Sheet>
    </Column>
  );
}
