import {
  deliverySchema,
  getLastDelivery,
  savedDeliverySchema,
  type Delivery,
  type SavedDelivery,
} from '@bookstore/domain/api/delivery';
import { z } from 'zod';

import { useApiQuery } from '@/api/queries';
import { currentAccount } from '@/session/account';
import { stored, useStored } from '@/storage/stored';

/** What the customer can still be asked for. */
export type DeliveryStep = 'place' | 'recipient';

/** It keeps every method's details at once, so that switching between them loses nothing. */
export interface DeliveryChoice extends SavedDelivery {
  isGift: boolean;
}

/** Only an order from another device changes it, since this one keeps what was typed. */
const LAST_USED_LASTS_MS = 3_600_000;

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

const schema = z.object({ isGift: z.boolean(), own: changesSchema, gift: changesSchema });
type Draft = z.infer<typeof schema>;

/** An address is kept with its account, so that the phone's next user never sees it, however the session ends. */
const accountDraft = stored({ scope: 'account', key: 'delivery', schema, initial: NO_DRAFT });
const guestDraft = stored({ scope: 'device', key: 'delivery', schema: schema.nullable(), initial: null });

function updateDraft(change: (draft: Draft) => Draft): void {
  if (currentAccount()) accountDraft.update(change);
  else guestDraft.update((draft) => change(draft ?? NO_DRAFT));
}

/** What a guest filled in becomes theirs as they sign in. */
export function adoptGuestDelivery(): void {
  const draft = guestDraft.get();
  if (!draft) return;
  accountDraft.update(({ own }) => ({ ...draft, own: { ...own, ...draft.own } }));
  guestDraft.set(null);
}

export function useDeliveryChoice(): DeliveryChoice {
  const [ofGuest, ofAccount] = [useStored(guestDraft), useStored(accountDraft)];
  const { isGift, own, gift } = ofGuest ?? ofAccount;
  const lastUsed = useApiQuery(getLastDelivery, {}, { persist: true, staleTime: LAST_USED_LASTS_MS }).data
    ?.delivery;
  const mine = { ...NOTHING_CHOSEN, ...lastUsed, ...own };
  return isGift ? { ...NOTHING_CHOSEN, method: mine.method, ...gift, isGift } : { ...mine, isGift };
}

export function choose(changes: Partial<SavedDelivery>): void {
  updateDraft((current) => {
    const whose = current.isGift ? 'gift' : 'own';
    return { ...current, [whose]: { ...current[whose], ...changes } };
  });
}

export function setGift(isGift: boolean): void {
  updateDraft((current) => ({ ...current, isGift }));
}

/** The next order is for the customer again. */
export function forgetGift(): void {
  updateDraft(({ own }) => ({ ...NO_DRAFT, own }));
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
