import type { Order } from './api/orders';

type Destination = Pick<Order['delivery'], 'placeName' | 'addressLine' | 'postcode' | 'town'>;

/** "Store or locker, street, postcode town", with whichever parts there are. */
export function describeDestination({ placeName, addressLine, postcode, town }: Destination): string {
  return [placeName, addressLine, [postcode, town].filter(Boolean).join(' ')].filter(Boolean).join(', ');
}
