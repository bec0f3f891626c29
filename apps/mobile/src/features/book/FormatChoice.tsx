import type { Book, BookDetails } from '@bookstore/domain/api/catalogue';
import { formats } from '@bookstore/domain/books';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { endingText } from '@/features/offers/ending';
import { BoughtNote } from '@/features/wishlist/BoughtNote';
import { useI18n } from '@/i18n/use-i18n';
import { makeStyles } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Badge } from '@/ui/Badge';
import { Column, Row } from '@/ui/layout';
import { StockLabel } from '@/ui/StockLabel';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { BookPrice } from './BookPrice';
import { otherFormat } from './editions';
import { switchEdition } from './open-book';

const CARD_MIN_WIDTH = 128;

interface Props {
  book: Book;
  details?: BookDetails;
  isLoading: boolean;
}

/** The book's price and stock, beside those of its other format. */
export function FormatChoice({ book, details, isLoading }: Props): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const styles = useStyles();
  // With large text the cards stack.
  const card = [styles.card, { minWidth: CARD_MIN_WIDTH * useWindowDimensions().fontScale }];
  const other = details && otherFormat(details);
  const offer = details?.offer;

  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label={t('book.format')} gap="sm" align="stretch" wrap>
        {formats.map((format) => {
          const isChosen = format === book.format;
          const edition = isChosen ? book : other;
          if (!edition)
            return isLoading && <View key={format} style={[card, styles[format], styles.pending]} />;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={isChosen}
              onPress={() => switchEdition(edition)}
              style={[card, styles[format], isChosen && styles.chosen]}
            >
              <Text preset="caption" color="muted">
                {t(`formats.${format}`)}
              </Text>
              <BookPrice book={edition} />
              {format === 'print' ? (
                <StockLabel book={edition} />
              ) : (
                <Text preset="caption" color="success">
                  {t('book.readAtOnce')}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
      {offer && (
        <Row gap="sm" wrap>
          {offer.appOnly && <Badge tone="warning" label={t('offers.appOnly')} />}
          <Text preset="caption" color="muted">
            {endingText(offer.endsAt, new Date(), i18n)}
          </Text>
        </Row>
      )}
      <BoughtNote book={book} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexBasis: 0,
    gap: space.xxs,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  print: { flexGrow: 3 },
  ebook: { flexGrow: 2 },
  chosen: { borderColor: colors.accent },
  pending: { borderColor: colors.sunken, backgroundColor: colors.sunken },
}));
