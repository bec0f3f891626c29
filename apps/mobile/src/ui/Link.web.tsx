import { getPathFromState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';

import { open, urlConfig } from '@/navigation/navigate';

import type { LinkProps } from './link-props';

/** A real anchor, so that its address can be copied or opened in a new tab. */
export function Link({ to, onPress = () => open(...to), style, children }: LinkProps): ReactNode {
  const [name, params] = to;
  const anchor = { href: getPathFromState({ routes: [{ name, params }] }, urlConfig()) };

  function follow(event: GestureResponderEvent): void {
    const { metaKey, ctrlKey, shiftKey } = event.nativeEvent as unknown as MouseEvent;
    if (metaKey || ctrlKey || shiftKey) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable {...anchor} onPress={follow} style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}>
      {children}
    </Pressable>
  );
}
