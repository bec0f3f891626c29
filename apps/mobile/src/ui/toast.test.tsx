import { renderApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { open } from '@/navigation/navigate';

import { toast } from './toast';

const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const undoButton = () => screen.queryByRole('button', { name: 'Undo' });

async function removeSomething({ screenReader = false } = {}) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(screenReader);
  await act(async () => toast('Removed', { undo: jest.fn() }));
}

beforeEach(async () => {
  await renderApp({ path: '/account' });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});
afterEach(() => jest.useRealTimers());

test('Undo stays for seven seconds, or for the time that the phone is set to', async () => {
  await removeSomething();
  pass(6999);
  expect(undoButton()).toBeOnTheScreen();
  pass(1);
  expect(undoButton()).toBeNull();

  jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockResolvedValueOnce(60_000);
  await removeSomething();
  pass(59_999);
  expect(undoButton()).toBeOnTheScreen();
  pass(1);
  expect(undoButton()).toBeNull();
});

test('a screen reader is told of Undo, which waits until it is closed or its screen is left', async () => {
  await removeSomething({ screenReader: true });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Removed\nUndo');
  pass(120_000);
  fireEvent.press(screen.getByRole('button', { name: 'Hide message' }));
  expect(undoButton()).toBeNull();

  await removeSomething({ screenReader: true });
  act(() => open('Feedback'));
  pass(6999);
  expect(undoButton()).toBeOnTheScreen();
  pass(1);
  expect(undoButton()).toBeNull();
});
