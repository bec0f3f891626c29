import { listLockers, type DeliveryMethod, type SavedDelivery } from '@bookstore/domain/api/delivery';
import { describeDestination } from '@bookstore/domain/destination';
import type { Position } from '@bookstore/domain/geo';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/api/queries';
import { PLACES_LAST_MS, useStores } from '@/features/stores/queries';

/** A store or a parcel locker. */
export interface Place extends Position {
  id: string;
  name: string;
  addressLine: string;
  town: string;
  county?: string;
}

const itemsOf = ({ items }: { items: Place[] }): Place[] => items;

export function usePlaces(method: DeliveryMethod | null): UseQueryResult<Place[]> {
  const stores = useStores({ enabled: method === 'pickup' });
  const lockers = useApiQuery(
    listLockers,
    {},
    { persist: true, staleTime: PLACES_LAST_MS, select: itemsOf, enabled: method === 'locker' },
  );
  return method === 'locker' ? lockers : stores;
}

/** Fetches no places until one has been chosen. */
export function useChosenPlace({ method, storeId, lockerId }: SavedDelivery): Place | undefined {
  const chosenId = { pickup: storeId, locker: lockerId, courier: null }[method];
  return usePlaces(chosenId ? method : null).data?.find(({ id }) => id === chosenId);
}

const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The places that have every typed word. Those in the town of Narva come before those on a Narva road. */
export function findPlaces<Found extends Place>(places: Found[], typed: string): Found[] {
  const words = fold(typed).split(/[\s,]+/);
  const isInTown = ({ town }: Place): number => Number(words.includes(fold(town)));
  return places
    .filter((place) => {
      const text = fold(`${place.name} ${describeDestination(place)} ${place.county ?? ''}`);
      return words.every((word) => text.includes(word));
    })
    .sort((a, b) => isInTown(b) - isInTown(a));
}
