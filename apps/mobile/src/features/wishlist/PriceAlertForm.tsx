import type { Wish } from '@bookstore/domain/api/wishlist';
import { type ReactNode, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { useAlertPromise } from './alert-promise';
import { saveWish } from './wishes';

/** Takes a comma or a point, since the keypad offers whichever the phone's region uses. */
function centsOf(typed: string): number | null {
  const [, euros, cents = ''] = /^(\d{1,6})(?:[.,](\d{0,2}))?$/.exec(typed.replace(/[\s€]/g, '')) ?? [];
  return euros ? Number(euros + cents.padEnd(2, '0')) : null;
}

export function PriceAlertForm({ wish, onDone }: { wish: Wish; onDone: () => void }): ReactNode {
  const { t, money } = useI18n();
  const { book, alertBelowCents } = wish;
  const [typed, setTyped] = useState(alertBelowCents ? (alertBelowCents / 100).toFixed(2) : '');
  const [isInvalid, setInvalid] = useState(false);
  const promise = useAlertPromise();
  const price = money(book.priceCents);

  function save(cents: number | null): void {
    saveWish(book, { alertBelowCents: cents });
    onDone();
    if (cents) promise(t('wishlist.below.promise', { price: money(cents) }));
  }

  function submit(): void {
    const cents = centsOf(typed);
    if (cents && cents <= book.priceCents) save(cents);
    else setInvalid(true);
  }

  return (
    <>
      <Text color="muted">{t('wishlist.below.message', { title: book.title, price })}</Text>
      <TextField
        label={t('wishlist.below.label')}
        error={isInvalid ? t('wishlist.below.invalid', { price }) : undefined}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setInvalid(false);
        }}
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
