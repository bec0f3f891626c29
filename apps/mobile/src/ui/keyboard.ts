import { Platform } from 'react-native';

/** react-native-web presses buttons only. It leaves links to the browser, which follows only those with an href. */
const KEY_FOR_ROLE: Partial<Record<string, string>> = {
  link: 'Enter',
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};

/** The props that let the expected key press a control of this role. */
export function pressByKey(role: string, onPress: (() => void) | undefined): object | undefined {
  const key = KEY_FOR_ROLE[role];
  if (Platform.OS !== 'web' || !key || !onPress) return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== key) return;
      event.preventDefault();
      onPress();
    },
  };
}
