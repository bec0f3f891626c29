import type { PushData } from '@bookstore/domain/api/alerts';

import { open } from '@/navigation/navigate';

type Subject = Omit<PushData, 'kind'>;

/** What an alert is about, or the inbox when it is about several things. */
export function subjectOf({ bookId, offerId, orderId }: Subject): Parameters<typeof open> {
  if (bookId) return ['Book', { id: bookId }];
  if (offerId) return ['Offer', { id: offerId }];
  return orderId ? ['Order', { id: orderId }] : ['Alerts'];
}

export function openSubject(subject: Subject): void {
  open(...subjectOf(subject));
}
