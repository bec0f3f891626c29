import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { currentI18n } from '@/i18n/use-i18n';

import type { Action } from './Button';

interface Toast {
  text: string;
  action: Action | undefined;
}

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 7000;

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ current: null });
}

/** A brief message that replaces the last one. */
export function toast(text: string, options: { undo?: () => void; action?: Action } = {}): void {
  const action = options.undo
    ? { label: currentI18n().t('common.undo'), onPress: options.undo }
    : options.action;
  clearTimeout(timer);
  timer = setTimeout(dismissToast, action ? WITH_ACTION_MS : PLAIN_MS);
  useToast.setState({ current: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function toastError(error: unknown): void {
  toast(currentI18n().errorText(error));
}
