import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { currentI18n } from '@/i18n/use-i18n';
import { offerFocus, type FocusLoan } from '@/platform/focus-return';
import { messageTime } from '@/platform/message-time';

import type { Action } from './Button';

export interface Toast {
  text: string;
  action: Action | undefined;
  /** Takes a keyboard to Undo, which Tab would reach only after the whole of a list. */
  borrowFocus: FocusLoan | undefined;
}

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 7000;

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

function show(current: Toast | null): void {
  clearTimeout(timer);
  timer = undefined;
  useToast.setState({ current });
}

export function dismissToast(): void {
  show(null);
}

/** A brief message that replaces the last one. */
export function toast(text: string, options: { undo?: () => void; action?: Action } = {}): void {
  const { undo } = options;
  const action = undo ? { label: currentI18n().t('common.undo'), onPress: undo } : options.action;
  const shown = { text, action, borrowFocus: undo && offerFocus() };
  show(shown);
  AccessibilityInfo.announceForAccessibility(action ? `${text}\n${action.label}` : text);

  void messageTime(action ? WITH_ACTION_MS : PLAIN_MS, !!action).then((ms) => {
    if (ms !== null && useToast.getState().current === shown) timer ??= setTimeout(dismissToast, ms);
  });
}

/** A toast that waits to be closed must not follow the customer from screen to screen. */
export function stopToastWaiting(): void {
  if (useToast.getState().current?.action) timer ??= setTimeout(dismissToast, WITH_ACTION_MS);
}

export function toastError(error: unknown): void {
  toast(currentI18n().errorText(error));
}
