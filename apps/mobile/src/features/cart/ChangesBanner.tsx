import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/Banner';

import { cart } from './cart';
import { accepted, type Change, type ReviewedLine } from './review';

/** Says what has changed since the books were put in the cart. */
export function ChangesBanner({
  lines,
  totalCents,
}: {
  lines: ReviewedLine[];
  totalCents: number;
}): ReactNode {
  const { t, money } = useI18n();

  function describe(title: string, change: Change): string {
    switch (change.kind) {
      case 'dearer':
      case 'cheaper':
        return t(`cart.changes.${change.kind}`, { title, from: money(change.from), to: money(change.to) });
      case 'fewer':
        return t('cart.changes.fewer', { title, from: change.from, to: change.to });
      default:
        return t(`cart.changes.${change.kind}`, { title });
    }
  }

  const sentences = lines.flatMap(({ book, changes }) =>
    changes.map((change) => describe(book.title, change)),
  );
  return (
    sentences.length > 0 && (
      <Banner
        tone="warning"
        title={t('cart.changes.title')}
        text={[...sentences, t('cart.changes.total', { total: money(totalCents) })].join('\n')}
        action={{ label: t('cart.changes.accept'), onPress: () => cart.set(accepted(lines)) }}
      />
    )
  );
}
