import { listSale, saleSorts, type SaleSort } from '@bookstore/domain/api/sale';
import { formats, type Format } from '@bookstore/domain/books';
import { useState, type ReactNode } from 'react';

import { useApiPages } from '@/api/queries';
import { BookList } from '@/features/book/BookList';
import { CartButton } from '@/features/cart/CartButton';
import { useLanguagesQuery } from '@/features/discover/languages';
import { LanguagesChip } from '@/features/discover/LanguagesChoice';
import { NoBooks } from '@/features/discover/NoBooks';
import { ShakeButton } from '@/features/shake/ShakeButton';
import { useI18n } from '@/i18n/use-i18n';
import { Chip, ChipRow } from '@/ui/Chip';
import { Column, Inset } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';

const PAGE_SIZE = 40;

export function SaleScreen(): ReactNode {
  const { t } = useI18n();
  const [sort, setSort] = useState<SaleSort>('discount');
  const [format, setFormat] = useState<Format>();
  const filter = { ...useLanguagesQuery(), sort, format, limit: PAGE_SIZE };
  const query = useApiPages(listSale, { query: filter }, { persist: true });

  const actions = (
    <>
      <ShakeButton />
      <CartButton />
    </>
  );

  return (
    <Screen title={t('sale.title')} actions={actions} scroll={false}>
      <Column gap="sm">
        <Inset>
          <Segmented
            label={t('sale.sort')}
            options={saleSorts.map((value) => ({ value, label: t(`sale.${value}`) }))}
            value={sort}
            onChange={setSort}
          />
        </Inset>
        <ChipRow>
          {formats.map((value) => (
            <Chip
              key={value}
              label={t(`formats.${value}`)}
              selected={format === value}
              onPress={() => setFormat(format === value ? undefined : value)}
            />
          ))}
          <LanguagesChip />
        </ChipRow>
      </Column>
      <BookList
        key={JSON.stringify(filter)}
        query={query}
        empty={<NoBooks title={t('sale.empty')} message={t('sale.emptyMessage')} />}
      />
    </Screen>
  );
}
