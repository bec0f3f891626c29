import { listStores, type Store } from '@bookstore/domain/api/stores';
import { distanceKm, type Position } from '@bookstore/domain/geo';
import { intlTags, type Locale } from '@bookstore/domain/locales';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/api/queries';

export const PLACES_LAST_MS = 3_600_000;
const itemsOf = ({ items }: { items: Store[] }): Store[] => items;

export function useStores({ enabled = true } = {}): UseQueryResult<Store[]> {
  return useApiQuery(listStores, {}, { persist: true, staleTime: PLACES_LAST_MS, select: itemsOf, enabled });
}

export type Nearby<Place> = Place & { km: number | null };

/** Nearest first, or by name when the position is not known. */
export function nearestFirst<Place extends Position & { name: string }>(
  places: readonly Place[],
  position: Position | null,
  locale: Locale,
): Nearby<Place>[] {
  const names = new Intl.Collator(intlTags[locale]);
  return places
    .map((place) => ({ ...place, km: position && distanceKm(position, place) }))
    .sort((a, b) => (a.km ?? 0) - (b.km ?? 0) || names.compare(a.name, b.name));
}
