import { MAX_DISPLAY_NAME_LENGTH, PASSWORD_LENGTH } from '@bookstore/domain/api/account';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { useI18n } from '@/i18n/use-i18n';
import { FormField } from '@/ui/form';
import type { TextFieldProps } from '@/ui/TextField';

type Props<Input extends FieldValues, Output> = Partial<Omit<TextFieldProps, 'ref'>> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};

export function EmailField<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactNode {
  const { t } = useI18n();
  return (
    <FormField
      label={t('account.fields.email')}
      invalid={t('account.faults.badEmail')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NameField<Input extends FieldValues, Output>(props: Props<Input, Output>): ReactNode {
  const { t } = useI18n();
  return (
    <FormField
      label={t('account.fields.name')}
      hint={t('account.fields.nameHint')}
      invalid={t('account.fields.nameInvalid', { most: MAX_DISPLAY_NAME_LENGTH })}
      autoComplete="given-name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Input, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useI18n();
  return (
    <FormField
      label={t('account.fields.password')}
      hint={isNew ? t('account.fields.passwordHint', PASSWORD_LENGTH) : undefined}
      invalid={
        isNew ? t('account.fields.passwordInvalid', PASSWORD_LENGTH) : t('account.fields.passwordMissing')
      }
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
