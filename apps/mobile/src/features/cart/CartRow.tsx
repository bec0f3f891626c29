import { LOW_STOCK_QTY } from '@bookstore/domain/books';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { openBook } from '@/features/book/open-book';
import { useI18n } from '@/i18n/use-i18n';
import { BookCover } from '@/ui/BookCover';
import { IconButton } from '@/ui/IconButton';
import { Column, Row } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Price } from '@/ui/Price';
import { Stepper } from '@/ui/Stepper';
import { StockLabel } from '@/ui/StockLabel';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';

import { removeFromCart, setQuantity } from './cart';
import type { ReviewedLine } from './review';

const COVER_WIDTH = 76;

export function CartRow({ line: { item, book, qty, mostQty } }: { line: ReviewedLine }): ReactNode {
  const { t } = useI18n();
  const remove = (): void => toast(t('cart.removed', { title: book.title }), { undo: removeFromCart(item) });

  return (
    <Row gap="lg" align="flex-start">
      <BookCover book={book} width={COVER_WIDTH} />
      <Column gap="sm" grow>
        <Link to={['Book', { id: book.id }]} onPress={() => openBook(book)}>
          <Text preset="bookTitle" numberOfLines={2}>
            {book.title}
          </Text>
          <Text preset="caption" color="muted" numberOfLines={1}>
            {item.giftToken ? t('cart.fromWishList') : book.authors.join(', ')}
          </Text>
          {qty > 0 && <Price book={book} />}
        </Link>
        <Row gap="md" align="flex-start">
          <Row gap="md" wrap grow>
            {qty > 0 && (
              <Stepper
                label={book.title}
                value={qty}
                max={mostQty}
                onChange={(value) => setQuantity(book, value)}
              />
            )}
            {mostQty <= LOW_STOCK_QTY && <StockLabel book={book} />}
          </Row>
          <IconButton
            icon={Trash}
            color="muted"
            label={t('cart.remove', { title: book.title })}
            onPress={remove}
          />
        </Row>
      </Column>
    </Row>
  );
}
