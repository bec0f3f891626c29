import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useRef, type ReactNode } from 'react';

/** Stops the stack from collapsing a covered screen, which would make its lists lose their place. */
export const sceneOptions: NativeStackNavigationOptions = { presentation: 'transparentModal' };

const fill = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 0,
} as const;

/**
 * Keeps a covered screen's layout, but out of sight and of the keyboard's reach.
 * The keyboard starts at the top of a new screen, and carries on where it was in one that it returns to.
 */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const scene = useRef<HTMLDivElement>(null);
  const lastUsed = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isFocused || !document.hasFocus() || scene.current?.contains(document.activeElement)) return;
    // Returning to a field would raise a phone's keyboard.
    const isResumable = lastUsed.current?.isConnected && !lastUsed.current.matches('input, textarea');
    (isResumable ? lastUsed : scene).current?.focus({ preventScroll: true });
  }, [isFocused]);

  // Unlike `visibility`, this is not inherited, so the browser does not restyle the whole screen.
  const contentVisibility = isFocused ? undefined : 'hidden';
  return (
    <div
      ref={scene}
      tabIndex={-1}
      onFocus={({ target }) => (lastUsed.current = target)}
      style={{ ...fill, contentVisibility }}
    >
      {children}
    </div>
  );
}
