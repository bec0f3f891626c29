import type { Locale } from '@bookstore/domain/locales';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import { Backgrounds } from '@/Backgrounds';
import { localeChoice } from '@/i18n/i18n';
import { navigationRef } from '@/navigation/navigate';

import { signInEarlier } from './session';

interface Options {
  path?: string;
  signedIn?: boolean;
  locale?: Locale;
}

/** Starts the whole app, as a link to `path` would. */
export async function renderApp({ path = '/', signedIn = false, locale }: Options = {}) {
  if (signedIn) await signInEarlier();
  if (locale) localeChoice.set(locale);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`bookstore:/${path}`);
  jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: jest.fn() } as never);

  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await waitFor(() => screen.UNSAFE_getByType(Backgrounds));
  await act(async () => {});
  return screen;
}

export const currentScreen = () => navigationRef.getCurrentRoute()?.name;
