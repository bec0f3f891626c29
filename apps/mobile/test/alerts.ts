import { act, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';

export function watchAlerts() {
  jest.spyOn(Alert, 'alert').mockReset();
}

/** Waits for the system dialog, presses one of its buttons, and gives what it asked. */
export async function answerAlert(label: string) {
  const alert = jest.mocked(Alert.alert);
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const [title, message, buttons] = alert.mock.lastCall!;
  alert.mockClear();
  const button = buttons?.find(({ text }) => text === label);
  expect(button).toBeDefined();
  await act(async () => button!.onPress?.());
  return { title, message };
}
