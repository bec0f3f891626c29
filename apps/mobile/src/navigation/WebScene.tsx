import { useEffect, useRef, type ReactNode } from 'react';

const shown = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 0,
} as const;

// Unlike `visibility`, neither is inherited, so the browser does not restyle the whole screen.
const covered = { ...shown, contentVisibility: 'hidden', zIndex: -1 } as const;

/**
 * Keeps a covered screen's layout, but out of sight and of the keyboard's reach.
 * The keyboard starts at the top of a new screen, and carries on where it was in one that it returns to.
 */
export function WebScene({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactNode {
  const scene = useRef<HTMLDivElement>(null);
  const lastUsed = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!isShown || !document.hasFocus() || scene.current?.contains(document.activeElement)) return;
    // Returning to a field would raise a phone's keyboard.
    const isResumable = lastUsed.current?.isConnected && !lastUsed.current.matches('input, textarea');
    (isResumable ? lastUsed : scene).current?.focus({ preventScroll: true });
  }, [isShown]);

  return (
    <div
      ref={scene}
      tabIndex={-1}
      onFocus={({ target }) => (lastUsed.current = target)}
      aria-hidden={!isShown}
      style={isShown ? shown : covered}
    >
      {children}
    </div>
  );
}
