import {
  addressSchema,
  lockerRecipientSchema,
  recipientSchema,
  type DeliveryMethod,
} from '@bookstore/domain/api/delivery';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import { spacedPhone } from '@/i18n/spaced-phone';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { FormField, useZodForm } from '@/ui/form';
import { Sheet } from '@/ui/Sheet';

import { choose, type DeliveryChoice } from './delivery-choice';

type Field = 'name' | 'phone' | 'street' | 'postcode' | 'town';
type Fields = Partial<Record<Field, string>>;

const schemas: Record<DeliveryMethod, z.ZodType<Fields, Fields> & { shape: object }> = {
  pickup: recipientSchema,
  locker: lockerRecipientSchema,
  courier: recipientSchema.extend(addressSchema.shape),
};

const inputs: Record<Field, TextInputProps> = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  street: { autoComplete: 'street-address', autoCapitalize: 'words' },
  postcode: { autoComplete: 'postal-code', inputMode: 'numeric' },
  town: { autoCapitalize: 'words', textContentType: 'addressCity' },
};

export function RecipientSheet({
  choice,
  onClose,
}: {
  choice: DeliveryChoice;
  onClose: () => void;
}): ReactNode {
  const { t } = useI18n();
  const { method, isGift } = choice;
  const fields = Object.keys(schemas[method].shape) as Field[];
  const form = useZodForm(
    schemas[method],
    Object.fromEntries(
      fields.map((field) => [
        field,
        field === 'phone' ? spacedPhone(choice.phone ?? '') : (choice[field] ?? ''),
      ]),
    ),
  );

  /** Closing keeps even an unfinished form; Pay asks for the rest. */
  function keep(values: Fields): void {
    choose(values);
    onClose();
  }
  const submit = form.submitTo({ mutate: keep });

  return (
    <Sheet
      open
      title={t(isGift ? 'checkout.recipient.giftTitle' : 'checkout.recipient.title')}
      onClose={() => keep(form.getValues())}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      {fields.map((field, index) => {
        const next = fields[index + 1];
        const wording = field === 'phone' && method === 'locker' ? 'mobile' : field;
        return (
          <FormField
            key={field}
            {...inputs[field]}
            {...(isGift && { autoComplete: 'off' })}
            control={form.control}
            name={field}
            label={t(`checkout.fields.${wording}`)}
            invalid={t(`checkout.invalid.${wording}`)}
            hint={wording === 'mobile' ? t('checkout.recipient.doorCode') : undefined}
            autoCorrect={false}
            enterKeyHint={next ? 'next' : 'done'}
            onSubmitEditing={next ? () => form.setFocus(next) : submit}
          />
        );
      })}
    </Sheet>
  );
}
