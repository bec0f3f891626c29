import { getOffer } from '@bookstore/domain/api/offers';
import { inLocale } from '@bookstore/domain/locales';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { useApiPages } from '@/api/queries';
import { BookList } from '@/features/book/BookList';
import { CartButton } from '@/features/cart/CartButton';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import type { ScreenProps } from '@/navigation/route';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { PageTitle } from '@/ui/PageTitle';
import { Screen } from '@/ui/Screen';
import { ShareButton } from '@/ui/ShareButton';
import { useNow } from '@/ui/use-now';

import { endingText, untilFirstEnds } from './ending';

export function OfferScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const now = useNow();
  const query = useApiPages(
    getOffer,
    { params: { id }, query: {} },
    {
      persist: true,
      refetchInterval: ({ state }) =>
        untilFirstEnds(state.data?.pages.map((page) => (page.hasEnded ? null : page.offer))),
    },
  );
  const { offer, hasEnded } = query.data?.pages[0] ?? {};
  const title = offer && inLocale(offer.title, locale);
  const toSale = { label: t('offers.seeSale'), onPress: () => open('Sale') };

  const header = offer && title && (
    <PageTitle
      title={title}
      overline={offer.appOnly && !hasEnded ? t('offers.appOnly') : undefined}
      detail={hasEnded ? undefined : endingText(offer.endsAt, now, i18n)}
    >
      {hasEnded && <Banner title={t('offers.ended')} text={t('offers.endedMessage')} action={toSale} />}
    </PageTitle>
  );
  const actions = (
    <>
      {!!title && <ShareButton title={title} path={`/offers/${id}`} />}
      <CartButton />
    </>
  );

  return (
    <Screen pageTitle={title} actions={actions} scroll={false}>
      <BookList
        query={query}
        header={header}
        empty={!hasEnded && <EmptyState icon={Tag} title={t('offers.empty')} action={toSale} />}
      />
    </Screen>
  );
}
