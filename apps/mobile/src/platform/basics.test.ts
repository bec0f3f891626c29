import { answerAlert } from '@test/alerts';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Font from 'expo-font';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Alert, AppState, Linking } from 'react-native';

import { apiUrl, loadConfig, webLink } from '@/api/config';
import { diskOf } from '@/storage/disk';
import { useToast } from '@/ui/toast';

import { confirm } from './confirm';
import { openExternally, phoneLink } from './external-link';
import { fonts, loadFonts } from './fonts';
import { usePosition } from './location';
import { secureStore } from './secure-store';

jest.mock('expo-font');

test('the build’s settings place the API and the shared links, and a missing one stops the start', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.shop.example/v1/',
    EXPO_PUBLIC_WEB_URL: 'https://shop.example',
  });
  await loadConfig();
  expect([apiUrl('/home'), webLink('/sale')]).toEqual([
    'https://api.shop.example/v1/home',
    'https://shop.example/sale',
  ]);

  for (const name of ['API_URL', 'WEB_URL', 'PUBLISHABLE_KEY']) delete process.env[`EXPO_PUBLIC_${name}`];
  await expect(loadConfig()).rejects.toThrow('publishableKey');
});

test('only the confirming button answers yes', async () => {
  const ask = () => confirm({ title: 'Remove?', confirmLabel: 'Remove', destructive: true });
  const answers = [ask()];
  await answerAlert('Remove');
  answers.push(ask());
  await answerAlert('Cancel');
  answers.push(ask());
  jest.mocked(Alert.alert).mock.lastCall?.[3]?.onDismiss?.();
  expect(await Promise.all(answers)).toEqual([true, false, false]);
});

test('every font that text names is loaded', async () => {
  await loadFonts();
  const loaded = Object.keys(jest.mocked(Font.loadAsync).mock.lastCall![0]);
  expect(loaded.sort()).toEqual(
    Object.values(fonts)
      .map(({ fontFamily }) => fontFamily)
      .sort(),
  );
});

test('the session never moves to another phone in a backup', async () => {
  await secureStore.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a session left in the keychain by a removed app is not the next install’s', async () => {
  await secureStore.setItem('key', 'value');
  expect(await secureStore.getItem('key')).toBe('value');
  diskOf(null).clearAll();
  expect(await secureStore.getItem('key')).toBeNull();
});

test('a tablet that cannot call says so', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler'));
  openExternally(phoneLink('+372 600 0000'));
  await waitFor(() => expect(useToast.getState().current?.text).toBe('No app on this device can open that.'));
});

test('location is asked for only on request, and a phone that cannot find itself counts as denied', async () => {
  const { result } = renderHook(usePosition);
  await act(async () => {});
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(result.current.status).toBe('unasked');

  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValueOnce(new Error('Location services are off'));
  await act(async () => result.current.request());
  expect(result.current).toMatchObject({ status: 'denied', position: null });

  await act(async () => result.current.request());
  expect(result.current).toMatchObject({ status: 'found', position: { lat: 58.378, lng: 26.729 } });
});

test('location allowed in Settings is noticed on return, with no question from the system', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const { result } = renderHook(usePosition);
  await act(async () => {});
  expect(result.current.position).toBeNull();

  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true } as never);
  await act(async () => listen.mock.lastCall![1]('active'));
  expect(result.current.status).toBe('found');
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
