import { shakeDeals } from '@bookstore/domain/api/sale';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/api/queries';
import { Books } from '@/features/book/Books';
import { CartButton } from '@/features/cart/CartButton';
import { useLanguagesQuery } from '@/features/discover/languages';
import { NoBooks } from '@/features/discover/NoBooks';
import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { shakeEnabled, showNewDeals, useShakeSeed } from './shake';

export function ShakeScreen(): ReactNode {
  const { t } = useI18n();
  const seed = useShakeSeed();
  const query = useApiQuery(
    shakeDeals,
    { query: { ...useLanguagesQuery(), seed } },
    { refetchOnWindowFocus: false },
  );
  const hint = useStored(shakeEnabled) && (
    <Text preset="caption" color="muted">
      {t('shake.hint')}
    </Text>
  );

  return (
    <Screen
      title={t('shake.title')}
      actions={<CartButton />}
      scroll={false}
      footer={<Button label={t('shake.again')} icon={Dices} onPress={showNewDeals} />}
    >
      <Books
        key={seed}
        query={query}
        books={query.data?.items}
        header={hint}
        empty={<NoBooks title={t('sale.empty')} message={t('sale.emptyMessage')} />}
      />
    </Screen>
  );
}
