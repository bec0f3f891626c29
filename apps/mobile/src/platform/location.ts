import type { Position } from '@bookstore/domain/geo';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { create } from 'zustand';

interface Fix {
  /** `denied` also covers a phone that allows it but cannot find itself. */
  status: 'unasked' | 'locating' | 'found' | 'denied';
  position: Position | null;
}

/** Finding the nearest store needs no better than this. */
const MAX_AGE_MS = 5 * 60_000;

// Kept in memory only: the position is never stored or sent.
const useFix = create<Fix>(() => ({ status: 'unasked', position: null }));

async function locate(permission: () => Promise<Location.LocationPermissionResponse>): Promise<void> {
  try {
    const { granted, status } = await permission();
    if (!granted) {
      const isDenied = status === Location.PermissionStatus.DENIED;
      useFix.setState({ status: isDenied ? 'denied' : 'unasked', position: null });
      return;
    }
    if (!useFix.getState().position) useFix.setState({ status: 'locating' });
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    useFix.setState({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } });
  } catch {
    useFix.setState({ status: 'denied', position: null });
  }
}

const request = (): void => void locate(Location.requestForegroundPermissionsAsync);

/** Where the phone is, if the customer has allowed that. Only `request` shows the system's question. */
export function usePosition(): Fix & { request: () => void } {
  useEffect(() => void locate(Location.getForegroundPermissionsAsync), []);
  return { ...useFix(), request };
}
