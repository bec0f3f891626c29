import type * as Sensors from '@test/__mocks__/expo-sensors';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import Mapbox from '@rnmapbox/maps';
import { impactAsync } from 'expo-haptics';
import { Accelerometer } from 'expo-sensors';
import { AccessibilityInfo, Platform, Share } from 'react-native';

import { webLink } from '@/api/config';

import { hapticTick } from './haptics';
import { PinMap } from './map/PinMap';
import { watchMotion } from './motion';
import { useScreenReader } from './screen-reader';
import { shareLink } from './share';

const { motionListeners } = require('expo-sensors') as typeof Sensors;

test('motion is the whole force in g, on the sensor’s clock, until it is stopped', () => {
  const listener = jest.fn();
  const feel = () => motionListeners.forEach((send) => send({ x: 3, y: 0, z: -4, timestamp: 12.5 }));
  const stop = watchMotion(listener);
  feel();
  stop();
  feel();
  expect(listener.mock.calls).toEqual([[{ g: 5, atMs: 12_500 }]]);
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
});

test('a phone that cannot vibrate leaves no unhandled failure', () => {
  const refusal = Promise.reject(new Error('Haptics are not available'));
  const handled = jest.spyOn(refusal, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(refusal);
  hapticTick();
  expect(handled).toHaveBeenCalled();
});

test('a shared link is a URL on iOS, and part of the text on Android, which ignores URLs', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink({ title: 'Kevade', path: '/sale' });
  const url = webLink('/sale');
  expect(share).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? { message: 'Kevade', url } : { title: 'Kevade', message: `Kevade\n${url}` },
  );
});

test('a screen reader is noticed at the start and when it is switched', async () => {
  const remove = jest.fn();
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  const listen = jest.spyOn(AccessibilityInfo, 'addEventListener').mockReturnValue({ remove } as never);
  const { result, unmount } = renderHook(useScreenReader);
  await waitFor(() => expect(result.current).toBe(true));

  const [event, onChange] = listen.mock.lastCall as unknown as [string, (isOn: boolean) => void];
  act(() => onChange(false));
  expect([event, result.current]).toEqual(['screenReaderChanged', false]);
  unmount();
  expect(remove).toHaveBeenCalled();
});

test('the map puts longitude first, names the pin that is pressed, and sends Mapbox no telemetry', async () => {
  const onPinPress = jest.fn();
  const pins = [{ id: 'tartu', label: 'Tartu', lat: 58.378, lng: 26.729 }];
  render(<PinMap label="Stores" pins={pins} onPinPress={onPinPress} onLoad={jest.fn()} onFail={jest.fn()} />);
  fireEvent(await screen.findByLabelText('Stores'), 'willStartLoadingMap');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);

  const source = screen.UNSAFE_getByProps({ id: 'pins' });
  const { features } = source.props.shape;
  expect(features).toMatchObject([{ geometry: { coordinates: [26.729, 58.378] } }]);
  fireEvent.press(source, { features });
  expect(onPinPress).toHaveBeenCalledWith('tartu');
});
