import type { Position } from '@bookstore/domain/geo';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { AppState } from 'react-native';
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

/** Unless the customer asked, it shows no question: not for the permission, nor Android's to turn location on. */
async function locate(mayAsk: boolean): Promise<void> {
  try {
    const { granted, status } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) {
      const isDenied = status === Location.PermissionStatus.DENIED;
      useFix.setState({ status: isDenied ? 'denied' : 'unasked', position: null });
      return;
    }
    if (!useFix.getState().position) useFix.setState({ status: 'locating' });
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: mayAsk,
      }));
    useFix.setState({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } });
  } catch {
    useFix.setState({ status: 'denied', position: null });
  }
}

const request = (): void => void locate(true);

/** Where the phone is, if the customer has allowed that. Only `request` shows the system's question. */
export function usePosition(): Fix & { request: () => void } {
  useEffect(() => {
    void locate(false);
    // The customer may come back from Settings, or from a walk.
    const listener = AppState.addEventListener('change', (state) => state === 'active' && void locate(false));
    return () => listener.remove();
  }, []);
  return { ...useFix(), request };
}
