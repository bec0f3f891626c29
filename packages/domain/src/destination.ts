interface Destination {
  placeName?: string | null;
  addressLine: string | null;
  postcode?: string | null;
  town: string | null;
}

/** "Store or locker, street, postcode town", with whichever parts there are. */
export function describeDestination({ placeName, addressLine, postcode, town }: Destination): string {
  const locality = [postcode, town].filter(Boolean).join(' ');
  // A store's address line may name its town already.
  return [placeName, addressLine, !addressLine?.endsWith(` ${locality}`) && locality]
    .filter(Boolean)
    .join(', ');
}
