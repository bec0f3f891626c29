import type { SearchFilters } from '@bookstore/domain/api/search';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useI18n, type I18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { SheetChip } from '@/ui/ChoiceChip';
import { FormField, useZodForm } from '@/ui/form';
import { Column, Row } from '@/ui/layout';
import { RadioChips } from '@/ui/RadioChips';
import { asTyped, typedPrice } from '@/ui/typed-price';

type Range = Pick<SearchFilters, 'minPriceCents' | 'maxPriceCents'>;

const PRESETS: Range[] = [
  [undefined, undefined],
  [undefined, 1000],
  [1000, 2000],
  [2000, 3000],
  [3000, undefined],
].map(([minPriceCents, maxPriceCents]) => ({ minPriceCents, maxPriceCents }));

/** Bounds that are given the wrong way round are swapped. */
const rangeSchema = z.object({ from: typedPrice, to: typedPrice }).transform(({ from, to }): Range => {
  const isReversed = from !== undefined && to !== undefined && from > to;
  return { minPriceCents: isReversed ? to : from, maxPriceCents: isReversed ? from : to };
});

function describe({ minPriceCents: min, maxPriceCents: max }: Range, i18n: I18n): string | undefined {
  const { t } = i18n;
  const money = (cents: number): string => i18n.money(cents).replace(/[.,]00(?!\d)/, '');
  if (min === undefined) return max === undefined ? undefined : t('search.priceUpTo', { price: money(max) });
  return max === undefined ? t('search.priceFrom', { price: money(min) }) : `${money(min)} – ${money(max)}`;
}

interface Props {
  range: Range;
  onChange: (range: Range) => void;
}

function PriceForm({ range, onChange }: Props): ReactNode {
  const i18n = useI18n();
  const { t, locale } = i18n;
  const form = useZodForm(rangeSchema, {
    from: asTyped(range.minPriceCents, locale),
    to: asTyped(range.maxPriceCents, locale),
  });
  const submit = form.submitTo({ mutate: onChange });

  return (
    <>
      <RadioChips
        label={t('search.price')}
        options={PRESETS.map((preset) => ({
          value: preset,
          label: describe(preset, i18n) ?? t('common.all'),
        }))}
        value={PRESETS.find((preset) => describe(preset, i18n) === describe(range, i18n)) ?? range}
        onChange={onChange}
      />
      <Row gap="md" align="flex-start">
        {(['from', 'to'] as const).map((name) => (
          <Column key={name} grow>
            <FormField
              control={form.control}
              name={name}
              label={t(`search.bounds.${name}`)}
              invalid={t('search.badPrice')}
              inputMode="decimal"
              onSubmitEditing={submit}
            />
          </Column>
        ))}
      </Row>
      <Button label={t('search.apply')} onPress={submit} />
    </>
  );
}

export function PriceChip({ range, onChange }: Props): ReactNode {
  const i18n = useI18n();
  return (
    <SheetChip title={i18n.t('search.price')} summary={describe(range, i18n)}>
      {(close) => (
        <PriceForm
          range={range}
          onChange={(chosen) => {
            onChange(chosen);
            close();
          }}
        />
      )}
    </SheetChip>
  );
}
