import { listLockers, type DeliveryMethod } from '@bookstore/domain/api/delivery';
import { listStores } from '@bookstore/domain/api/stores';
import { distanceKm, type Position } from '@bookstore/domain/geo';
import { intlTags, type Locale } from '@bookstore/domain/locales';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/api/queries';

/** A store or a parcel locker. */
export interface Place extends Position {
  id: string;
  name: string;
  addressLine: string;
  town: string;
  county?: string;
}

export function usePlaces(method: DeliveryMethod): UseQueryResult<{ items: Place[] }> {
  const stores = useApiQuery(listStores, {}, { persist: true, enabled: method === 'pickup' });
  const lockers = useApiQuery(listLockers, {}, { persist: true, enabled: method === 'locker' });
  return method === 'locker' ? lockers : stores;
}

export function addressOf({ addressLine, town }: Place): string {
  return [addressLine, town].filter(Boolean).join(', ');
}

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The places that have every typed word: nearest first, or else with the typed town first and then by name. */
export function findPlaces(
  places: Place[],
  typed: string,
  position: Position | null,
  locale: Locale,
): Place[] {
  const words = fold(typed).split(/[\s,]+/);
  const collator = new Intl.Collator(intlTags[locale]);
  const rank = (place: Place): number =>
    position ? distanceKm(position, place) : Number(!fold(place.town).startsWith(words[0] ?? ''));
  return places
    .filter((place) => {
      const text = fold(`${place.name} ${addressOf(place)} ${place.county ?? ''}`);
      return words.every((word) => text.includes(word));
    })
    .sort((a, b) => rank(a) - rank(b) || collator.compare(a.name, b.name));
}
