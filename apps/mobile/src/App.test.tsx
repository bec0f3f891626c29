import { render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@/navigation/Navigation', () => ({
  Navigation() {
    throw new Error('The first screen broke');
  },
}));

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

test('the splash gives way to the message of a crash at the start', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  render(<App />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await screen.findByText('Something went wrong');
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalledTimes(1));
  log.mockRestore();
});

test('the splash gives way to a retry when the settings cannot be read', async () => {
  process.env.EXPO_PUBLIC_SUPABASE_URL = 'ftp://127.0.0.1';
  render(<App />);
  await screen.findByText('That didn’t load');
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalledTimes(1));
});
