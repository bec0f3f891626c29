import type { Profile } from '@bookstore/domain/api/account';

import { ACCOUNT } from './session';

export function aProfile(changes: Partial<Profile> = {}): Profile {
  return {
    ...ACCOUNT,
    displayName: 'Mari',
    locale: 'en',
    notifyWishlist: true,
    notifyOffers: false,
    notifyAtNight: false,
    ...changes,
  };
}
