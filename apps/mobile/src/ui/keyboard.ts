import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** react-native-web lets Space press buttons only. */
const PRESSED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];
const ARROWS: Partial<Record<string, number>> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** Only the focus moves, since choosing may close the sheet that the set is in. */
function focusNeighbour(control: Element, step: number): void {
  const set = control.closest('[role=radiogroup], [role=tablist]');
  const members = [...(set?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? [])];
  members.at((members.findIndex((member) => member === control) + step) % members.length)?.focus();
}

/** The props that give a control of this role its keys: Space, and the arrows within a set. */
export function pressByKey(role: string, onPress: (() => void) | undefined): object | undefined {
  if (Platform.OS !== 'web' || !PRESSED_BY_SPACE.includes(role) || !onPress) return undefined;
  return {
    onKeyDown(event: KeyboardEvent) {
      const step = (role === 'radio' || role === 'tab') && !event.altKey && ARROWS[event.key];
      if (!step && event.key !== ' ') return;
      event.preventDefault();
      if (step) focusNeighbour(event.currentTarget, step);
      else onPress();
    },
  };
}

export function onEscape(close: () => void): object | undefined {
  if (Platform.OS !== 'web') return undefined;
  return { onKeyDownCapture: ({ key }: KeyboardEvent) => key === 'Escape' && close() };
}
