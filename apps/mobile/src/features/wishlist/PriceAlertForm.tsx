import type { Wish } from '@bookstore/domain/api/wishlist';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { FormField, useZodForm } from '@/ui/form';
import { Text } from '@/ui/Text';
import { asTyped, typedPrice } from '@/ui/typed-price';

import { useAlertPromise } from './alert-promise';
import { saveWish } from './wishes';

export function PriceAlertForm({ wish, onDone }: { wish: Wish; onDone: () => void }): ReactNode {
  const { t, locale, money } = useI18n();
  const { book, alertBelowCents } = wish;
  const { control, submitTo } = useZodForm(
    z.object({ cents: typedPrice.pipe(z.number().positive().max(book.priceCents)) }),
    { cents: asTyped(alertBelowCents, locale) },
  );
  const promise = useAlertPromise();
  const price = money(book.priceCents);

  function save(cents: number | null): void {
    saveWish(book, { alertBelowCents: cents });
    onDone();
    if (cents) promise(t('wishlist.below.promise', { price: money(cents) }));
  }

  const submit = submitTo({ mutate: ({ cents }) => save(cents) });

  return (
    <>
      <Text color="muted">{t('wishlist.below.message', { title: book.title, price })}</Text>
      <FormField
        control={control}
        name="cents"
        label={t('wishlist.below.label')}
        invalid={t('wishlist.below.invalid', { price })}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label={t('common.save')} onPress={submit} />
      {alertBelowCents !== null && (
        <Button variant="quiet" label={t('wishlist.below.clear')} onPress={() => save(null)} />
      )}
    </>
  );
}
