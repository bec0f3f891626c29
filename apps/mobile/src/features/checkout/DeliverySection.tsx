import type { DeliveryOption } from '@bookstore/domain/api/cart';
import { describeDestination } from '@bookstore/domain/destination';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { describeArrival, describeFee, methodIcons } from '@/features/orders/delivery-words';
import { spacedPhone } from '@/i18n/spaced-phone';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/Card';
import { Column, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { OptionCard } from '@/ui/OptionCard';
import { ProgressBar } from '@/ui/ProgressBar';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { choose, needsRecipient, setGift, type DeliveryChoice, type DeliveryStep } from './delivery-choice';
import { useChosenPlace } from './places';
import { PlaceSheet } from './PlaceSheet';
import { RecipientSheet } from './RecipientSheet';

interface Props {
  options: DeliveryOption[];
  choice: DeliveryChoice;
  /** The step whose sheet is open. */
  step: DeliveryStep | null;
  onStep: (step: DeliveryStep | null) => void;
}

/** Pickup costs nothing anyway, so with it the way to a free locker is shown. */
function FreeDelivery({ options, choice }: Pick<Props, 'options' | 'choice'>): ReactNode {
  const { t, money } = useI18n();
  const option = options.find(
    ({ method }) => method === (choice.method === 'pickup' ? 'locker' : choice.method),
  );
  if (!option?.toFreeCents || !option.freeFromCents) return null;
  const method = option.method === 'courier' ? 'courier' : 'locker';
  const text = t(`checkout.toFree.${method}`, { amount: money(option.toFreeCents) });
  return (
    <Column gap="sm">
      <Text preset="caption" color="muted">
        {text}
      </Text>
      <ProgressBar label={text} color="success" value={1 - option.toFreeCents / option.freeFromCents} />
    </Column>
  );
}

export function DeliverySection({ options, choice, step, onStep }: Props): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { method, name, phone, street, postcode, town } = choice;
  const placeKey = method === 'locker' ? 'lockerId' : 'storeId';
  const place = useChosenPlace(choice);
  const address = method === 'courier' && describeDestination({ addressLine: street, postcode, town });

  function choosePlace(id: string): void {
    choose({ [placeKey]: id });
    onStep(needsRecipient(choice) && !name ? 'recipient' : null);
  }

  return (
    <Section title={t('orders.delivery')}>
      <Column role="radiogroup" aria-label={t('orders.delivery')} gap="sm">
        {options.map((option) => (
          <OptionCard
            key={option.method}
            icon={methodIcons[option.method]}
            title={t(`orders.methods.${option.method}`)}
            detail={describeArrival(i18n, option.arrival)}
            trailing={describeFee(i18n, option.feeCents)}
            selected={option.method === method}
            onPress={() => choose({ method: option.method })}
          />
        ))}
      </Column>
      <FreeDelivery options={options} choice={choice} />

      <Card rows>
        {method !== 'courier' && (
          <>
            <ListRow
              icon={MapPin}
              title={place?.name ?? t(`checkout.where.${method}`)}
              detail={place ? describeDestination(place) : t('checkout.notChosen')}
              onPress={() => onStep('place')}
            />
            <Divider />
          </>
        )}
        {needsRecipient(choice) && (
          <>
            <ListRow
              icon={UserRound}
              title={name || t('checkout.recipient.title')}
              detail={
                [address, phone && spacedPhone(phone)].filter(Boolean).join('\n') || t('checkout.notGiven')
              }
              onPress={() => onStep('recipient')}
            />
            <Divider />
          </>
        )}
        <Toggle
          icon={Gift}
          label={t('checkout.gift')}
          detail={t('checkout.giftDetail')}
          value={choice.isGift}
          onChange={setGift}
        />
      </Card>

      {step === 'place' && method !== 'courier' && (
        <PlaceSheet
          method={method}
          chosenId={choice[placeKey]}
          onChoose={choosePlace}
          onClose={() => onStep(null)}
        />
      )}
      {step === 'recipient' && <RecipientSheet choice={choice} onClose={() => onStep(null)} />}
    </Section>
  );
}
