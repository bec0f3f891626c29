import type { NewsCard } from '@bookstore/domain/api/news';
import { inLocale } from '@bookstore/domain/locales';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { space } from '@/theme/tokens';
import { CoverDisplay } from '@/ui/CoverDisplay';
import { Column } from '@/ui/layout';
import { Link } from '@/ui/Link';
import { Text } from '@/ui/Text';

export function NewsPicture({ card, width }: { card: NewsCard; width: number }): ReactNode {
  if (!card.imageUrl && card.books.length === 0) return null;
  return (
    <CoverDisplay
      seed={card.id}
      imageUrl={card.imageUrl}
      books={card.books}
      width={width}
      height={Math.round(width * 0.44)}
    />
  );
}

export function NewsTile({ card, width }: { card: NewsCard; width: number }): ReactNode {
  const { t, locale, date } = useI18n();
  return (
    <Link to={['Article', { id: card.id }]} style={styles.tile}>
      <NewsPicture card={card} width={width} />
      <Column gap="xs">
        <Text preset="heading" heading={3}>
          {inLocale(card.title, locale)}
        </Text>
        <Text preset="caption" color="muted">
          {`${t(`news.kinds.${card.kind}`)} · ${date(card.publishedAt)}`}
        </Text>
      </Column>
    </Link>
  );
}

const styles = StyleSheet.create({ tile: { gap: space.md, paddingTop: space.md, paddingBottom: space.lg } });
