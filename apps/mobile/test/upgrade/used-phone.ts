import { getLibrary } from '@bookstore/domain/api/library';
import { getWishlist } from '@bookstore/domain/api/wishlist';
import { screen } from '@testing-library/react-native';

import { addMark } from '@/features/reader/sync/marks';

import { aBook, anId } from '../books';
import { anEbook } from '../ebook-shop';
import { serve } from '../fake-api';
import { renderApp } from '../render-app';
import { ACCOUNT, aSession, signInEarlier } from '../session';

const CENTURY_SECONDS = 100 * 365 * 86_400;
const AT = '2027-01-04T10:00:00.000Z';

export const ebook = anEbook(4, 'Talv');
const place = { bookId: ebook.id, cfi: 'epubcfi(/6/4!/4/2/1:0)', progress: 0.5 };
const position = { ...place, deviceId: anId(7), updatedAt: AT, unsent: true };
const terms = { addedAt: AT, addedPriceCents: 1595, alertBelowCents: 900, wantsRestock: true };
const address = {
  name: 'Mari Maasikas',
  phone: '+3725551234',
  street: 'Pikk 1',
  postcode: '10123',
  town: 'Tallinn',
};

function copyOf(owner: string, sampleShare: number | null) {
  const { id, title, authors, language, file } = ebook;
  return {
    [id]: {
      title,
      authors,
      language,
      md5: file.md5,
      fileName: `${owner}.${id}.${file.md5}.epub`,
      sampleShare,
    },
  };
}

/** A value other than the initial one for each `stored` key, but for those that `liveWithPhone` leaves by itself. */
export const samples: Record<string, unknown> = {
  'device.asked-for-pushes': true,
  'device.cart': [{ book: aBook({ title: 'Kevade' }), qty: 2, giftToken: anId(9) }],
  'account.delivery': { isGift: false, own: { method: 'courier', ...address }, gift: {} },
  'device.delivery': { isGift: true, own: { method: 'pickup', storeId: anId(8) }, gift: address },
  'device.last-push-tap': 'tap-1',
  'device.library.samples': copyOf('sample', 0.1),
  'device.locale': 'en',
  'device.push-token': 'ExponentPushToken[this-phone]',
  'device.reading.device': position.deviceId,
  'device.reading.pace': 1200,
  'device.reading.positions': [position],
  'device.reading.preferences': { fontSize: 21, lineHeight: 1.8, margin: 44, flow: 'scroll' },
  'device.readingLanguages': ['et', 'ru'],
  'device.recent-searches': ['tõde ja õigus'],
  'device.shakeEnabled': false,
  'account.library.copies': copyOf(ACCOUNT.id, null),
  'account.library.wanted': [anId(5)],
  'account.payment': { key: anId(10), purchase: 'what was in the cart', orderId: anId(11) },
  'account.reading.positions': [position],
  'account.reading.revision': 12,
  'account.sent-locale': 'en',
  'account.wish-outbox': [
    { wish: { ...terms, book: aBook({ id: anId(3), title: 'Sügis' }) }, isRemoved: false, terms },
  ],
};

/** Signs in, highlights a line, and lets the app keep the wish list and the library for offline use. */
export async function liveWithPhone() {
  await signInEarlier(aSession({ secondsLeft: CENTURY_SECONDS }));
  serve(getWishlist, () => ({
    items: [{ ...terms, book: aBook({ id: anId(2), title: 'Suvi' }) }],
    giftToken: null,
  }));
  serve(getLibrary, () => ({ items: [ebook] }));
  await renderApp({ path: '/wishlist' });
  await screen.findAllByText('Suvi');
  screen.unmount();
  addMark({ ...place, endCfi: 'epubcfi(/6/4!/4/2/1:9)', excerpt: 'Kui Arno', colour: 'green' });
}
