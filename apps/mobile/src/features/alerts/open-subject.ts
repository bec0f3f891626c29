import type { PushData } from '@bookstore/domain/api/alerts';

import { open } from '@/navigation/navigate';

/** Opens what an alert is about, or the inbox when it is about several things. */
export function openSubject({ bookId, offerId, orderId }: Omit<PushData, 'kind'>): void {
  if (bookId) open('Book', { id: bookId });
  else if (offerId) open('Offer', { id: offerId });
  else if (orderId) open('Order', { id: orderId });
  else open('Alerts');
}
