import type { Book } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';

import { Badge } from './Badge';
import { Row } from './layout';
import { Text } from './Text';

export type PriceSize = 'small' | 'regular';

interface Props {
  book: Pick<Book, 'priceCents' | 'oldPriceCents' | 'discountPercent'>;
  /** The small one, for tiles, leaves out the percentage. */
  size?: PriceSize;
  /** An app store's own wording of the two prices. */
  text?: string;
  oldText?: string;
}

/** Shows the prices as they were sent. The app never works one out. */
export function Price({ book, size = 'regular', text, oldText }: Props): ReactNode {
  const { t, money } = useI18n();
  const oldPrice = book.oldPriceCents === null ? null : (oldText ?? money(book.oldPriceCents));

  return (
    <Row wrap style={styles.row}>
      <Text preset={size === 'small' ? 'captionStrong' : 'label'} color={oldPrice ? 'accent' : 'text'}>
        {text ?? money(book.priceCents)}
      </Text>
      {oldPrice !== null && (
        <Text
          preset="caption"
          color="muted"
          accessibilityLabel={t('price.was', { price: oldPrice })}
          style={styles.old}
        >
          {oldPrice}
        </Text>
      )}
      {size === 'regular' && !!book.discountPercent && (
        <Badge tone="warning" label={`−${book.discountPercent}%`} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6 },
  old: { fontSize: 13, textDecorationLine: 'line-through' },
});
