import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { apiUrl } from './config';
import { withDeadline } from './deadline';
import { ApiError } from './error';

const PROBE_DEADLINE_MS = 5000;
const PROBE_INTERVAL_MS = 3000;

/** Online means that the shop answers. A phone can have full bars and still not reach it. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

const subscribe = (listener: (online: boolean) => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}

export function onReconnect(listener: () => void): () => void {
  return subscribe((online) => online && listener());
}

let probe: Promise<boolean> | undefined;

/** Asks whether the shop answers, and records the result. */
export function checkConnection(): Promise<boolean> {
  probe ??= withDeadline(async (signal) => {
    // A captive portal answers too, but not in JSON.
    await (await fetch(apiUrl('/health'), { signal })).json();
  }, PROBE_DEADLINE_MS)
    .then(() => true)
    .catch(() => false)
    .then((online) => {
      probe = undefined;
      onlineManager.setOnline(online);
      return online;
    });
  return probe;
}

export function whenOnline(): Promise<void> {
  return new Promise((resolve) => {
    if (isOnline()) return resolve();
    const stop = onReconnect(() => {
      stop();
      resolve();
    });
  });
}

/** Gives up on work that would wait for the network as soon as there is none. */
export async function unlessOffline<Result>(work: () => Promise<Result>): Promise<Result> {
  if (!isOnline() && !(await checkConnection())) throw new ApiError('offline');
  return new Promise((resolve, reject) => {
    const stop = subscribe((online) => online || reject(new ApiError('offline')));
    work().then(resolve, reject).finally(stop);
  });
}

/** Looks again when the network changes, and every few seconds while offline and in the foreground. */
export function watchConnection(): () => void {
  // The library's own listener would take the browser's word for it.
  onlineManager.setEventListener(() => undefined);
  const network = addNetworkStateListener(() => void checkConnection());
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(() => {
    if (!isOnline() && focusManager.isFocused()) void checkConnection();
  }, PROBE_INTERVAL_MS);

  return () => {
    network.remove();
    appState.remove();
    clearInterval(timer);
  };
}
