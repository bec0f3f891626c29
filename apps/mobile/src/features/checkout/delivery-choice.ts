import {
  deliverySchema,
  getLastDelivery,
  savedDeliverySchema,
  type Delivery,
  type SavedDelivery,
} from '@bookstore/domain/api/delivery';
import { z } from 'zod';

import { useApiQuery } from '@/api/queries';
import { stored, useStored } from '@/storage/stored';

/** What the customer can still be asked for. */
export type DeliveryStep = 'place' | 'recipient';

/** It keeps every method's details at once, so that switching between them loses nothing. */
export interface DeliveryChoice extends SavedDelivery {
  isGift: boolean;
}

const changesSchema = savedDeliverySchema.partial();
const NO_DRAFT = { isGift: false, own: {}, gift: {} };

const NOTHING_CHOSEN: SavedDelivery = {
  method: 'pickup',
  storeId: null,
  lockerId: null,
  name: null,
  phone: null,
  street: null,
  postcode: null,
  town: null,
};

/** What was chosen on this phone. It is the phone's, since a guest may fill it in before signing in. */
const draft = stored({
  scope: 'device',
  key: 'delivery',
  schema: z.object({ isGift: z.boolean(), own: changesSchema, gift: changesSchema }),
  initial: NO_DRAFT,
});

export function useDeliveryChoice(): DeliveryChoice {
  const { isGift, own, gift } = useStored(draft);
  const lastUsed = useApiQuery(getLastDelivery, {}, { persist: true }).data?.delivery;
  const mine = { ...NOTHING_CHOSEN, ...lastUsed, ...own };
  return isGift ? { ...NOTHING_CHOSEN, method: mine.method, ...gift, isGift } : { ...mine, isGift };
}

export function choose(changes: Partial<SavedDelivery>): void {
  draft.update((current) => {
    const whose = current.isGift ? 'gift' : 'own';
    return { ...current, [whose]: { ...current[whose], ...changes } };
  });
}

export function setGift(isGift: boolean): void {
  draft.update((current) => ({ ...current, isGift }));
}

/** The next order is for the customer again. */
export function forgetGift(): void {
  draft.update(({ own }) => ({ ...NO_DRAFT, own }));
}

export function forgetDelivery(): void {
  draft.set(NO_DRAFT);
}

export function needsRecipient({ method, isGift }: DeliveryChoice): boolean {
  return method !== 'pickup' || isGift;
}

/** The delivery to order with, or the step that is still missing. */
export function toDelivery(choice: DeliveryChoice): Delivery | DeliveryStep {
  const { name, phone, street, postcode, town, ...rest } = choice;
  const recipient = needsRecipient(choice) ? { name, phone } : undefined;
  const result = deliverySchema.safeParse({ ...rest, recipient, address: { street, postcode, town } });
  if (result.success) return result.data;
  const lacksPlace = result.error.issues.some(({ path }) => path[0] === 'storeId' || path[0] === 'lockerId');
  return lacksPlace ? 'place' : 'recipient';
}
