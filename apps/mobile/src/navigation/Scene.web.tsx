import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

/** Stops the stack from collapsing a covered screen, which would make its lists lose their place. */
export const sceneOptions: NativeStackNavigationOptions = { presentation: 'transparentModal' };

/** Keeps a covered screen's layout, but out of sight and of the keyboard's reach. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  // Unlike `visibility`, this is not inherited, so the browser does not restyle the whole screen.
  const contentVisibility = useIsFocused() ? undefined : 'hidden';
  return (
    <div
      style={{ position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column', contentVisibility }}
    >
      {children}
    </div>
  );
}
