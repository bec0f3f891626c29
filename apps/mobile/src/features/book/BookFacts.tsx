import type { BookDetails } from '@bookstore/domain/api/catalogue';
import { genreNames } from '@bookstore/domain/genres';
import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { ChipRow, LinkChip } from '@/ui/Chip';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function BookFacts({ book }: { book: BookDetails }): ReactNode {
  const { t, locale, languageName } = useI18n();
  const { series, seriesNumber } = book;
  const facts = [
    [t('book.publisher'), book.publisher],
    [t('book.year'), book.year],
    [t('book.pages'), book.pages],
    [t('book.language'), book.language && languageName(book.language)],
    [t('book.age'), book.ageBand && book.ageBand !== 'adult' && t(`ageBands.${book.ageBand}`)],
    [t('book.isbn'), book.isbn],
  ] as const;

  return (
    <Section title={t('book.details')}>
      {!!series && (
        <Card rows>
          <ListRow
            icon={Library}
            title={series}
            detail={seriesNumber === null ? t('book.series') : t('book.inSeries', { number: seriesNumber })}
            to={['Series', { name: series }]}
          />
        </Card>
      )}
      <Card>
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Row
              key={name}
              accessible
              wrap
              style={{ columnGap: space.lg }}
              align="flex-start"
              justify="space-between"
            >
              <Text preset="caption" color="muted">
                {name}
              </Text>
              <Text selectable preset="caption" align="right">
                {value}
              </Text>
            </Row>
          ))}
      </Card>
      <ChipRow wrap>
        {book.genres.map((genre) => (
          <LinkChip key={genre} label={genreNames[genre][locale]} to={['Genre', { genre }]} />
        ))}
      </ChipRow>
    </Section>
  );
}
