import { characterCount, type Length, lengthFault } from '@bookstore/domain/characters';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';

import { FormField } from './form';

interface Props<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  length: Length;
}

/** A box for longer text, which counts characters as the server will. It never cuts pasted text short. */
export function ProseField<Input extends FieldValues, Output>({
  length,
  ...field
}: Props<Input, Output>): ReactNode {
  const { t, number } = useI18n();
  const text = String(useWatch(field));
  const figures = {
    typed: number(characterCount(text.trim())),
    least: length.least,
    most: number(length.most),
  };
  return (
    <FormField
      {...field}
      multiline
      hint={t('form.length.counter', figures)}
      invalid={t(`form.length.${lengthFault(text, length) ?? 'counter'}`, figures)}
    />
  );
}
