import type { SearchFilters } from '@bookstore/domain/api/search';
import { toDecimal } from '@bookstore/domain/money';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useI18n, type I18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { FormField, useZodForm } from '@/ui/form';
import { Column, Row } from '@/ui/layout';

import { SheetChip } from './ChoiceChip';

type Range = Pick<SearchFilters, 'minPriceCents' | 'maxPriceCents'>;

const PRESETS: Range[] = [
  [undefined, undefined],
  [undefined, 1000],
  [1000, 2000],
  [2000, 3000],
  [3000, undefined],
].map(([minPriceCents, maxPriceCents]) => ({ minPriceCents, maxPriceCents }));

const euros = z
  .string()
  .trim()
  .regex(/^(\d{1,5}([.,]\d{0,2})?)?$/)
  .transform((text) => (text === '' ? undefined : Math.round(Number(text.replace(',', '.')) * 100)));

/** Bounds that are given the wrong way round are swapped. */
const rangeSchema = z.object({ from: euros, to: euros }).transform(({ from, to }): Range => {
  const isReversed = from !== undefined && to !== undefined && from > to;
  return { minPriceCents: isReversed ? to : from, maxPriceCents: isReversed ? from : to };
});

function describe({ minPriceCents: min, maxPriceCents: max }: Range, { t, money }: I18n): string | undefined {
  if (min === undefined) return max === undefined ? undefined : t('search.priceUpTo', { price: money(max) });
  return max === undefined ? t('search.priceFrom', { price: money(min) }) : `${money(min)} – ${money(max)}`;
}

interface Props {
  range: Range;
  onChange: (range: Range) => void;
}

function PriceForm({ range, onChange }: Props): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const typed = (cents?: number): string => (cents === undefined ? '' : toDecimal(cents));
  const form = useZodForm(rangeSchema, { from: typed(range.minPriceCents), to: typed(range.maxPriceCents) });
  const submit = (): void => void form.handleSubmit((chosen) => onChange(chosen))();

  return (
    <>
      <ChipRow wrap>
        {PRESETS.map((preset, index) => (
          <Chip
            key={index}
            role="radio"
            label={describe(preset, i18n) ?? t('common.all')}
            selected={describe(preset, i18n) === describe(range, i18n)}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipRow>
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
